import { useTranslation } from 'react-i18next';
import { useAuthStore } from '../../stores/authStore';
import Notice from '../Notice';

export default function SessionExpiredNotice({ onSignIn }) {
  const { t } = useTranslation();
  const isExpired = useAuthStore((state) => state.status === 'expired');
  if (!isExpired) return null;
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      message={t('errors.unauthorized')}
      action={{ label: t('signIn.title'), onPress: onSignIn }}
    />
  );
}
