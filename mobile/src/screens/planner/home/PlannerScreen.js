import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DutchTimeNote from '../../../components/DutchTimeNote';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import NextTicketCard from '../../../components/tickets/NextTicketCard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePermission } from '../../../hooks/usePermission';
import { updateQuery, useQueryStore } from '../../../stores/queryStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import NamedDestinations from './NamedDestinations';
import NearbyStopsLink from './NearbyStopsLink';
import PlannerHero from './PlannerHero';
import RecentSearches from './RecentSearches';
import SearchForm from './SearchForm';

export default function PlannerScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { isGranted: hasLocation } = usePermission('location');
  const query = useQueryStore();

  // Without location permission, "Current location" counts as an empty field.
  function getUsablePlace(place) {
    return place?.isCurrentLocation && !hasLocation ? null : place;
  }

  function editPlace(field) {
    navigation.navigate('PlaceSearch', { field });
  }

  function startSearch({ from, to }) {
    updateQuery({ from, to });
    if (!getUsablePlace(from)) editPlace('from');
    else if (!getUsablePlace(to)) editPlace('to');
    else navigation.navigate('Results');
  }

  return (
    <Screen
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
      contentStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <PlannerHero />
      <SearchForm
        from={getUsablePlace(query.from)}
        to={getUsablePlace(query.to)}
        onEditPlace={editPlace}
        onSearch={() => startSearch(query)}
      />
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.noConnection')}
          message={t('planner.offline')}
        />
      )}
      <DutchTimeNote />
      <NearbyStopsLink onPress={() => navigation.navigate('NearbyStops')} />
      <NextTicketCard onOpen={navigation.navigate} />
      <NamedDestinations
        onSelect={(to) => startSearch({ from: query.from, to })}
        onSetNamedPlace={editPlace}
      />
      <RecentSearches onSelect={startSearch} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBar: { backgroundColor: colors.primary },
  content: { paddingTop: 0 },
}));
