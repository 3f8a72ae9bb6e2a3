import { Router } from 'express';
import * as accounts from '../controllers/accountController.js';
import * as companions from '../controllers/companionController.js';
import { requireUser } from '../middlewares/requireUser.js';

export const accountRoutes = Router();

accountRoutes.post('/api/auth/codes', accounts.postCode);
accountRoutes.post('/api/auth/tokens', accounts.postToken);
accountRoutes.delete('/api/auth/tokens/current', requireUser, accounts.deleteToken);

accountRoutes.get('/api/me', requireUser, accounts.getProfile);
accountRoutes.patch('/api/me', requireUser, accounts.patchProfile);
accountRoutes.delete('/api/me', requireUser, accounts.deleteProfile);

accountRoutes.get('/api/companions', requireUser, companions.getCompanions);
accountRoutes.post('/api/companions', requireUser, companions.postCompanion);
accountRoutes.put('/api/companions/:id', requireUser, companions.putCompanion);
accountRoutes.delete('/api/companions/:id', requireUser, companions.deleteCompanion);
