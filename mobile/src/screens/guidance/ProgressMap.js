import { getVehiclePosition } from '@perron/rules/guidance/vehiclePosition';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import JourneyMap from '../../components/map/JourneyMap';
import ModePin from '../../components/map/ModePin';
import PositionDot from '../../components/map/PositionDot';
import { usePosition } from '../../hooks/usePosition';

function getProgressMarkers({ progress, now }, phonePosition) {
  if (progress.phase === 'riding') {
    const element = <ModePin round mode={progress.leg.mode} />;
    return [{ id: 'vehicle', ...getVehiclePosition(progress, now), element, anchor: 'center' }];
  }
  if (!phonePosition) return [];
  return [{ id: 'traveller', ...phonePosition, element: <PositionDot />, anchor: 'center' }];
}

/** The journey with the vehicle on it, or with the traveller's own position while not on board. */
export default function ProgressMap({ trip }) {
  const phonePosition = usePosition();
  return (
    <Card flush>
      <JourneyMap
        journey={trip.journey}
        extraMarkers={getProgressMarkers(trip, phonePosition)}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 260 },
});
