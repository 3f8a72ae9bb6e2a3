import { useTranslation } from 'react-i18next';
import { useStopDepartures } from '../../api/stops';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DutchTimeNote from '../../components/DutchTimeNote';
import LiveTag from '../../components/journey/LiveTag';
import QuerySection from '../../components/QuerySection';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import WalkSection from '../../components/walk/WalkSection';
import { usePosition } from '../../hooks/usePosition';
import { openTab } from '../../navigation/openTab';
import { useQueryStore } from '../../stores/queryStore';
import { choosePlace } from '../planner/places/choosePlace';
import DepartureBoard from './DepartureBoard';
import { getLatestLiveUpdate } from './getLatestLiveUpdate';
import StopFacts from './StopFacts';

/** `route.params.stop` is a Place with a `stopId`. The walk ends at its `nearestPlatform`. */
export default function StopDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const position = usePosition();
  const wheelchair = useQueryStore((state) => state.wheelchair);
  const query = useStopDepartures(route.params.stop.stopId);
  const { stop = route.params.stop, departures = [] } = query.data ?? {};

  function planJourney(field) {
    const { label, lat, lon, stopId, modes } = stop;
    choosePlace(field, { label, lat, lon, stopId, modes });
    openTab(navigation, 'Plan', 'Planner');
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('stops.planTo')} onPress={() => planJourney('to')} />
      <Button label={t('stops.planFrom')} onPress={() => planJourney('from')} />
    </ButtonRow>
  );

  return (
    <Screen header={<ScreenHeader title={stop.label} onBack={navigation.goBack} />} footer={footer}>
      <StopFacts stop={stop} />
      <DutchTimeNote />
      <SectionHeader title={t('stops.departures')}>
        <LiveTag updatedAt={getLatestLiveUpdate(departures)} />
      </SectionHeader>
      <QuerySection query={query}>
        <DepartureBoard departures={departures} />
      </QuerySection>
      {position && (
        <WalkSection
          from={position}
          to={{ ...stop, ...route.params.stop.nearestPlatform }}
          wheelchair={wheelchair}
        />
      )}
    </Screen>
  );
}
