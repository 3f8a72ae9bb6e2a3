import { getTicketStatus } from '@perron/rules/tickets';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns a function that describes the state of a ticket at `now`, such as "Valid until 11:06". */
export function useTicketStatusLabel() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (ticket, now) => {
    const status = getTicketStatus(ticket, now);
    if (status === 'active')
      return t('tickets.validUntil', { time: formatTime(ticket.validUntil) });
    if (status === 'upcoming')
      return t('tickets.validFrom', { time: formatTime(ticket.validFrom) });
    return status === 'refunded' ? t('orderStatus.refunded') : t('tickets.expired');
  };
}
