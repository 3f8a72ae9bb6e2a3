import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import Tag from '../Tag';

const MAX_LIVE_AGE_MINUTES = 3;

/** Marks fresh live data as live, and gives the age of older data. */
export default function LiveTag({ updatedAt }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useNow();
  if (!updatedAt) return null;

  const ageMinutes = (now - Date.parse(updatedAt)) / 60_000;
  if (ageMinutes <= MAX_LIVE_AGE_MINUTES)
    return <Tag dot tone="success" label={t('common.live')} />;
  return (
    <Tag
      icon="time-outline"
      label={t('journey.liveAge', { duration: formatDuration(Math.floor(ageMinutes)) })}
    />
  );
}
