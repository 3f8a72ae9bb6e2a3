import { decodeShape } from '@perron/rules/geometry';
import PlacePin from '../map/PlacePin';
import PositionDot from '../map/PositionDot';

/** A route along streets is a solid line; an estimate is dashed. */
export function getWalkLine({ shape, estimated }, colors) {
  const color = estimated ? colors.walk : colors.primaryIcon;
  return { id: 'walk', points: decodeShape(shape), color, dashed: estimated };
}

/** Returns the Map's `lines`, `markers` and `fitPoints`. Until `walk` has loaded, it has only ends. */
export function getWalkMapFeatures({ from, to, walk, destinationPin = <PlacePin /> }, colors) {
  const lines = walk ? [getWalkLine(walk, colors)] : [];
  const markers = [
    { id: 'from', lat: from.lat, lon: from.lon, anchor: 'center', element: <PositionDot /> },
    {
      id: 'to',
      lat: to.lat,
      lon: to.lon,
      anchor: 'bottom',
      element: destinationPin,
      label: to.label,
      emphasized: true,
    },
  ];
  return { lines, markers, fitPoints: lines[0]?.points ?? [from, to] };
}
