import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../api/orders';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import Receipt from '../../components/orders/Receipt';
import OutcomeHeadline from '../../components/OutcomeHeadline';
import Screen from '../../components/Screen';
import { showErrorToast } from '../../components/toasts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePaymentPage } from '../../hooks/usePaymentPage';
import { startPaymentPoll, usePaymentPollInterval } from '../../stores/paymentPollStore';

export default function PaymentPending({ header, order }) {
  const { t } = useTranslation();

  const { openPaymentPage } = usePaymentPage();
  const cancelOrder = useCancelOrder();
  const isOnline = useIsOnline();
  const isPolling = Boolean(usePaymentPollInterval());

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isOnline && (
            <Notice tone="warning" icon="cloud-offline-outline" message={t('errors.offline')} />
          )}
          {order.redirectUrl && (
            <Button
              icon="open-outline"
              label={t('payment.openPage')}
              onPress={() => openPaymentPage(order.redirectUrl)}
            />
          )}
          <ButtonRow>
            <Button
              small
              variant="dangerOutline"
              label={t('payment.cancelOrder')}
              loading={cancelOrder.isPending}
              onPress={() => cancelOrder.mutate(order.id, { onError: showErrorToast })}
            />
            {!isPolling && (
              <Button
                small
                variant="outline"
                label={t('payment.checkAgain')}
                onPress={startPaymentPoll}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <OutcomeHeadline
        tone="warning"
        icon="time-outline"
        loading={isPolling}
        title={t('orderStatus.pending')}
        message={isPolling && order.redirectUrl ? t('payment.waiting') : t('payment.unconfirmed')}
      />
      <Receipt order={order} />
    </Screen>
  );
}
