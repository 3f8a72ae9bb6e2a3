import { useState } from 'react';
import { getDistanceMeters } from '@perron/rules/geometry';
import SharedPin from './SharedPin';
import SharedStationSheet from './SharedStationSheet';
import { useStationTexts } from './useStationTexts';

function findNearestPoint(points, station) {
  const distances = points.map((point) => getDistanceMeters(point, station));
  return points[distances.indexOf(Math.min(...distances))];
}

/**
 * Returns map `markers` for `stations`, and the `sheet` that a marker or `openStation` opens.
 * The sheet's walk starts at the nearest of `origins`.
 */
export function useStationMarkers(stations, origins) {
  const { describePin } = useStationTexts();
  const [selectedStation, setSelectedStation] = useState(null);
  const stationsById = new Map(stations.map((station) => [station.id, station]));

  const markers = [...stationsById.values()].map((station) => ({
    id: station.id,
    lat: station.lat,
    lon: station.lon,
    anchor: 'bottom',
    // The map hides an optional marker while it would cover an earlier one.
    optional: true,
    element: <SharedPin type={station.type} available={station.available} />,
    accessibilityLabel: describePin(station),
    onPress: () => setSelectedStation(station),
  }));

  const sheet = selectedStation && (
    <SharedStationSheet
      station={stationsById.get(selectedStation.id) ?? selectedStation}
      origin={findNearestPoint(origins, selectedStation)}
      onClose={() => setSelectedStation(null)}
    />
  );

  return { markers, sheet, openStation: setSelectedStation };
}
