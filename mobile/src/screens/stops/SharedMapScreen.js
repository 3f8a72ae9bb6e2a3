import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectNearestPerType, SHARED_TYPES } from '@perron/rules/sharedTransport';
import { useSharedStations } from '../../api/sharedTransport';
import PlacePin from '../../components/map/PlacePin';
import Notice from '../../components/Notice';
import PillGroup from '../../components/PillGroup';
import QuerySection from '../../components/QuerySection';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useStationMarkers } from '../../components/shared/useStationMarkers';
import MapSheetLayout from './MapSheetLayout';
import SharedStationRow from './SharedStationRow';

const LIST_OPTIONS = { radiusMeters: 1000, limitPerType: 10 };
const MAP_OPTIONS = { radiusMeters: 2000, limitPerType: 15 };
const FITTED_STATION_COUNT = 6;

/** The list stays with `route.params.place`, while the pins follow the map as it is panned. */
export default function SharedMapScreen({ navigation, route }) {
  const { place } = route.params;
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState(null);
  const [mapCenter, setMapCenter] = useState(place);
  const listQuery = useSharedStations(place, LIST_OPTIONS);
  const { data: mapStations = [] } = useSharedStations(mapCenter, MAP_OPTIONS);
  const isSelected = (station) => selectedType === null || station.type === selectedType;
  const stations = (listQuery.data ?? []).filter(isSelected);
  const { markers, sheet, openStation } = useStationMarkers(
    [...stations, ...mapStations.filter(isSelected)],
    [place],
  );

  const typeOptions = [
    { value: null, label: t('shared.all') },
    ...SHARED_TYPES.map((type) => ({ value: type, label: t(`shared.types.${type}`) })),
  ];
  const header = (
    <ScreenHeader title={t('shared.title')} onBack={navigation.goBack}>
      <PillGroup
        label={t('options.modes')}
        options={typeOptions}
        value={selectedType}
        onChange={setSelectedType}
      />
    </ScreenHeader>
  );
  const placeMarker = {
    id: 'place',
    lat: place.lat,
    lon: place.lon,
    anchor: 'bottom',
    element: <PlacePin kind="origin" />,
  };
  const map = {
    label: t('shared.map'),
    fitPoints: [
      place,
      ...stations.slice(0, FITTED_STATION_COUNT),
      ...selectNearestPerType(stations),
    ],
    markers: [placeMarker, ...markers],
    onCenterChange: setMapCenter,
  };

  return (
    <Screen scroll={false} header={header}>
      <MapSheetLayout map={map} sheetFraction={0.36} title={place.label}>
        <QuerySection query={listQuery}>
          {stations.length === 0 && (
            <Notice title={t('shared.none')} message={t('shared.noneHint')} />
          )}
          {stations.map((station) => (
            <SharedStationRow
              key={station.id}
              station={station}
              onPress={() => openStation(station)}
            />
          ))}
        </QuerySection>
      </MapSheetLayout>
      {sheet}
    </Screen>
  );
}
