import { setUpAccounts } from './accounts.js';
import { setUpPayments } from './payments.js';
import { setUpPlaces } from './places.js';
import { setUpPlanning } from './planning.js';
import { setUpPreviewMap } from './previewMap.js';
import { setUpRealtime } from './realtime.js';
import { setUpSupport } from './support.js';
import { setUpSwipe } from './swipe.js';

// Seeds run in this order: the timetable import computes its walks on the street network.
const SETUP_FUNCTIONS = [
  setUpAccounts,
  setUpPlaces,
  setUpPlanning,
  setUpRealtime,
  setUpPayments,
  setUpSwipe,
  setUpSupport,
  setUpPreviewMap,
];

/**
 * Calls each area's setup with `{ url, publicUrl, database, clock, logger, options }`.
 * An area returns any of:
 * - `environment`: values for the server's settings
 * - `parts`, `feedSources`: its stand-ins
 * - `router`, `logins`, `cards`: its dev routes, and its entries for GET /dev/logins
 * - `seed(context)`, `afterStart(context)`: run before and after the timetable is loaded
 * - `onClockChange(context)`
 */
export async function setUpAreas(devParts) {
  const areas = [];
  for (const setUpArea of SETUP_FUNCTIONS) areas.push(await setUpArea(devParts));
  return areas;
}

export function mergeAreaProperty(areas, propertyName) {
  return Object.assign({}, ...areas.map((area) => area[propertyName]));
}
