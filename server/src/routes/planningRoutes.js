import { Router } from 'express';
import * as planning from '../controllers/planningController.js';

export const planningRoutes = Router();

planningRoutes.post('/api/journeys/search', planning.postSearch);
planningRoutes.get('/api/journeys/:id', planning.getLiveJourney);
planningRoutes.get('/api/stops/nearby', planning.getNearbyStops);
planningRoutes.get('/api/stops/:id/departures', planning.getDepartures);
planningRoutes.get('/api/fares', planning.getFares);
