import { TRANSIT_MODES } from '@perron/rules/journeys';
import { createPersistedStore } from './createPersistedStore';
import { resetWithUserData } from './userData';

/** Stands in for a Place until the search reads the phone's position. */
export const CURRENT_LOCATION = { isCurrentLocation: true };

/** The planner form. A null `time` means now; a null `minChangeMinutes` means the default. */
export const useQueryStore = createPersistedStore(
  'query',
  {
    from: CURRENT_LOCATION,
    to: null,
    time: null,
    timeMode: 'depart',
    preference: 'fastest',
    wheelchair: false,
    modes: TRANSIT_MODES,
    minChangeMinutes: null,
  },
  { partialize: ({ from, to, time, timeMode, ...options }) => options },
);
resetWithUserData(useQueryStore);

export function updateQuery(changes) {
  useQueryStore.setState(changes);
}
