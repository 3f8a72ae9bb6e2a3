import { decodeShape } from '@perron/rules/geometry';
import PlacePin from '../map/PlacePin';
import PositionDot from '../map/PositionDot';

/** A route along streets is a solid line; an estimate is dashed. */
export function getWalkLine({ shape, estimated }, colors) {
  const color = estimated ? colors.walk : colors.primaryIcon;
  return { id: 'walk', points: decodeShape(shape), color, dashed: estimated };
}

function createPinMarker(id, { lat, lon, label }, element) {
  return { id, lat, lon, label, element, anchor: 'bottom', emphasized: true };
}

/**
 * Returns the Map's `lines`, `markers` and `fitPoints`. A `from` without a label is the phone's
 * position, and `walk` is undefined until it has loaded.
 */
export function getWalkMapFeatures({ from, to, walk, destinationPin = <PlacePin /> }, colors) {
  const lines = walk ? [getWalkLine(walk, colors)] : [];
  const originMarker = from.label
    ? createPinMarker('from', from, <PlacePin kind="origin" />)
    : { id: 'from', lat: from.lat, lon: from.lon, anchor: 'center', element: <PositionDot /> };
  const markers = [originMarker, createPinMarker('to', to, destinationPin)];
  return { lines, markers, fitPoints: lines[0]?.points ?? [from, to] };
}
