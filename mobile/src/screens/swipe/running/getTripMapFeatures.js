import PlacePin from '../../../components/map/PlacePin';
import StopDot from '../../../components/map/StopDot';

/** Returns the `markers` and `lines` of the path that `quote` prices, or of the start stop alone. */
export function getTripMapFeatures(trip, quote, colors) {
  const startMarker = {
    ...trip.startStop,
    id: 'start',
    anchor: 'bottom',
    emphasized: true,
    element: <PlacePin kind="origin" />,
  };
  if (!quote || quote.distanceMeters === 0) return { markers: [startMarker], lines: [] };

  const [startTown] = trip.startStop.label.split(', ');
  const stopMarkers = quote.stops.slice(1).map((stop) => ({
    ...stop,
    id: stop.stopId,
    label: stop.label.replace(`${startTown}, `, ''),
    anchor: 'center',
    emphasized: stop.stopId === quote.nearestStop.stopId,
    element: <StopDot color={quote.mode} />,
  }));
  return {
    markers: [...stopMarkers, startMarker],
    lines: [{ id: 'path', points: quote.stops, color: colors[quote.mode] }],
  };
}
