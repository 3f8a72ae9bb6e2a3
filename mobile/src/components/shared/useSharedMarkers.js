import { selectNearestPerType } from '@perron/rules/sharedTransport';
import { useSharedStationsPerPoint } from '../../api/sharedTransport';
import { useStationMarkers } from './useStationMarkers';

/** Returns `{ markers, sheet }` for the nearest bike, scooter and car at each of `points`. */
export function useSharedMarkers(points) {
  const stations = useSharedStationsPerPoint(points).flatMap(selectNearestPerType);
  return useStationMarkers(stations, points);
}
