import { useTranslation } from 'react-i18next';

import Tag from '../../components/Tag';
import { TRIP_STATUS_STYLES } from './tripStatusStyles';

export default function TripStatusTag({ trip: { status, payment } }) {
  const { t } = useTranslation();
  if (payment?.status === 'unpaid') return <Tag tone="danger" label={t('orderStatus.failed')} />;
  return (
    <Tag
      dot={status === 'in_progress'}
      tone={TRIP_STATUS_STYLES[status].tone}
      label={t(`swipeStatuses.${status}`)}
    />
  );
}
