import { useTranslation } from 'react-i18next';
import { useAlternatives } from '../../api/alternatives';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import SectionHeader from '../../components/SectionHeader';
import AlternativeCard from './AlternativeCard';

export default function Alternatives({ trip, ticket, onSwitch, onOpenPlanner }) {
  const { t } = useTranslation();
  const { from, query } = useAlternatives(trip);

  function renderJourneys(journeys) {
    if (journeys.length === 0) {
      const action = { label: t('journey.findAnother'), onPress: onOpenPlanner };
      return (
        <EmptyState
          icon="search"
          title={t('results.noRouteTitle')}
          message={t('results.noRoute')}
          action={action}
        />
      );
    }
    return journeys.map((journey) => (
      <AlternativeCard
        key={journey.id}
        journey={journey}
        ticket={ticket}
        now={trip.now}
        onPress={() => onSwitch(journey)}
      />
    ));
  }

  return (
    <>
      <SectionHeader title={t('guidance.alternatives', { stop: from.label })} />
      <QueryContent query={query} cardCount={2}>
        {renderJourneys}
      </QueryContent>
    </>
  );
}
