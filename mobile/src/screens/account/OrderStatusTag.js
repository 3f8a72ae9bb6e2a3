import { useTranslation } from 'react-i18next';
import Tag from '../../components/Tag';

const STATUS_TONES = {
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
  refunded: 'info',
  cancelled: 'neutral',
};

export default function OrderStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]} label={t(`orderStatus.${status}`)} />;
}
