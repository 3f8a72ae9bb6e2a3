import { MAX_TRAVELLERS, orderSchema } from '@perron/rules/orders';
import { getTicketValidity } from '@perron/rules/tickets';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ErrorNotice from '../../components/account/ErrorNotice';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import RefundDeadline from '../../components/orders/RefundDeadline';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';

export default function PayFooter({ journey, price, request, mutation, onPay }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isOnline = useIsOnline();
  // A second tap while the confirmation slides in would start a new order.
  const isFocused = useIsFocused();

  function getDisabledReason() {
    if (!isOnline) return t('errors.offline');
    if (!request.paymentMethod) return t('errors.payment_method_unavailable');
    if (!orderSchema.safeParse(request).success)
      return t('checkout.travellerCount', { maximum: MAX_TRAVELLERS });
    return price.ticketCount === 0 ? t('errors.no_paying_traveller') : null;
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      {disabledReason && <Notice tone="warning" message={disabledReason} />}
      {!disabledReason && mutation.isError && <ErrorNotice error={mutation.error} />}
      <RefundDeadline deadline={getTicketValidity(journey).validFrom} />
      <Button
        testID="pay-button"
        icon="lock-closed"
        label={t('paymentPage.pay', { price: formatPrice(price.totalCents) })}
        disabled={Boolean(disabledReason) || !isFocused}
        loading={mutation.isPending}
        onPress={onPay}
      />
    </>
  );
}
