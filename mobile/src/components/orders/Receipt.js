import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import TravellerSummary from '../account/TravellerSummary';
import Card from '../Card';
import Divider from '../Divider';
import { useJourneyTexts } from '../journey/useJourneyTexts';
import Perforation from '../tickets/Perforation';
import Typography from '../Typography';
import AmountRow from './AmountRow';
import OrderReferenceRow from './OrderReferenceRow';
import { getPaymentMethodLabel } from './paymentMethodLabels';
import RouteSummary from './RouteSummary';

export default function Receipt({ order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { describePrice } = useJourneyTexts();
  const methodLabel = getPaymentMethodLabel({
    paymentMethod: order.paymentMethod,
    last4: order.cardLast4,
  });
  const wasPaid = Boolean(order.paidAt);

  return (
    <Card flush>
      <View style={styles.section}>
        <RouteSummary journey={order.journey} />
        <Divider />
        {order.travellers.map((traveller, index) => (
          <TravellerSummary
            accessible
            key={index}
            traveller={traveller}
            detail={t(`fareClasses.${traveller.fareClass}`)}
          >
            <Typography tabular weight="medium">
              {describePrice(traveller.priceCents)}
            </Typography>
          </TravellerSummary>
        ))}
      </View>
      <Perforation />
      <View style={styles.section}>
        <OrderReferenceRow reference={order.reference} />
        <AmountRow
          label={wasPaid ? t('receipt.paidWith') : t('checkout.paymentMethod')}
          value={methodLabel}
        />
        <AmountRow
          variant="highlight"
          label={t('receipt.fee')}
          value={formatPrice(order.feeCents)}
        />
        <AmountRow
          variant="total"
          label={wasPaid ? t('receipt.totalPaid') : t('checkout.total')}
          value={formatPrice(order.totalCents)}
        />
        {order.refundedCents > 0 && (
          <AmountRow label={t('orderStatus.refunded')} value={formatPrice(order.refundedCents)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, padding: 16 },
});
