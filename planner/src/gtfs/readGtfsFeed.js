import { findStringIndex } from '../snapshot/stringTable.js';
import { groupStops } from '../stops/stopGroups.js';
import { buildContinuations } from './buildContinuations.js';
import { buildTrips } from './buildTrips.js';
import { createGroupIndex } from './columns.js';
import { getStationIndex } from './feedAccess.js';
import { ImportReport } from './ImportReport.js';
import { Interner } from './Interner.js';
import { getModeMask } from './modeMasks.js';
import { readAgencies } from './readAgencies.js';
import { readFrequencies } from './readFrequencies.js';
import { readRoutes } from './readRoutes.js';
import { readServices } from './readServices.js';
import { readShapes } from './readShapes.js';
import { readStops } from './readStops.js';
import { readStopTimes } from './readStopTimes.js';
import { readTransfers } from './readTransfers.js';
import { readTrips } from './readTrips.js';
import { openZipSource } from './zipSource.js';

async function readTripTables(input, { routes, stops, ...indices }) {
  const { report } = input;
  const headsigns = new Interner();
  const tripTable = await readTrips(input, { ...indices, headsigns });
  const { templates, templateIndices } = tripTable;
  const shapes = await readShapes(input, tripTable.shapeIds);
  const frequencies = await readFrequencies(input, templateIndices);
  const { getStopTimes, stopTimeCount } = await readStopTimes(input, {
    stopIndices: indices.stopIndices,
    templateIndices,
    headsigns,
  });
  const tables = buildTrips({
    templates,
    getStopTimes,
    frequencies,
    routes,
    stops,
    shapes,
    report,
  });
  report.assertFewSkips('trips.txt', tripTable.tripRowCount);
  return { ...tables, shapes, headsigns: headsigns.values, stopTimeCount };
}

function indexCallsByStop(feed) {
  const { stops, calls, stopLists, routes } = feed;
  const modeMasks = new Uint8Array(stops.count);
  calls.stopIndices.forEach((stopIndex, callIndex) => {
    const { mode } = routes[stopLists.routeIndices[calls.stopListIndices[callIndex]]];
    const modeBit = getModeMask([mode]);
    modeMasks[stopIndex] |= modeBit;
    modeMasks[getStationIndex(feed, stopIndex)] |= modeBit;
  });
  const { starts, items } = createGroupIndex(calls.stopIndices, stops.count);
  return { modeMasks, callStarts: starts, callIndices: items };
}

async function readSource(source) {
  const report = new ImportReport();
  const input = { source, report };
  const { agencies, timeZone } = await readAgencies(input);
  const { routes, routeIndices } = await readRoutes(input, agencies);
  const { stops, stopIndices } = await readStops(input);
  const { serviceIndices, ...calendar } = await readServices(input);
  const indices = { routeIndices, stopIndices, serviceIndices };
  const { stopTimeCount, ...tripTables } = await readTripTables(input, {
    routes,
    stops,
    ...indices,
  });

  const feed = { timeZone, ...calendar, agencies, routes, stops, ...tripTables };
  const { transfers, seatRules } = await readTransfers(input, {
    findStop: (id) => stopIndices.get(id),
    findRoute: (id) => routeIndices.get(id),
    findTrip: (id) => findStringIndex(feed.trips.ids, id),
  });
  return {
    ...feed,
    stops: { ...stops, ...indexCallsByStop(feed) },
    stopGroups: groupStops(stops),
    transfers,
    continuations: buildContinuations(feed, seatRules, report),
    report: { stopTimeCount, skippedRows: report.skippedRows, repairs: report.repairs },
  };
}

/** Streams a GTFS zip into a columnar feed. Throws a FeedError if the feed is unusable. */
export async function readGtfsFeed(zipPath, { onProgress } = {}) {
  const source = await openZipSource(zipPath, onProgress);
  try {
    return await readSource(source);
  } finally {
    source.close();
  }
}

/** Reads a feed from tables in memory: `{ 'stops.txt': text or bytes, … }`. */
export function readGtfsTables(tables) {
  return readSource({
    hasTable: (file) => tables[file] !== undefined,
    readBytes: (file) => [Buffer.from(tables[file])],
  });
}
