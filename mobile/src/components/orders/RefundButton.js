import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefundOrder } from '../../api/orders';
import { useFormatters } from '../../i18n/useFormatters';
import ConfirmMutationSheet from '../account/ConfirmMutationSheet';
import Button from '../Button';
import RefundDeadline from './RefundDeadline';

/** Offers the refund of a whole order, with its `deadline`. */
export default function RefundButton({ orderId, totalCents, deadline }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const refundOrder = useRefundOrder();
  const [isConfirming, setIsConfirming] = useState(false);
  const price = formatPrice(totalCents);

  return (
    <>
      <Button
        small
        variant="dangerOutline"
        label={t('refund.action')}
        onPress={() => setIsConfirming(true)}
      />
      <RefundDeadline deadline={deadline} />
      {isConfirming && (
        <ConfirmMutationSheet
          title={t('refund.action')}
          message={t('refund.warning')}
          confirmLabel={t('refund.confirm', { price })}
          successMessage={t('refund.done', { price })}
          mutation={refundOrder}
          variables={orderId}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
