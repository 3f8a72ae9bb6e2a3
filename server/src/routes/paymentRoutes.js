import { Router } from 'express';

export const paymentRoutes = Router();
