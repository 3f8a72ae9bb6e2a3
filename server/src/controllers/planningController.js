import { journeyQuerySchema, nearbyStopsQuerySchema } from '@perron/rules/journeyQuery';
import { getFareTable } from '../services/planning/fareTables.js';
import { getJourney, searchJourneys } from '../services/planning/journeys.js';
import { findNearbyStops, getStopDepartures } from '../services/planning/stops.js';

export async function postSearch(req, res) {
  res.json(await searchJourneys(req.context, journeyQuerySchema.parse(req.body)));
}

export async function getLiveJourney(req, res) {
  res.json({ journey: await getJourney(req.context, req.params.id) });
}

export async function getNearbyStops(req, res) {
  res.json({ stops: await findNearbyStops(req.context, nearbyStopsQuerySchema.parse(req.query)) });
}

export function getDepartures(req, res) {
  res.json(getStopDepartures(req.context, req.params.id));
}

export async function getFares(req, res) {
  const { classMultipliers, swipeMaximumCents } = await getFareTable(req.context);
  res.json({ classMultipliers, swipeMaximumCents });
}
