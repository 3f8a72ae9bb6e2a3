import { useIsFocused } from '@react-navigation/native';
import DutchTimeNote from '../../../components/DutchTimeNote';
import Screen from '../../../components/Screen';
import SharedTransportSection from '../../../components/shared/SharedTransportSection';
import ResultsHeader from './ResultsHeader';
import SearchOutcome from './SearchOutcome';
import { useJourneySearch } from './useJourneySearch';

export default function ResultsScreen({ navigation }) {
  const { search, showPage } = useJourneySearch({ isVisible: useIsFocused() });
  const firstJourney = search.data?.journeys[0];
  return (
    <Screen header={<ResultsHeader onBack={navigation.goBack} />}>
      <DutchTimeNote />
      <SearchOutcome
        search={search}
        onShowPage={showPage}
        onSelect={(journey, tags) => navigation.navigate('JourneyDetail', { journey, tags })}
      />
      {firstJourney && (
        <SharedTransportSection
          from={firstJourney.from}
          to={firstJourney.to}
          onOpenMap={(place) => navigation.navigate('SharedMap', { place })}
        />
      )}
    </Screen>
  );
}
