import { overlaps } from './labelLayout';

// About the size of a pin that shows a count.
const PIN_SIZE = { width: 52, height: 34 };

/**
 * Omits each `optional` marker that would overlap a required marker or an earlier optional one.
 * `project` converts a `{ lat, lon }` to pixels.
 */
export function selectVisibleMarkers(markers, project) {
  function getBox(marker) {
    const { x, y } = project(marker);
    return { x, y: marker.anchor === 'bottom' ? y - PIN_SIZE.height / 2 : y, ...PIN_SIZE };
  }

  const occupiedBoxes = markers.filter((marker) => !marker.optional).map(getBox);
  return markers.filter((marker) => {
    if (!marker.optional) return true;
    const box = getBox(marker);
    if (occupiedBoxes.some((occupiedBox) => overlaps(box, occupiedBox))) return false;
    occupiedBoxes.push(box);
    return true;
  });
}
