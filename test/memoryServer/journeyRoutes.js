import { Router } from 'express';
import { journeyQuerySchema } from '@perron/rules/journeyQuery';
import { sortJourneys } from '@perron/rules/journeys';
import { AMSTERDAM, FARES, JOURNEYS, SHARED_STATIONS, UTRECHT } from './fixedData.js';
import { findById } from './lookups.js';

export const journeyRoutes = Router();

journeyRoutes.get('/api/places', ({ query }, res) => {
  const places = [AMSTERDAM, UTRECHT]
    .filter(({ label }) => label.toLowerCase().includes(query.q.toLowerCase()))
    .map((place) => ({
      ...place,
      id: place.stopId,
      kind: 'station',
      town: null,
      modes: ['train'],
    }));
  res.json({ places });
});

journeyRoutes.post('/api/journeys/search', ({ body }, res) => {
  const { preference, wheelchair } = journeyQuerySchema.parse(body);
  const journeys = JOURNEYS.filter((journey) => journey.accessible || !wheelchair);
  res.json({
    journeys: sortJourneys(journeys, preference),
    earlier: null,
    later: null,
    emptyReason: null,
  });
});

journeyRoutes.get('/api/journeys/:id', ({ params }, res) => {
  res.json({ journey: findById(JOURNEYS, params.id, 'journey_invalid') });
});

journeyRoutes.get('/api/fares', (_req, res) => res.json(FARES));
journeyRoutes.get('/api/shared-stations', (_req, res) => res.json({ stations: SHARED_STATIONS }));
