import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { groupTicketsByPeriod } from '../../components/tickets/ticketLists';
import TicketPass from '../../components/tickets/TicketPass';
import { useNow } from '../../hooks/useNow';
import { useTicketStore } from '../../stores/ticketStore';

/** Replaces the navigator after a render error. It needs no network to show the saved tickets. */
export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const tickets = useTicketStore((state) => state.tickets);
  const { active, upcoming } = groupTicketsByPeriod(tickets, useNow());
  return (
    <Screen
      header={<ScreenHeader title={t('crash.title')} />}
      footer={
        <Button icon="refresh" label={t('crash.restart')} onPress={() => resetErrorBoundary()} />
      }
    >
      <Notice tone="success" icon="shield-checkmark-outline" message={t('crash.message')} />
      {[...active, ...upcoming].map((ticket) => (
        <TicketPass key={ticket.id} ticket={ticket} />
      ))}
    </Screen>
  );
}
