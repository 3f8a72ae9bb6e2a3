import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { payTrip } from '../../api/swipe';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import { showErrorToast, showToast } from '../../components/toasts';
import { useFormatters } from '../../i18n/useFormatters';

export default function DebtCard({ trip, onOpen }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const retry = useMutation({
    mutationFn: () => payTrip(trip.id),
    onSuccess({ payment }) {
      if (payment?.status === 'unpaid') showToast(t('errors.payment_declined'), 'error');
      if (payment?.status === 'paid') showToast(t('payment.complete'));
    },
    onError: showErrorToast,
  });
  return (
    <Card>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t('orderStatus.failed')}
        message={t('errors.swipe_debt_unpaid')}
      />
      <ButtonRow>
        <Button
          small
          variant="outline"
          label={t('savedMethods.title')}
          onPress={() => onOpen('PaymentMethods')}
        />
        <Button
          small
          label={t('paymentPage.pay', { price: formatPrice(trip.fareCents) })}
          loading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </ButtonRow>
    </Card>
  );
}
