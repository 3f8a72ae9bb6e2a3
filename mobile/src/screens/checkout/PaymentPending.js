import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCancelOrder } from '../../api/orders';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Receipt from '../../components/orders/Receipt';
import Screen from '../../components/Screen';
import { showErrorToast } from '../../components/toasts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePaymentPage } from '../../hooks/usePaymentPage';
import { startPaymentPoll, usePaymentPollInterval } from '../../stores/paymentPollStore';
import { useTheme } from '../../theme/useTheme';
import PaymentHeadline from './PaymentHeadline';

export default function PaymentPending({ header, order }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      <PaymentHeadline
        tint="accentTint"
        symbol={
          isPolling ? (
            <ActivityIndicator size="large" color={colors.accentText} />
          ) : (
            <Icon name="time-outline" size={48} color="accentText" />
          )
        }
        title={t('orderStatus.pending')}
        message={isPolling && order.redirectUrl ? t('payment.waiting') : t('payment.unconfirmed')}
      />
      <Receipt order={order} />
    </Screen>
  );
}
