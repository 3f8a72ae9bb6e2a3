import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';
import { getDelayMinutes } from '@perron/rules/journeys';
import { describePlatform } from '../../components/journey/platformTexts';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns a departure's `countdown`, and the one `label` that a screen reader speaks for its row. */
export function useDepartureTexts(departure) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration, formatTime } = useFormatters();
  const { cancelled, departAt, direction, line, mode, plannedDepartAt } = departure;
  const waitMinutes = differenceInMinutes(departAt, startOfMinute(useNow()));
  const delayMinutes = getDelayMinutes(plannedDepartAt, departAt);

  function describeWait(durationText) {
    if (cancelled) return t('journey.cancelled');
    return waitMinutes < 1 ? t('common.now') : durationText;
  }

  const phrases = [
    t(`lines.${mode}`, { line }),
    t('journey.towards', { direction }),
    describeWait(t('stops.departsIn', { duration: formatSpokenDuration(waitMinutes) })),
    formatTime(plannedDepartAt),
    delayMinutes > 0 &&
      !cancelled &&
      t('journey.late', { duration: formatSpokenDuration(delayMinutes) }),
    describePlatform(departure, t),
  ];
  return {
    countdown: describeWait(formatDuration(waitMinutes)),
    label: phrases.filter(Boolean).join(', '),
  };
}
