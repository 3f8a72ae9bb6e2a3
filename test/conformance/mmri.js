// Runs the MMRI journey planner test set: node test/conformance/mmri.js DIRECTORY
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { WHEELCHAIR } from '@perron/planner/gtfs/constants';
import { findStopIndex, getStopPlace } from '@perron/planner/gtfs/feedAccess';
import { readGtfsTables } from '@perron/planner/gtfs/readGtfsFeed';
import { planJourneys } from '@perron/planner/journeys/planJourneys';
import { decodeFeedMessage } from '@perron/planner/realtime/feedMessage';
import { buildLiveState } from '@perron/planner/realtime/liveState';
import { createWalkRouter } from '@perron/planner/streets/walkRouter';
import { buildTimetable } from '@perron/planner/timetable/buildTimetable';
import { createDutchInstant, getDutchClockTime, getDutchDate } from '@perron/rules/dutchTime';
import { getRides } from '@perron/rules/journeys';

const OPTIONS_NOT_OFFERED = {
  startTransitTripId: 'starting on board a vehicle',
  bannedRoute: 'excluding a line',
  bannedStop: 'excluding a stop',
};

// The toy networks have stops 111 m apart, and assume that nobody walks between them.
const walkRouter = {
  ...createWalkRouter(),
  getWalkDistances: (_from, points) => points.map(() => Infinity),
};

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function loadNetwork(feedDirectory) {
  const files = {};
  for (const name of await readdir(feedDirectory)) {
    files[name] = await readFile(path.join(feedDirectory, name));
  }
  const feed = await readGtfsTables(files);
  feed.stops.wheelchair.fill(WHEELCHAIR.yes);
  const messageNames = Object.keys(files).filter((name) => name.endsWith('.pb'));
  const messages = messageNames.map((name) => decodeFeedMessage(files[name]));
  return { timetable: buildTimetable(feed, { walkRouter }), messages };
}

function planRequest({ timetable, messages }, request) {
  const { feed } = timetable;
  const time = createDutchInstant(request.time.slice(0, 10), request.time.slice(11, 16));
  const now = time.getTime() / 1000;
  const getPlace = (stopId) => ({ ...getStopPlace(feed, findStopIndex(feed, stopId)), stopId });
  const query = {
    from: getPlace(request.from),
    to: getPlace(request.to),
    time: time.toISOString(),
    timeMode: request.timeType === 'A' ? 'arrive' : 'depart',
    preference: 'fastest',
    wheelchair: request.wheelchairAccessible ?? false,
    minChangeMinutes: 0,
    modes: request.preferredTravelType && [request.preferredTravelType],
  };
  const received = messages.map((message) => ({ message, receivedAt: now }));
  const liveState = buildLiveState(timetable, received);
  return planJourneys({ timetable, fareTable: null, liveState, walkRouter }, query, now).journeys;
}

/** Selects the earliest arrival, or for arrive-by the latest departure. */
function selectJourney(journeys, { timeType, preferLeastTransfers }) {
  const getTime = ({ departAt, arriveAt }) =>
    timeType === 'A' ? -Date.parse(departAt) : Date.parse(arriveAt);
  const getTransfers = (journey) => (preferLeastTransfers ? journey.transfers : 0);
  return journeys.toSorted(
    (first, second) =>
      getTransfers(first) - getTransfers(second) || getTime(first) - getTime(second),
  )[0];
}

function describeRide(ride) {
  const formatTime = (instant) => `${getDutchDate(instant)}T${getDutchClockTime(instant)}:00`;
  const alert = ride.notices.find(({ type }) => type === 'alert');
  return {
    departureTime: formatTime(ride.departAt),
    arrivalTime: formatTime(ride.arriveAt),
    departureStopId: ride.fromStop.stopId,
    arrivalStopId: ride.toStop.stopId,
    alert: alert && Object.values(alert.header)[0],
  };
}

/** A journey names a platform by its station. `*` in `expectedLeg` matches anything. */
function matchesLeg(feed, actualLeg, expectedLeg) {
  const getStationId = (stopId) => getStopPlace(feed, findStopIndex(feed, stopId)).stopId;
  return Object.entries(expectedLeg).every(
    ([field, value]) =>
      value === '*' ||
      actualLeg[field] === (field.endsWith('StopId') ? getStationId(value) : value),
  );
}

function runCase(networks, request, expectedLegs) {
  const option = Object.keys(OPTIONS_NOT_OFFERED).find((name) => name in request);
  if (option) return { status: 'not offered', detail: OPTIONS_NOT_OFFERED[option] };

  const network = networks.find(({ timetable }) => findStopIndex(timetable.feed, request.to) >= 0);
  const journey = selectJourney(planRequest(network, request), request);
  const legs = journey ? getRides(journey).map(describeRide) : [];
  const isMatch =
    legs.length === expectedLegs.length &&
    legs.every((leg, index) => matchesLeg(network.timetable.feed, leg, expectedLegs[index]));
  if (isMatch) return { status: 'passed', detail: '' };
  const detail = `expected ${JSON.stringify(expectedLegs)}, got ${JSON.stringify(legs)}`;
  return { status: 'failed', detail };
}

const directory = process.argv[2];
if (!directory) {
  console.error('Usage: node test/conformance/mmri.js DIRECTORY');
  process.exit(2);
}

const requests = await readJson(path.join(directory, 'requests.json'));
const responses = await readJson(path.join(directory, 'expected-responses.json'));
const entries = await readdir(directory, { withFileTypes: true });
const networks = await Promise.all(
  entries
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => loadNetwork(path.join(directory, name))),
);

const counts = { passed: 0, failed: 0, 'not offered': 0 };
for (const request of requests) {
  const { legs } = responses.find(({ id }) => id === request.id);
  const { status, detail } = runCase(networks, request, legs);
  counts[status] += 1;
  console.log(`${request.id}: ${status}${detail && ` (${detail})`}`);
}
console.log(
  `${counts.passed} passed, ${counts.failed} failed, ${counts['not offered']} not offered`,
);
process.exitCode = counts.failed > 0 ? 1 : 0;
