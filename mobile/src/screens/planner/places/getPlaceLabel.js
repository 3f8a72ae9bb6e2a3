export function getPlaceLabel(place, t) {
  return place.isCurrentLocation ? t('planner.currentLocation') : place.label;
}
