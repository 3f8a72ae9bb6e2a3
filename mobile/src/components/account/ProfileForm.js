import { zodResolver } from '@hookform/resolvers/zod';
import { createProfileSchema } from '@perron/rules/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import BirthDateField from './BirthDateField';
import FormScreen from './FormScreen';
import NameField from './NameField';

/** `mutation` is the result of `useUpdateProfile`. */
export default function ProfileForm({ user, mutation, submitLabel }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProfileSchema(useNow())),
    defaultValues: { displayName: user.displayName ?? '', birthDate: user.birthDate },
  });

  return (
    <FormScreen
      title={t('account.profile')}
      submitLabel={submitLabel}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit((changes) => mutation.mutate(changes))}
    >
      <NameField
        control={control}
        name="displayName"
        autoComplete="name"
        autoFocus={!user.displayName}
      />
      <BirthDateField control={control} hint={t('person.ownBirthDateHint')} />
    </FormScreen>
  );
}
