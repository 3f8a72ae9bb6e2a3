import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import AmountRow from '../../../components/orders/AmountRow';
import OrderReferenceRow from '../../../components/orders/OrderReferenceRow';
import { getPaymentMethodLabel } from '../../../components/orders/paymentMethodLabels';
import Perforation from '../../../components/tickets/Perforation';
import { useFormatters } from '../../../i18n/useFormatters';
import TripEnds from './TripEnds';

export default function TripReceipt({ trip }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatPrice } = useFormatters();
  const { payment, distanceMeters, fareCents } = trip;
  const isPaid = payment?.status === 'paid';
  return (
    <Card flush>
      <View style={styles.section}>
        <TripEnds trip={trip} />
        <AmountRow label={t('time.date')} value={formatDate(trip.startedAt)} />
        {distanceMeters !== null && (
          <AmountRow label={t('swipe.distance')} value={formatDistance(distanceMeters)} />
        )}
        <AmountRow label={t('person.fareClass')} value={t(`fareClasses.${trip.fareClass}`)} />
      </View>
      <Perforation />
      <View style={styles.section}>
        {payment && <OrderReferenceRow reference={payment.reference} />}
        {isPaid && (
          <AmountRow
            label={t('receipt.paidWith')}
            value={getPaymentMethodLabel({ ...payment, last4: payment.cardLast4 })}
          />
        )}
        {payment?.refundedCents > 0 && (
          <AmountRow label={t('orderStatus.refunded')} value={formatPrice(payment.refundedCents)} />
        )}
        {payment && (
          <AmountRow
            variant="highlight"
            label={t('receipt.fee')}
            value={formatPrice(payment.feeCents)}
          />
        )}
        <AmountRow
          variant="total"
          label={isPaid ? t('receipt.totalPaid') : t('tickets.fare')}
          value={fareCents === 0 ? t('journey.free') : formatPrice(fareCents)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 14, paddingVertical: 12, gap: 8 },
});
