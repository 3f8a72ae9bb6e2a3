import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import Button from '../../components/Button';
import Receipt from '../../components/orders/Receipt';
import OutcomeHeadline from '../../components/OutcomeHeadline';
import Screen from '../../components/Screen';

/** The outcome of an order that has no valid tickets: failed, cancelled or refunded. */
export default function PaymentFailed({ header, order, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={header}
      footer={<Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    >
      <OutcomeHeadline
        tone="danger"
        icon="close-sharp"
        title={t(`orderStatus.${order.status}`)}
        message={
          order.failureReason
            ? getErrorMessage({ code: order.failureReason })
            : t('payment.cancelled')
        }
      />
      <Receipt order={order} />
    </Screen>
  );
}
