import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCompanion } from '../../api/companions';
import ConfirmMutationSheet from '../../components/account/ConfirmMutationSheet';
import Button from '../../components/Button';

export default function DeleteCompanionButton({ companion }) {
  const { t } = useTranslation();
  const deleteCompanion = useDeleteCompanion();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('companions.delete', { name: companion.name });

  return (
    <>
      <Button
        small
        variant="dangerOutline"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmMutationSheet
          title={label}
          message={t('companions.deleteMessage')}
          confirmLabel={t('common.delete')}
          mutation={deleteCompanion}
          variables={companion.id}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
