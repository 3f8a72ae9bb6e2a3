import { getDutchDate } from '@perron/rules/dutchTime';
import { getSupportStatus } from '@perron/rules/supportHours';
import { useTranslation } from 'react-i18next';
import { useSupportDetails } from '../../api/support';
import { useDeviceNow } from '../../hooks/useDeviceNow';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns `{ hours, phone, isOpen, statusText }`, by the phone's own clock. */
export function useSupportStatus() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { hours, phone } = useSupportDetails();
  const now = useDeviceNow();
  const { isOpen, opensAt, closesAt } = getSupportStatus(hours, now);

  function getStatusText() {
    if (isOpen) return t('help.openUntil', { time: formatTime(closesAt) });
    const time = formatTime(opensAt);
    const opensToday = getDutchDate(opensAt) === getDutchDate(now);
    return opensToday ? t('help.closedUntil', { time }) : t('help.closedUntilTomorrow', { time });
  }

  return { hours, phone, isOpen, statusText: getStatusText() };
}
