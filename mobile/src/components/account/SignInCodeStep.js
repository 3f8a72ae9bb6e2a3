import { zodResolver } from '@hookform/resolvers/zod';
import { codeSchema, tokenRequestSchema } from '@perron/rules/accounts';
import { useIsFocused } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignIn } from '../../api/session';
import { useBackButton } from '../../hooks/useBackButton';
import Button from '../Button';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import FormField from './FormField';
import ResendCodeButton from './ResendCodeButton';
import SignInIntro from './SignInIntro';

export default function SignInCodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(tokenRequestSchema),
    defaultValues: { email, code: '' },
  });

  useBackButton(useIsFocused() ? onBack : null);

  function submitCode(code) {
    if (!signIn.isPending) signIn.mutate({ email, code }, { onError: clearWrongCode });
  }

  function clearWrongCode(error) {
    if (error.code === 'code_incorrect') reset();
  }

  function submitIfComplete(text) {
    const { success, data } = codeSchema.safeParse(text);
    if (success) submitCode(data);
  }

  function clearForm() {
    reset();
    signIn.reset();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('signIn.title')} onBack={onBack} />}
      footer={
        <Button
          label={t('signIn.title')}
          loading={signIn.isPending}
          onPress={handleSubmit(({ code }) => submitCode(code))}
        />
      }
    >
      <SignInIntro
        icon="mail-open-outline"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeSent', { email })}
      />
      <FormField
        autoFocus
        control={control}
        name="code"
        label={t('signIn.code')}
        invalidMessage={t('errors.code_incorrect')}
        serverError={signIn.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onChangeText={submitIfComplete}
      />
      <ResendCodeButton email={email} onSent={clearForm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 8, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
