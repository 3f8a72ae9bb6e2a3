import { Router } from 'express';

export const placeRoutes = Router();
