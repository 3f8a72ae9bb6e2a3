import { Router } from 'express';

export const swipeRoutes = Router();
