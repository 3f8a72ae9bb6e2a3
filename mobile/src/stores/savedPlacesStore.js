import { createPersistedStore } from './createPersistedStore';
import { resetWithUserData } from './userData';

const MAX_RECENT_PLACES = 8;

export const useSavedPlacesStore = createPersistedStore('savedPlaces', {
  home: null,
  work: null,
  favourites: [],
  recents: [],
});
resetWithUserData(useSavedPlacesStore);

export function getPlaceKey(place) {
  if (place.isCurrentLocation) return 'current-location';
  return place.stopId ?? `${place.lat},${place.lon}`;
}

export function includesPlace(places, place) {
  return places.some((candidate) => getPlaceKey(candidate) === getPlaceKey(place));
}

function excludePlace(places, place) {
  return places.filter((candidate) => getPlaceKey(candidate) !== getPlaceKey(place));
}

/** `name` is `home` or `work`; a null `place` removes it. */
export function setNamedPlace(name, place) {
  useSavedPlacesStore.setState({ [name]: place });
}

export function toggleFavourite(place) {
  useSavedPlacesStore.setState(({ favourites }) => ({
    favourites: includesPlace(favourites, place)
      ? excludePlace(favourites, place)
      : [...favourites, place],
  }));
}

export function saveRecentPlace(place) {
  useSavedPlacesStore.setState(({ recents }) => ({
    recents: [place, ...excludePlace(recents, place)].slice(0, MAX_RECENT_PLACES),
  }));
}
