import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import Tag from '../Tag';

export default function CountAgeTag({ updatedAt }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const ageMinutes = differenceInMinutes(useNow(), updatedAt);
  const label =
    ageMinutes < 1
      ? t('shared.updatedNow')
      : t('journey.liveAge', { duration: formatDuration(ageMinutes) });
  return <Tag icon="time-outline" label={label} />;
}
