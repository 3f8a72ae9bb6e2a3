import { SIGN_IN_CODE_COOLDOWN_SECONDS } from '@perron/rules/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../../api/session';
import { useDevice } from '../../device/DeviceContext';
import { useDeviceNow } from '../../hooks/useDeviceNow';
import Button from '../Button';
import { showErrorToast, showToast } from '../toasts';

export default function ResendCodeButton({ email, onSent }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const now = useDeviceNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const { clock } = useDevice();
  const seconds = SIGN_IN_CODE_COOLDOWN_SECONDS - Math.max(0, Math.floor((now - sentAt) / 1000));

  function handleSent() {
    setSentAt(clock.now());
    showToast(t('signIn.codeSent', { email }));
    onSent();
  }

  return (
    <Button
      small
      variant="plain"
      label={seconds > 0 ? `${t('signIn.resend')} (${seconds})` : t('signIn.resend')}
      disabled={seconds > 0}
      loading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent, onError: showErrorToast })}
    />
  );
}
