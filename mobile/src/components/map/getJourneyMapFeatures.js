import { decodeShape } from '@perron/rules/geometry';
import { getRides, isRide } from '@perron/rules/journeys';
import { getLocalStopName } from './getLocalStopName';
import PlacePin from './PlacePin';
import StopDot from './StopDot';

function createLine(leg, legIndex, colors) {
  const points = decodeShape(leg.shape);
  return { id: `leg-${legIndex}`, points, color: colors[leg.mode], dashed: !isRide(leg) };
}

function createMarker(id, { lat, lon, label }, element) {
  return { id, lat, lon, label, element, anchor: 'center' };
}

function createEndMarker(kind, place) {
  return {
    ...createMarker(kind, place, <PlacePin kind={kind} />),
    anchor: 'bottom',
    emphasized: true,
  };
}

function createRideEndMarkers(ride, rideIndex) {
  const dot = <StopDot large color={ride.mode} />;
  return [
    createMarker(`boarding-${rideIndex}`, ride.fromStop, dot),
    createMarker(`alighting-${rideIndex}`, ride.toStop, dot),
  ];
}

function createIntermediateMarkers(ride, rideIndex) {
  return ride.stops.map((stop, stopIndex) =>
    createMarker(
      `stop-${rideIndex}-${stopIndex}`,
      { ...stop, label: getLocalStopName(stop) },
      <StopDot color={ride.mode} />,
    ),
  );
}

/** Returns the `lines`, `markers` and `fitPoints` that draw `journey` on the device's Map. */
export function getJourneyMapFeatures(journey, colors) {
  const rides = getRides(journey);
  const lines = journey.legs.map((leg, legIndex) => createLine(leg, legIndex, colors));
  // A later marker is drawn above an earlier one, and its label has priority.
  const markers = [
    ...rides.flatMap(createIntermediateMarkers),
    ...rides.flatMap(createRideEndMarkers),
    createEndMarker('origin', journey.from),
    createEndMarker('destination', journey.to),
  ];
  return { lines, markers, fitPoints: lines.flatMap((line) => line.points) };
}
