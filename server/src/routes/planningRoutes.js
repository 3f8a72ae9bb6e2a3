import { Router } from 'express';
import {
  listDepartures,
  listJourneys,
  listNearbyStops,
  showFares,
  showJourney,
} from '../controllers/planningController.js';

export const planningRoutes = Router();

planningRoutes.post('/api/journeys/search', listJourneys);
planningRoutes.get('/api/journeys/:id', showJourney);
planningRoutes.get('/api/stops/nearby', listNearbyStops);
planningRoutes.get('/api/stops/:id/departures', listDepartures);
planningRoutes.get('/api/fares', showFares);
