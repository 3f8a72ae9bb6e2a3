import { Router } from 'express';
import { getNearestPlace, getPlaces, getWalk } from '../controllers/placeController.js';

export const placeRoutes = Router();

placeRoutes.get('/api/places', getPlaces);
placeRoutes.get('/api/places/nearest', getNearestPlace);
placeRoutes.get('/api/walks', getWalk);
