import { findJourneyTicket } from '@perron/rules/guidance/ticketCoverage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useDevice } from '../../device/DeviceContext';
import { getGuidance } from '../../guidance/guidance';
import { useGuidedTrip } from '../../guidance/useGuidedTrip';
import { openTab } from '../../navigation/openTab';
import { startBasket } from '../../stores/basketStore';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { useTicketStore } from '../../stores/ticketStore';
import AlertBanner from './AlertBanner';
import Alternatives from './Alternatives';
import ProgressMap from './ProgressMap';
import StatusNotices from './StatusNotices';
import TripActions from './TripActions';
import TripProgress from './TripProgress';

export default function LiveTripScreen({ navigation }) {
  const { t } = useTranslation();
  const guidance = getGuidance(useDevice());
  const trip = useGuidedTrip();
  const tickets = useTicketStore((state) => state.tickets);
  const { journey, replacedJourneyIds } = useGuidanceStore();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const header = (
    <ScreenHeader
      title={t('guidance.title')}
      closeIcon="chevron-down"
      onClose={() => navigation.popToTop()}
    />
  );
  const openPlanner = () => openTab(navigation, 'Plan', 'Planner');

  if (!trip) {
    const action = { label: t('tickets.planJourney'), onPress: openPlanner };
    return (
      <Screen header={header}>
        <EmptyState
          icon="flag"
          title={t('guidance.ended')}
          message={t('guidance.endMessage')}
          action={action}
        />
      </Screen>
    );
  }

  const ticket = findJourneyTicket(tickets, journey, replacedJourneyIds);
  const hasArrived = trip.progress.phase === 'arrived';

  function endTrip() {
    navigation.popToTop();
    guidance.end();
  }

  function showTickets() {
    if (ticket) navigation.navigate('TicketDetail', { orderId: ticket.orderId });
    else openTab(navigation, 'Tickets');
  }

  function buyTickets() {
    startBasket(journey);
    navigation.navigate('Checkout');
  }

  const actions = (
    <TripActions
      journey={journey}
      ticket={ticket}
      now={trip.now}
      hasArrived={hasArrived}
      onEnd={hasArrived ? endTrip : () => setIsConfirmingEnd(true)}
      onShowTickets={showTickets}
      onBuyTickets={buyTickets}
    />
  );
  return (
    // The key scrolls back to the top after a switch to another journey.
    <Screen key={journey.id} header={header} footer={actions}>
      {trip.dueAlerts.map((alert) => (
        <AlertBanner key={alert.id} alert={alert} journey={trip.journey} />
      ))}

      {trip.progress.disruption && (
        <Alternatives
          trip={trip}
          ticket={ticket}
          onSwitch={guidance.switchJourney}
          onOpenPlanner={openPlanner}
        />
      )}
      <TripProgress trip={trip} />
      {!hasArrived && <StatusNotices />}
      <ProgressMap trip={trip} />
      {isConfirmingEnd && (
        <ConfirmSheet
          destructive
          title={t('guidance.end')}
          message={t('guidance.endMessage')}
          confirmLabel={t('guidance.end')}
          onConfirm={endTrip}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
}
