import { decodeShape } from '@perron/rules/geometry';
import { useQuery } from '@tanstack/react-query';

import { getJson } from '../devApi';
import { devQueryClient } from '../devQueryClient';

async function fetchMapData() {
  const [baseMap, network] = await Promise.all([getJson('/dev/base-map'), getJson('/dev/network')]);
  const decodeLines = (...modes) =>
    network.lines
      .filter((line) => modes.includes(line.mode))
      .map((line) => decodeShape(line.shape));
  return {
    land: baseMap.land.map(decodeShape),
    greenAreas: baseMap.greenAreas.map(decodeShape),
    lakes: baseMap.lakes.map(decodeShape),
    rivers: baseMap.rivers.map(({ widthMeters, shape }) => ({
      widthMeters,
      points: decodeShape(shape),
    })),
    streets: baseMap.streets.map(decodeShape),
    waterLabels: baseMap.waterLabels,
    roads: decodeLines('bus', 'tram'),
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
