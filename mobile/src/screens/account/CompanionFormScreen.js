import { zodResolver } from '@hookform/resolvers/zod';
import { createCompanionSchema } from '@perron/rules/accounts';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveCompanion } from '../../api/companions';
import BirthDateField from '../../components/account/BirthDateField';
import FormScreen from '../../components/account/FormScreen';
import NameField from '../../components/account/NameField';
import { useNow } from '../../hooks/useNow';
import { setCompanionSelected } from '../../stores/basketStore';
import { useCompanionStore } from '../../stores/companionStore';
import DeleteCompanionButton from './DeleteCompanionButton';

/** Edits the companion with `companionId`, or adds one, which `addToBasket` also selects. */
export default function CompanionFormScreen({ navigation, route }) {
  const { companionId, addToBasket } = route.params;
  const { t } = useTranslation();
  const companion = useCompanionStore((state) =>
    state.companions?.find(({ id }) => id === companionId),
  );
  const saveCompanion = useSaveCompanion(companionId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCompanionSchema(useNow())),
    defaultValues: { name: companion?.name ?? '', birthDate: companion?.birthDate ?? null },
  });
  const isDeleted = Boolean(companionId) && !companion;

  useEffect(() => {
    if (saveCompanion.isSuccess || isDeleted) navigation.goBack();
  }, [saveCompanion.isSuccess, isDeleted, navigation]);

  function selectInBasket(response) {
    if (addToBasket) setCompanionSelected(response.companion.id, true);
  }

  return (
    <FormScreen
      title={companionId ? t('companions.edit') : t('companions.add')}
      submitLabel={t('common.save')}
      isDirty={formState.isDirty && !isDeleted}
      mutation={saveCompanion}
      onSubmit={handleSubmit((fields) =>
        saveCompanion.mutate(fields, { onSuccess: selectInBasket }),
      )}
    >
      <NameField control={control} name="name" autoComplete="off" autoFocus={!companionId} />
      <BirthDateField control={control} hint={t('person.birthDateHint')} />
      {companion && <DeleteCompanionButton companion={companion} />}
    </FormScreen>
  );
}
