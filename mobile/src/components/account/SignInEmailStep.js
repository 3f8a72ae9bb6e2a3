import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, SIGN_IN_CODE_COOLDOWN_SECONDS } from '@perron/rules/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../../api/session';
import Button from '../Button';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import FormField from './FormField';
import SignInIntro from './SignInIntro';

export default function SignInEmailStep({ initialEmail, reason, onBack, onCodeSent }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  // Within the cooldown a code is already on its way, and the traveller can enter that one.
  function continueIfCodeSent(_response, error, email) {
    const isCooldown = error?.details?.retryAfterSeconds <= SIGN_IN_CODE_COOLDOWN_SECONDS;
    if (!error || isCooldown) onCodeSent(email);
  }

  const submitEmail = handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSettled: continueIfCodeSent });
  });

  return (
    <Screen
      header={<ScreenHeader title={t('signIn.title')} onBack={onBack} />}
      footer={
        <Button
          label={t('signIn.sendCode')}
          loading={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <SignInIntro icon="mail-outline" title={t('signIn.emailTitle')} message={reason} />
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        invalidMessage={t('signIn.emailInvalid')}
        serverError={requestCode.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
    </Screen>
  );
}
