import { useTranslation } from 'react-i18next';
import { selectNearestPerType } from '@perron/rules/sharedTransport';
import { useWalk } from '../../api/geography';
import { useSharedStations } from '../../api/sharedTransport';
import { useNearbyStops } from '../../api/stops';
import LiveTag from '../../components/journey/LiveTag';
import { getLocalStopName } from '../../components/map/getLocalStopName';
import ModePin from '../../components/map/ModePin';
import PositionDot from '../../components/map/PositionDot';
import QuerySection from '../../components/QuerySection';
import Row from '../../components/Row';
import { useStationMarkers } from '../../components/shared/useStationMarkers';
import Tag from '../../components/Tag';
import { getWalkLine } from '../../components/walk/getWalkMapFeatures';
import { useFormatters } from '../../i18n/useFormatters';
import { useQueryStore } from '../../stores/queryStore';
import { useTheme } from '../../theme/useTheme';
import { getLatestLiveUpdate } from './getLatestLiveUpdate';
import MapSheetLayout from './MapSheetLayout';
import NearbyStopList from './NearbyStopList';

const NEARBY_RADIUS_METERS = 1000;
const FITTED_STOP_COUNT = 4;

function createStopMarker(stop, onOpenStop) {
  return {
    id: stop.stopId,
    lat: stop.lat,
    lon: stop.lon,
    anchor: 'center',
    element: <ModePin mode={stop.modes[0]} />,
    label: getLocalStopName(stop),
    emphasized: true,
    accessibilityLabel: stop.label,
    onPress: () => onOpenStop(stop),
  };
}

export default function NearbyStopsMap({ position, onOpenStop }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const wheelchair = useQueryStore((state) => state.wheelchair);
  const query = useNearbyStops(position, wheelchair);
  const stops = query.data ?? [];
  // Placeholder stops belong to the previous position.
  const nearestPlatform = query.isPlaceholderData ? null : stops[0]?.nearestPlatform;
  const { data: nearestWalk } = useWalk(position, nearestPlatform, wheelchair);
  const { data: stations = [] } = useSharedStations(position);
  const shared = useStationMarkers(stations, [position]);

  const map = {
    label: t('shared.map'),
    fitPoints: [position, ...stops.slice(0, FITTED_STOP_COUNT), ...selectNearestPerType(stations)],
    lines: nearestWalk ? [getWalkLine(nearestWalk, colors)] : [],
    markers: [
      { id: 'position', ...position, anchor: 'center', element: <PositionDot /> },
      // The nearest stop comes last, so that it is drawn on top.
      ...stops.map((stop) => createStopMarker(stop, onOpenStop)).reverse(),
      ...shared.markers,
    ],
  };
  const tags = (
    <Row wrap gap={6}>
      {wheelchair && <Tag icon="wheelchair" label={t('planner.stepFreeOnly')} />}
      <LiveTag updatedAt={getLatestLiveUpdate(stops.flatMap((stop) => stop.departures))} />
    </Row>
  );

  return (
    <>
      <MapSheetLayout
        map={map}
        sheetFraction={0.54}
        title={t('stops.within', { distance: formatDistance(NEARBY_RADIUS_METERS) })}
        accessory={tags}
      >
        <QuerySection query={query}>
          <NearbyStopList stops={stops} wheelchair={wheelchair} onOpenStop={onOpenStop} />
        </QuerySection>
      </MapSheetLayout>
      {shared.sheet}
    </>
  );
}
