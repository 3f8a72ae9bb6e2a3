import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthStore, useUser } from '../../stores/authStore';
import SignInCodeStep from './SignInCodeStep';
import SignInEmailStep from './SignInEmailStep';

/** `reason` says why signing in is needed. */
export default function SignInFlow({ reason, onBack }) {
  const { t } = useTranslation();
  const isExpired = useAuthStore((state) => state.status === 'expired');
  const [email, setEmail] = useState(useUser()?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <SignInCodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <SignInEmailStep
      initialEmail={email}
      reason={isExpired ? t('errors.unauthorized') : (reason ?? t('signIn.reason'))}
      onBack={onBack}
      onCodeSent={showCodeStep}
    />
  );
}
