import { Router } from 'express';
import {
  deleteProfile,
  deleteToken,
  getProfile,
  patchProfile,
  postCode,
  postToken,
} from '../controllers/accountController.js';
import {
  deleteCompanion,
  getCompanions,
  postCompanion,
  putCompanion,
} from '../controllers/companionController.js';
import { requireUser } from '../middlewares/requireUser.js';

export const accountRoutes = Router();

accountRoutes.post('/api/auth/codes', postCode);
accountRoutes.post('/api/auth/tokens', postToken);
accountRoutes.delete('/api/auth/tokens/current', requireUser, deleteToken);

accountRoutes.get('/api/me', requireUser, getProfile);
accountRoutes.patch('/api/me', requireUser, patchProfile);
accountRoutes.delete('/api/me', requireUser, deleteProfile);

accountRoutes.get('/api/companions', requireUser, getCompanions);
accountRoutes.post('/api/companions', requireUser, postCompanion);
accountRoutes.put('/api/companions/:id', requireUser, putCompanion);
accountRoutes.delete('/api/companions/:id', requireUser, deleteCompanion);
