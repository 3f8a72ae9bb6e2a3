import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import Screen from '../../../components/Screen';
import { useQueryStore } from '../../../stores/queryStore';
import { useIsLargeText } from '../../../theme/useFontScale';
import PreferenceSwitch from '../options/PreferenceSwitch';
import ResultsHeader from './ResultsHeader';
import SearchResults from './SearchResults';

export default function ResultsScreen({ navigation }) {
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const hasJourneyEnds = useQueryStore(({ from, to }) => Boolean(from && to));

  // Signing out on another tab empties the query while this screen stays mounted.
  useEffect(() => {
    if (isFocused && !hasJourneyEnds) navigation.goBack();
  }, [isFocused, hasJourneyEnds, navigation]);

  if (!hasJourneyEnds) return null;

  // With large text the preferences take three lines, so they scroll with the results.
  return (
    <Screen
      header={
        <ResultsHeader onBack={navigation.goBack}>
          {!isLargeText && <PreferenceSwitch />}
        </ResultsHeader>
      }
    >
      {isLargeText && <PreferenceSwitch />}
      <SearchResults
        onSelect={(journey, tags) => navigation.navigate('JourneyDetail', { journey, tags })}
        onOpenMap={(place) => navigation.navigate('SharedMap', { place })}
      />
    </Screen>
  );
}
