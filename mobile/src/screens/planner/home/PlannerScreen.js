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
import { updateQuery } from '../../../stores/queryStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';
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

  function repeatSearch({ from, to }) {
    updateQuery({ from, to });
    navigation.navigate('Results');
  }

  return (
    <Screen
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
      contentStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <PlannerHero />
      <SearchForm
        onEditPlace={(field) => navigation.navigate('PlaceSearch', { field })}
        onSearch={() => navigation.navigate('Results')}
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
      <RecentSearches onSelect={repeatSearch} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBar: { backgroundColor: colors.primary },
  content: { paddingTop: 0 },
}));
