import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders';
import { useFormatters } from '../../i18n/useFormatters';
import { usePurchaseStore } from '../../stores/purchaseStore';
import Notice from '../Notice';

/** Keeps checking the order whose payment is unresolved, and leads back to it. */
export default function PendingOrderNotice({ onOpen }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const orderId = usePurchaseStore((state) => state.pendingOrderId);
  const order = useOrder(orderId).data;
  if (!orderId) return null;

  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t('orderStatus.pending')}
      message={order && `${order.reference} · ${formatPrice(order.totalCents)}`}
      action={{
        label: t('common.show'),
        onPress: () => onOpen('PaymentConfirmation', { orderId }),
      }}
    />
  );
}
