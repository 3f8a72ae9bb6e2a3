import {
  swipeDisputeSchema,
  swipeHistoryQuerySchema,
  swipeInSchema,
  swipeOutSchema,
  swipePositionQuerySchema,
  swipeStopSearchSchema,
} from '@perron/rules/swipe';
import { locateInSwipeArea, searchAreaStops } from '../services/swipe/area.js';
import { payTripDebt } from '../services/swipe/charges.js';
import { disputeTrip } from '../services/swipe/disputes.js';
import { quoteFare } from '../services/swipe/fares.js';
import { getSwipeStatus, swipeIn } from '../services/swipe/swipeIn.js';
import { swipeOut } from '../services/swipe/swipeOut.js';
import { getOwnTripRecord, listTripRecords } from '../services/swipe/trips.js';
import { parseId } from './parseId.js';
import { serializeSwipeTrip } from './serializers/swipeTrips.js';

function serializeLocation({ area, nearest }) {
  return {
    inside: true,
    areaName: area.name,
    operatorName: area.operator.name,
    maximumFareCents: area.fareTable.swipeMaximumCents,
    nearest,
  };
}

export async function getArea({ context, query }, res) {
  const location = await locateInSwipeArea(context, swipePositionQuerySchema.parse(query));
  res.json(location ? serializeLocation(location) : { inside: false });
}

export async function getStops({ context, query }, res) {
  res.json({ stops: await searchAreaStops(context, swipeStopSearchSchema.parse(query).q) });
}

export async function getStatus({ context, user }, res) {
  const { runningTrip, unpaidRecord } = await getSwipeStatus(context, user.id);
  res.json({
    runningTrip: runningTrip && serializeSwipeTrip(context, { trip: runningTrip }),
    unpaidTrip: unpaidRecord && serializeSwipeTrip(context, unpaidRecord),
  });
}

export async function getTrips({ context, user, query }, res) {
  const { cursor } = swipeHistoryQuerySchema.parse(query);
  const { records, nextCursor } = await listTripRecords(context, user.id, cursor);
  res.json({ trips: records.map((record) => serializeSwipeTrip(context, record)), nextCursor });
}

export async function postTrip({ context, user, body }, res) {
  const trip = await swipeIn(context, user.id, swipeInSchema.parse(body));
  res.status(201).json({ trip: serializeSwipeTrip(context, { trip }) });
}

export async function getTrip({ context, user, params }, res) {
  const record = await getOwnTripRecord(context, user.id, parseId(params.id));
  res.json({ trip: serializeSwipeTrip(context, record) });
}

export async function getQuote({ context, user, params, query }, res) {
  const position = swipePositionQuerySchema.parse(query);
  res.json({ quote: await quoteFare(context, user.id, parseId(params.id), position) });
}

export async function postTripEnd({ context, user, params, body }, res) {
  const record = await swipeOut(context, user.id, parseId(params.id), swipeOutSchema.parse(body));
  res.json({ trip: serializeSwipeTrip(context, record) });
}

export async function postDispute({ context, user, params, body }, res) {
  const { stopId } = swipeDisputeSchema.parse(body);
  const record = await disputeTrip(context, user.id, parseId(params.id), stopId);
  res.json({ trip: serializeSwipeTrip(context, record) });
}

export async function postPayment({ context, user, params }, res) {
  const record = await payTripDebt(context, user.id, parseId(params.id));
  res.json({ trip: serializeSwipeTrip(context, record) });
}
