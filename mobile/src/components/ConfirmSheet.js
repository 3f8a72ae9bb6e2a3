import { useTranslation } from 'react-i18next';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Sheet from './Sheet';
import Typography from './Typography';

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  destructive = false,
  loading,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const buttons = (
    <ButtonRow>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={buttons}>
      <Typography color="muted">{message}</Typography>
    </Sheet>
  );
}
