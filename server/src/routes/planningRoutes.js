import { Router } from 'express';

export const planningRoutes = Router();
