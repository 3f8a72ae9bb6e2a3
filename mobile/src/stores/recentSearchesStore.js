import { createPersistedStore } from './createPersistedStore';
import { getPlaceKey } from './savedPlacesStore';
import { resetWithUserData } from './userData';

const MAX_RECENT_SEARCHES = 5;

/** Each search is `{ key, from, to, journeys }`, newest first, so that it opens offline. */
export const useRecentSearchesStore = createPersistedStore('recentSearches', { searches: [] });
resetWithUserData(useRecentSearchesStore);

export function getSearchKey({ from, to }) {
  return `${getPlaceKey(from)}>${getPlaceKey(to)}`;
}

export function saveRecentSearch({ from, to }, journeys) {
  const key = getSearchKey({ from, to });
  useRecentSearchesStore.setState(({ searches }) => {
    const otherSearches = searches.filter((search) => search.key !== key);
    return {
      searches: [{ key, from, to, journeys }, ...otherSearches].slice(0, MAX_RECENT_SEARCHES),
    };
  });
}

export function clearRecentSearches() {
  useRecentSearchesStore.setState({ searches: [] });
}
