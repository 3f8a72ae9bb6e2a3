import { Router } from 'express';

export const sharedRoutes = Router();
