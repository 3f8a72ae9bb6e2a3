// About the size of a pin that shows a count.
const MIN_SPACING = { x: 52, y: 34 };
const PIN_HALF_HEIGHT = 17;

function overlaps(first, second) {
  return (
    Math.abs(first.x - second.x) < MIN_SPACING.x && Math.abs(first.y - second.y) < MIN_SPACING.y
  );
}

/**
 * Omits each `optional` marker that would overlap a required marker or an earlier optional one.
 * `project` converts a `{ lat, lon }` to pixels.
 */
export function selectVisibleMarkers(markers, project) {
  function getCenter(marker) {
    const { x, y } = project(marker);
    return { x, y: marker.anchor === 'bottom' ? y - PIN_HALF_HEIGHT : y };
  }

  const occupiedCenters = markers.filter((marker) => !marker.optional).map(getCenter);
  return markers.filter((marker) => {
    if (!marker.optional) return true;
    const center = getCenter(marker);
    if (occupiedCenters.some((occupied) => overlaps(center, occupied))) return false;
    occupiedCenters.push(center);
    return true;
  });
}
