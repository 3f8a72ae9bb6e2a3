import { Router } from 'express';
import { getSharedStations } from '../controllers/sharedController.js';

export const sharedRoutes = Router();

sharedRoutes.get('/api/shared-stations', getSharedStations);
