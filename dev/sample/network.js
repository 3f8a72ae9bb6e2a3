import { AGENCIES } from './network/agencies.js';
import { AMSTERDAM_LINES, AMSTERDAM_STOPS } from './network/amsterdam.js';
import { INTERCITY_LINES } from './network/intercityLines.js';
import { LIMBURG_LINES, LIMBURG_STOPS } from './network/limburg.js';
import { OTHER_CITY_LINES, OTHER_CITY_STOPS } from './network/otherCities.js';
import { RAIL_STATIONS_BY_PROVINCE } from './network/railStations.js';
import { ROTTERDAM_LINES, ROTTERDAM_STOPS } from './network/rotterdam.js';
import { STOPPING_TRAIN_LINES } from './network/stoppingTrainLines.js';
import { THE_HAGUE_LINES, THE_HAGUE_STOPS } from './network/theHague.js';
import { UTRECHT_LINES, UTRECHT_STOPS } from './network/utrecht.js';
import { parseCalls, parseStops } from './notation.js';

const STOP_TABLES = [
  ...Object.values(RAIL_STATIONS_BY_PROVINCE),
  AMSTERDAM_STOPS,
  ROTTERDAM_STOPS,
  THE_HAGUE_STOPS,
  UTRECHT_STOPS,
  LIMBURG_STOPS,
  OTHER_CITY_STOPS,
];
const LINE_DEFINITIONS = [
  ...INTERCITY_LINES,
  ...STOPPING_TRAIN_LINES,
  ...AMSTERDAM_LINES,
  ...ROTTERDAM_LINES,
  ...THE_HAGUE_LINES,
  ...UTRECHT_LINES,
  ...LIMBURG_LINES,
  ...OTHER_CITY_LINES,
];
const LINE_DEFAULTS = {
  serviceId: 'daily',
  serviceHours: [5, 24],
  runsAllNight: false,
  dwellMinutes: 0,
  isAccessible: true,
  requiresBooking: false,
};

/** Returns the sample's `{ agencies, stops, lines }`, with the notation of each line parsed. */
export function loadSampleNetwork() {
  const stops = STOP_TABLES.flatMap(parseStops);
  const stopsByCode = new Map(stops.map((stop) => [stop.code, stop]));
  const lines = LINE_DEFINITIONS.map(({ calls, portions = [], ...definition }, index) => ({
    ...LINE_DEFAULTS,
    ...definition,
    id: String(index + 1),
    path: parseCalls(calls, stopsByCode),
    portionPaths: portions.map((portion) => parseCalls(portion, stopsByCode)),
  }));
  return { agencies: AGENCIES, stops, lines };
}
