import { createStringTable } from '../snapshot/stringTable.js';
import { createColumn, createGroupIndex } from './columns.js';
import { NONE } from './constants.js';
import { StopListBuilder } from './StopListBuilder.js';
import {
  findTripProblem,
  hasBlankTime,
  interpolateBlankTimes,
  TimeOffsetPool,
  unwrapMidnight,
} from './tripTimes.js';

function createTripColumns(records) {
  const templates = records.map((record) => record.template);
  return {
    count: records.length,
    ids: createStringTable(templates.map((template) => template.id)),
    serviceIndices: createColumn(Uint32Array, templates, 'serviceIndex'),
    headsignIndices: createColumn(Int32Array, templates, 'headsignIndex'),
    wheelchair: createColumn(Uint8Array, templates, 'wheelchair'),
    blockIndices: createColumn(Int32Array, records, 'blockIndex'),
    stopListIndices: createColumn(Uint32Array, records, 'stopListIndex'),
    startTimes: createColumn(Int32Array, records, 'startTime'),
    arrivalStarts: createColumn(Uint32Array, records, 'arrivalStart'),
    departureStarts: createColumn(Uint32Array, records, 'departureStart'),
  };
}

function compareTrips(first, second) {
  return first.stopListIndex - second.stopListIndex || first.startTime - second.startTime;
}

/** Combines templates, stop times and frequencies into the feed's deduplicated trip tables. */
export function buildTrips({
  templates,
  getStopTimes,
  frequencies,
  routes,
  stops,
  shapes,
  report,
}) {
  const stopListBuilder = new StopListBuilder({ routes, stops, shapes, report });
  const pool = new TimeOffsetPool();
  const records = [];

  templates.forEach((template, templateIndex) => {
    const stopTimes = getStopTimes(templateIndex);
    if (unwrapMidnight(stopTimes)) {
      report.countRepair('trips.txt', template.line, 'times restart at midnight, 24 hours added');
    }
    const problem = findTripProblem(stopTimes);
    if (problem) return report.countSkip('trips.txt', template.line, problem);

    const stopListIndex = stopListBuilder.getIndex(template, stopTimes);
    if (stopTimes.some(hasBlankTime)) {
      interpolateBlankTimes(stopTimes, stopListBuilder.getMeters(stopListIndex));
    }
    const firstTime = stopTimes[0].departure;
    const arrivalStart = pool.getStart(stopTimes.map(({ arrival }) => arrival - firstTime));
    const departureStart = pool.getStart(stopTimes.map(({ departure }) => departure - firstTime));
    // The runs of a frequency-based trip use different vehicles, so they form no block.
    const blockIndex = frequencies.has(templateIndex) ? NONE : template.blockIndex;
    for (const startTime of frequencies.get(templateIndex) ?? [firstTime]) {
      records.push({
        template,
        stopListIndex,
        blockIndex,
        startTime,
        arrivalStart,
        departureStart,
      });
    }
  });

  const trips = createTripColumns(records.sort(compareTrips));
  const { stopLists, calls } = stopListBuilder.createColumns();
  stopLists.tripStarts = createGroupIndex(trips.stopListIndices, stopLists.count).starts;
  return { trips, stopLists, calls, timeOffsets: new Int32Array(pool.offsets) };
}
