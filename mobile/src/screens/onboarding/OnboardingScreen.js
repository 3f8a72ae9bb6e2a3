import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../hooks/useBackButton';
import { completeOnboarding } from '../../stores/preferencesStore';
import LanguageStep from './LanguageStep';
import PermissionStep from './PermissionStep';

const PREVIOUS_STEPS = { location: 'language', notifications: 'location' };

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const [step, setStep] = useState('language');

  useBackButton(step in PREVIOUS_STEPS ? () => setStep(PREVIOUS_STEPS[step]) : null);

  if (step === 'language') return <LanguageStep onDone={() => setStep('location')} />;
  if (step === 'location') {
    return (
      <PermissionStep
        serviceName="location"
        icon="location"
        title={t('onboarding.locationTitle')}
        reason={t('onboarding.locationReason')}
        allowLabel={t('onboarding.locationAllow')}
        onDone={() => setStep('notifications')}
      />
    );
  }
  return (
    <PermissionStep
      serviceName="notifications"
      icon="notifications"
      title={t('onboarding.notificationsTitle')}
      reason={t('onboarding.notificationsReason')}
      allowLabel={t('onboarding.notificationsAllow')}
      onDone={completeOnboarding}
    />
  );
}
