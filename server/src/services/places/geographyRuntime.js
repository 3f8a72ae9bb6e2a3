import { createPlaceSearch } from '@perron/planner/places/placeSearch';
import { listStopPlaces } from '@perron/planner/stops/stopGroups';
import { createWalkRouter } from '@perron/planner/streets/walkRouter';
import { findCurrentStreetsId, loadStreets } from './streetSnapshots.js';

/** Holds this process's copy of the street data, and the place search over it and the stops. */
export function createGeographyRuntime(context) {
  let streets = null;
  let walkRouter = createWalkRouter();
  let cachedSearch = null;
  let activeRefresh = null;

  function getPlaceSearch() {
    const timetable = context.planning.getTimetable();
    if (cachedSearch?.timetable !== timetable || cachedSearch.streets !== streets) {
      const stops = timetable ? listStopPlaces(timetable) : [];
      cachedSearch = { timetable, streets, search: createPlaceSearch(stops, streets?.placeIndex) };
    }
    return cachedSearch.search;
  }

  async function loadChanges() {
    if ((await findCurrentStreetsId(context)) !== streets?.id) {
      streets = await loadStreets(context);
      walkRouter = createWalkRouter(streets?.graph);
    }
    // Builds the index now, so that a traveller's first search need not.
    getPlaceSearch();
  }

  function refresh() {
    activeRefresh ??= loadChanges().finally(() => (activeRefresh = null));
    return activeRefresh;
  }

  // Indexes the stops while the search threads prepare the same timetable.
  context.planning.onTimetableChange(getPlaceSearch);

  return {
    // A country's streets take seconds to load, so the server starts with estimated walks.
    async start() {
      refresh().catch((error) => context.logger.error({ err: error }, 'Loading streets failed'));
    },
    async close() {
      await Promise.allSettled([activeRefresh]);
    },
    refresh,
    getPlaceSearch,
    getStreetGraph: () => streets?.graph ?? null,
    getWalkRouter: () => walkRouter,
  };
}
