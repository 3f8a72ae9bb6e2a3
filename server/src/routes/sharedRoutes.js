import { Router } from 'express';
import * as shared from '../controllers/sharedController.js';

export const sharedRoutes = Router();

sharedRoutes.get('/api/shared-stations', shared.getSharedStations);
sharedRoutes.get('/api/journeys/:id/bike-offer', shared.getBikeOffer);
