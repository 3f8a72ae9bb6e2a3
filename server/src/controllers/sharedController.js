import { sharedStationQuerySchema } from '@perron/rules/sharedTransport';
import { getJourney } from '../services/planning/journeys.js';
import { findBikeOffer } from '../services/shared/bikeOffers.js';
import { listSharedStations } from '../services/shared/sharedStations.js';

export function getSharedStations(req, res) {
  const { lat, lon, ...options } = sharedStationQuerySchema.parse(req.query);
  res.json({ stations: listSharedStations(req.context, { lat, lon }, options) });
}

export async function getBikeOffer(req, res) {
  const journey = await getJourney(req.context, req.params.id);
  res.json({ offer: findBikeOffer(req.context, journey) });
}
