import { Router } from 'express';
import { getBikeOffer, getSharedStations } from '../controllers/sharedController.js';

export const sharedRoutes = Router();

sharedRoutes.get('/api/shared-stations', getSharedStations);
sharedRoutes.get('/api/journeys/:id/bike-offer', getBikeOffer);
