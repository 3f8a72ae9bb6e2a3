import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useDevice } from '../../device/DeviceContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermission } from '../../hooks/usePermission';

/** Says what guidance cannot do while the phone is offline or notifications are off. */
export default function StatusNotices() {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const isOnline = useIsOnline();
  const { status, isGranted, requestPermission } = usePermission('notifications');
  const allowAction = {
    label: t('onboarding.notificationsAllow'),
    onPress: () => (status === 'denied' ? browser.openSettings() : requestPermission()),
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
