import { useTranslation } from 'react-i18next';
import Tag from '../../components/Tag';

/** Names the order or swipe trip that a message is about, if any. */
export default function SubjectTag({ subject, style }) {
  const { t } = useTranslation();
  if (subject.orderId) {
    return (
      <Tag
        tone="info"
        icon="ticket-outline"
        label={subject.orderReference ?? t('chat.aboutOrder')}
        style={style}
      />
    );
  }
  if (subject.swipeTripId) {
    return (
      <Tag tone="info" icon="swap-horizontal" label={t('chat.aboutSwipeTrip')} style={style} />
    );
  }
  return null;
}
