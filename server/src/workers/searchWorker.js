import { planJourneys } from '@perron/planner/journeys/planJourneys';
import { prepareSearch } from '@perron/planner/routing/search';
import { decodeSnapshot } from '@perron/planner/snapshot/codec';
import { listNearbyStops } from '@perron/planner/stops/nearbyStops';
import { createWalkRouter } from '@perron/planner/streets/walkRouter';
import { cacheByVersion } from './cacheByVersion.js';

// Every task carries handles to the current shared memory, so a swap needs no restart.
const getTimetable = cacheByVersion(({ bytes }) => decodeSnapshot(bytes));
const getLiveState = cacheByVersion(({ bytes }) => decodeSnapshot(bytes));
const getWalkRouter = cacheByVersion(({ graph }) => createWalkRouter(graph));
const getFareTable = cacheByVersion(({ content }) => content);

function openNetwork({ timetable, live, streets, fares }) {
  return {
    timetable: getTimetable(timetable),
    liveState: live && getLiveState(live),
    walkRouter: getWalkRouter(streets),
    fareTable: fares && getFareTable(fares),
  };
}

export function runSearch({ data, query, now }) {
  return planJourneys(openNetwork(data), query, now);
}

export function findNearbyStops({ data, query, now }) {
  return listNearbyStops(openNetwork(data), query, now);
}

export function prepareNetwork({ data, now }) {
  const { timetable, liveState } = openNetwork(data);
  prepareSearch({ timetable, liveOverlay: liveState?.overlay ?? null }, now);
}
