import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveJourney } from '../../../api/journeys';
import Divider from '../../../components/Divider';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SharedBikeOffer from '../../../components/shared/SharedBikeOffer';
import { useStartGuidance } from '../../../guidance/useStartGuidance';
import { startBasket } from '../../../stores/basketStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getCardShadow, GUTTER, RADIUS } from '../../../theme/metrics';
import { refreshJourneySearch } from '../results/useJourneySearch';
import ExpandableMap from './ExpandableMap';
import JourneyActions from './JourneyActions';
import JourneySummary from './JourneySummary';
import JourneyTotals from './JourneyTotals';
import Timeline from './Timeline';

export default function JourneyDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const journey = useLiveJourney(route.params.journey);
  const { startGuidance } = useStartGuidance();
  const scrollViewRef = useRef(null);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const mapAction = {
    icon: isMapExpanded ? 'map' : 'map-outline',
    label: isMapExpanded ? t('journey.collapseMap') : t('journey.expandMap'),
    onPress: toggleMap,
  };

  function toggleMap() {
    setIsMapExpanded(!isMapExpanded);
    scrollViewRef.current.scrollTo({ y: 0 });
  }

  function buyTickets() {
    startBasket(journey);
    navigation.navigate('Checkout');
  }

  function findAnotherJourney() {
    refreshJourneySearch();
    navigation.goBack();
  }

  function openWalk({ fromStop, toStop }) {
    navigation.navigate('WalkDirections', {
      from: fromStop,
      to: toStop,
      wheelchair: journey.wheelchair,
    });
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <ScreenHeader title={t('journey.title')} onBack={navigation.goBack} action={mapAction} />
      }
      footer={
        <JourneyActions
          journey={journey}
          onStartGuidance={() => startGuidance({ journey })}
          onBuy={buyTickets}
          onFindAnother={findAnotherJourney}
        />
      }
      contentStyle={styles.content}
    >
      <ExpandableMap journey={journey} isExpanded={isMapExpanded} />
      <View style={styles.sheet}>
        <JourneySummary journey={journey} tags={route.params.tags ?? []} />
        <Divider />
        <Timeline journey={journey} onOpenWalk={openWalk} />
        <SharedBikeOffer journey={journey} />
        <Divider />
        <JourneyTotals journey={journey} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  sheet: {
    flexGrow: 1,
    gap: 12,
    marginTop: -RADIUS.sheet,
    padding: GUTTER,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: getCardShadow(colors),
  },
}));
