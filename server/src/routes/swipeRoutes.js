import { Router } from 'express';
import * as swipe from '../controllers/swipeController.js';
import { requireUser } from '../middlewares/requireUser.js';

export const swipeRoutes = Router();

swipeRoutes.get('/api/swipe/area', swipe.getArea);
swipeRoutes.get('/api/swipe/stops', swipe.getStops);
swipeRoutes.get('/api/swipe/status', requireUser, swipe.getStatus);

swipeRoutes.get('/api/swipe/trips', requireUser, swipe.getTrips);
swipeRoutes.post('/api/swipe/trips', requireUser, swipe.postTrip);
swipeRoutes.get('/api/swipe/trips/:id', requireUser, swipe.getTrip);
swipeRoutes.get('/api/swipe/trips/:id/quote', requireUser, swipe.getQuote);
swipeRoutes.post('/api/swipe/trips/:id/end', requireUser, swipe.postTripEnd);
swipeRoutes.post('/api/swipe/trips/:id/dispute', requireUser, swipe.postDispute);
swipeRoutes.post('/api/swipe/trips/:id/payment', requireUser, swipe.postPayment);
