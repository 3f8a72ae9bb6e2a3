import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveSavedMethod } from '../../api/paymentMethods';
import ConfirmMutationSheet from '../../components/account/ConfirmMutationSheet';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import {
  getPaymentMethodLabel,
  PAYMENT_METHOD_ICONS,
} from '../../components/orders/paymentMethodLabels';

export default function SavedMethodRow({ method, isDefault }) {
  const { t } = useTranslation();
  const removeMethod = useRemoveSavedMethod();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getPaymentMethodLabel(method);
  const removeLabel = t('savedMethods.remove', { name });

  return (
    <>
      <ListRow
        tone="success"
        icon={PAYMENT_METHOD_ICONS[method.paymentMethod]}
        title={name}
        subtitle={[method.brand?.toUpperCase(), isDefault && t('savedMethods.default')]
          .filter(Boolean)
          .join(' · ')}
        action={
          <IconButton
            icon="trash-outline"
            color="muted"
            label={removeLabel}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmMutationSheet
          title={removeLabel}
          message={t('savedMethods.removeMessage')}
          confirmLabel={t('common.remove')}
          mutation={removeMethod}
          variables={method.id}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
