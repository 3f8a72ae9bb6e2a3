import { decodeShape, getDistanceMeters } from '@perron/rules/geometry';
import { useQuery } from '@tanstack/react-query';

import { getJson } from '../devApi';
import { devQueryClient } from '../devQueryClient';

const STREET_COVERAGE_METERS = 350;

/** Lines run straight from stop to stop, so they stand in for roads only away from known streets. */
function getRoadSegments(lines, streets) {
  const junctions = streets.flat();
  const isFarFromStreets = (point) =>
    junctions.every((junction) => getDistanceMeters(point, junction) > STREET_COVERAGE_METERS);
  return lines
    .flatMap((points) => points.slice(1).map((end, index) => [points[index], end]))
    .filter((segment) => segment.every(isFarFromStreets));
}

async function fetchMapData() {
  const [baseMap, network] = await Promise.all([getJson('/dev/base-map'), getJson('/dev/network')]);
  const decodeLines = (...modes) =>
    network.lines
      .filter((line) => modes.includes(line.mode))
      .map((line) => decodeShape(line.shape));
  const streets = baseMap.streets.map(decodeShape);
  return {
    land: baseMap.land.map(decodeShape),
    greenAreas: baseMap.greenAreas.map(decodeShape),
    lakes: baseMap.lakes.map(decodeShape),
    rivers: baseMap.rivers.map(({ widthMeters, shape }) => ({
      widthMeters,
      points: decodeShape(shape),
    })),
    streets,
    waterLabels: baseMap.waterLabels,
    roads: getRoadSegments(decodeLines('bus', 'tram'), streets),
    railways: decodeLines('train'),
    metroAndFerryLines: decodeLines('metro', 'ferry'),
    stops: network.stops,
  };
}

/** Returns the base map and the transit network, or undefined while they load. */
export function useMapData() {
  const options = {
    queryKey: ['map'],
    queryFn: fetchMapData,
    staleTime: Infinity,
    gcTime: Infinity,
  };
  return useQuery(options, devQueryClient).data;
}
