import DutchTimeNote from '../../../components/DutchTimeNote';
import SharedTransportSection from '../../../components/shared/SharedTransportSection';
import SearchOutcome from './SearchOutcome';
import { useJourneySearch } from './useJourneySearch';

export default function SearchResults({ onSelect, onOpenMap }) {
  const { search, showPage } = useJourneySearch();
  const firstJourney = search.data?.journeys[0];
  return (
    <>
      <DutchTimeNote />
      <SearchOutcome search={search} onShowPage={showPage} onSelect={onSelect} />
      {firstJourney && (
        <SharedTransportSection
          from={firstJourney.from}
          to={firstJourney.to}
          onOpenMap={onOpenMap}
        />
      )}
    </>
  );
}
