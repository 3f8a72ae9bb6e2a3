import { createDutchInstant, getDutchClockTime } from '@perron/rules/dutchTime';
import { journeyQuerySchema } from '@perron/rules/journeyQuery';
import { getRides } from '@perron/rules/journeys';
import { findStopIndex, getStopPlace } from '../../gtfs/feedAccess.js';
import { readGtfsTables } from '../../gtfs/readGtfsFeed.js';
import { EXAMPLE_TABLES } from '../../gtfs/testing/exampleFeed.js';
import { decodeFeedMessage, FeedMessage } from '../../realtime/feedMessage.js';
import { buildLiveState } from '../../realtime/liveState.js';
import { decodeSnapshot, encodeSnapshot } from '../../snapshot/codec.js';
import { createWalkRouter } from '../../streets/walkRouter.js';
import { buildTimetable } from '../../timetable/buildTimetable.js';
import { formatInstant, getEpochSeconds } from '../instants.js';
import { planJourneys } from '../planJourneys.js';

const FRIDAY = '2027-01-08';

export function toEpochSeconds(clockTime, date = FRIDAY) {
  return getEpochSeconds(createDutchInstant(date, clockTime));
}

export const NOW = toEpochSeconds('08:00');

export function createNetwork(feed, accessibilityTable) {
  const timetable = decodeSnapshot(encodeSnapshot(buildTimetable(feed, { accessibilityTable })));
  return { timetable, fareTable: null, liveState: null, walkRouter: createWalkRouter() };
}

export async function loadExampleNetwork(tables = EXAMPLE_TABLES, accessibilityTable) {
  return createNetwork(await readGtfsTables(tables), accessibilityTable);
}

export function encodeEntities(entity, timestamp = NOW) {
  return FeedMessage.encode({ header: { gtfsRealtimeVersion: '2.0', timestamp }, entity }).finish();
}

export function applyMessage(network, bytes, receivedAt = NOW) {
  const messages = [{ message: decodeFeedMessage(bytes), receivedAt }];
  const liveState = decodeSnapshot(encodeSnapshot(buildLiveState(network.timetable, messages)));
  return { ...network, liveState };
}

export function applyEntities(network, ...entities) {
  return applyMessage(network, encodeEntities(entities));
}

export function createTripUpdate(tripId, ...stopTimeUpdate) {
  return { tripUpdate: { trip: { tripId }, stopTimeUpdate } };
}

/** `from` and `to` are stop ids or Places, and `time` is in epoch seconds. */
export function searchJourneys(network, from, to, { time = NOW, ...options } = {}) {
  const { feed } = network.timetable;
  const toPlace = (end) =>
    typeof end === 'string' ? getStopPlace(feed, findStopIndex(feed, end)) : end;
  const body = { from: toPlace(from), to: toPlace(to), time: formatInstant(time), ...options };
  return planJourneys(network, journeyQuerySchema.parse(body), NOW);
}

export function findFirstJourney(network, from, to, options) {
  const { journeys } = searchJourneys(network, from, to, options);
  return journeys.sort((first, second) => first.arriveAt.localeCompare(second.arriveAt))[0];
}

/** Returns the rides as text: `IC 08:10-08:30, Sprinter 08:38-08:53`. */
export function describeRides(journey) {
  const describeRide = ({ line, departAt, arriveAt }) =>
    `${line} ${getDutchClockTime(departAt)}-${getDutchClockTime(arriveAt)}`;
  return getRides(journey).map(describeRide).join(', ');
}

export function listNoticeTypes(journey) {
  return journey.legs.flatMap((leg) => leg.notices.map((notice) => notice.type));
}
