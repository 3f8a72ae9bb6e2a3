import { getTravelledPath, getVehiclePosition } from '@perron/rules/guidance/vehiclePosition';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import JourneyMap from '../../components/map/JourneyMap';
import ModePin from '../../components/map/ModePin';
import PositionDot from '../../components/map/PositionDot';
import { usePosition } from '../../hooks/usePosition';
import { useTheme } from '../../theme/useTheme';

function getVehicleFeatures({ journey, progress, now }, colors) {
  const position = getVehiclePosition(progress, now);
  const element = <ModePin round mode={progress.leg.mode} />;
  const points = getTravelledPath(journey, progress.leg, position);
  return {
    extraMarkers: [{ id: 'vehicle', ...position, element, anchor: 'center' }],
    extraLines: [{ id: 'travelled', points, color: colors.outline }],
  };
}

function getPedestrianFeatures(position) {
  const marker = { id: 'traveller', ...position, element: <PositionDot />, anchor: 'center' };
  return { extraMarkers: position ? [marker] : [] };
}

/** An origin that is no stop can be labelled "Current location", which is untrue on the way. */
function removeOriginLabel(journey) {
  return journey.from.stopId ? journey : { ...journey, from: { ...journey.from, label: null } };
}

/** The journey with the vehicle on it, or with the traveller's own position while not on board. */
export default function ProgressMap({ trip }) {
  const { colors } = useTheme();
  const phonePosition = usePosition();
  const { journey, progress } = trip;
  const features =
    progress.phase === 'riding'
      ? getVehicleFeatures(trip, colors)
      : getPedestrianFeatures(phonePosition);
  const mappedJourney = useMemo(() => removeOriginLabel(journey), [journey]);
  return (
    <Card flush>
      <JourneyMap journey={mappedJourney} scrollEnabled={false} style={styles.map} {...features} />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 280 },
});
