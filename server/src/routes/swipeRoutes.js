import { Router } from 'express';
import {
  getArea,
  getQuote,
  getStatus,
  getStops,
  getTrip,
  getTrips,
  postDispute,
  postPayment,
  postTrip,
  postTripEnd,
} from '../controllers/swipeController.js';
import { requireUser } from '../middlewares/requireUser.js';

export const swipeRoutes = Router();

swipeRoutes.get('/api/swipe/area', getArea);
swipeRoutes.get('/api/swipe/stops', getStops);
swipeRoutes.get('/api/swipe/status', requireUser, getStatus);

swipeRoutes.get('/api/swipe/trips', requireUser, getTrips);
swipeRoutes.post('/api/swipe/trips', requireUser, postTrip);
swipeRoutes.get('/api/swipe/trips/:id', requireUser, getTrip);
swipeRoutes.get('/api/swipe/trips/:id/quote', requireUser, getQuote);
swipeRoutes.post('/api/swipe/trips/:id/end', requireUser, postTripEnd);
swipeRoutes.post('/api/swipe/trips/:id/dispute', requireUser, postDispute);
swipeRoutes.post('/api/swipe/trips/:id/payment', requireUser, postPayment);
