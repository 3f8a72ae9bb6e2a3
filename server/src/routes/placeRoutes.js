import { Router } from 'express';
import * as places from '../controllers/placeController.js';

export const placeRoutes = Router();

placeRoutes.get('/api/places', places.getPlaces);
placeRoutes.get('/api/places/nearest', places.getNearestPlace);
placeRoutes.get('/api/walks', places.getWalk);
