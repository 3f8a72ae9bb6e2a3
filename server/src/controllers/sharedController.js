import { sharedStationQuerySchema } from '@perron/rules/sharedTransport';
import { listSharedStations } from '../services/shared/sharedStations.js';

export function getSharedStations(req, res) {
  const { lat, lon, ...options } = sharedStationQuerySchema.parse(req.query);
  res.json({ stations: listSharedStations(req.context, { lat, lon }, options) });
}
