import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNearestPlace } from '../../api/geography';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PlacePin from '../../components/map/PlacePin';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useDevice } from '../../device/DeviceContext';
import { usePosition } from '../../hooks/usePosition';
import { GUTTER } from '../../theme/metrics';
import { choosePlace } from '../planner/places/choosePlace';

const PIN_SIZE = 48;
const COUNTRY_VIEW = { center: { lat: 52.0907, lon: 5.1214 }, radiusDegrees: 0.7 };
const STREET_RADIUS_DEGREES = 0.006;

function getViewEdges({ center, radiusDegrees }) {
  return [-radiusDegrees, radiusDegrees].map((offset) => ({
    lat: center.lat,
    lon: center.lon + offset,
  }));
}

export default function MapPickerScreen({ navigation, route }) {
  const { field } = route.params;
  const { t } = useTranslation();
  const { Map } = useDevice();
  const position = usePosition();
  // A later position must not move a map that the traveller is panning.
  const [initialView] = useState(
    position ? { center: position, radiusDegrees: STREET_RADIUS_DEGREES } : COUNTRY_VIEW,
  );
  const [center, setCenter] = useState(initialView.center);
  const { data: nearestPlace, isLoading } = useNearestPlace(center);

  function getLabel() {
    if (!nearestPlace) return t('mapPicker.point');
    return nearestPlace.isApproximate
      ? t('mapPicker.near', { place: nearestPlace.label })
      : nearestPlace.label;
  }

  function confirmPlace() {
    choosePlace(field, { label: getLabel(), lat: center.lat, lon: center.lon, stopId: null });
    // Also closes the place search that opened this screen.
    navigation.pop(2);
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={t('placeSearch.pickOnMap')}
          subtitle={t('mapPicker.hint')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon="checkmark"
          label={t('mapPicker.choose')}
          loading={isLoading}
          onPress={confirmPlace}
        />
      }
    >
      <Map
        label={t('shared.map')}
        fitPoints={getViewEdges(initialView)}
        onCenterChange={setCenter}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.pin}>
        <PlacePin kind={field === 'from' ? 'origin' : 'destination'} size={PIN_SIZE} />
      </View>
      <ListGroup aria-live="polite" style={styles.caption}>
        <ListRow
          icon="location"
          tone="success"
          title={isLoading ? t('common.loading') : getLabel()}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
  caption: {
    position: 'absolute',
    bottom: GUTTER,
    start: GUTTER,
    end: GUTTER,
    pointerEvents: 'none',
  },
});
