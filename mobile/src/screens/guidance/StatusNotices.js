import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermission } from '../../hooks/usePermission';

/** Says what guidance cannot do while the phone is offline or notifications are off. */
export default function StatusNotices() {
  const { t } = useTranslation();

  const isOnline = useIsOnline();
  const { status, isGranted, allowPermission } = usePermission('notifications');
  const allowAction = {
    label: t('onboarding.notificationsAllow'),
    onPress: allowPermission,
  };
  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={t('common.noConnection')}
          message={t('guidance.offline')}
        />
      )}
      {status && !isGranted && (
        <Notice
          icon="notifications-off-outline"
          message={t('guidance.notificationsOff')}
          action={allowAction}
        />
      )}
    </>
  );
}
