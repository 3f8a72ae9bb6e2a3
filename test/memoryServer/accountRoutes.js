import { randomInt, randomUUID } from 'node:crypto';
import { Router } from 'express';
import {
  codeRequestSchema,
  createCompanionSchema,
  createProfileSchema,
  tokenRequestSchema,
} from '@perron/rules/accounts';
import { getFareClass } from '@perron/rules/fareClasses';
import { ApiError } from '@perron/server/ApiError';
import { findById, getBearerToken, requireUser } from './lookups.js';

function createUser(context, { email, displayName = null, language = 'en' }) {
  const profile = {
    id: randomUUID(),
    authUid: email,
    email,
    displayName,
    birthDate: null,
    language,
    paymentCustomerId: null,
    createdAt: context.clock.now(),
  };
  return {
    profile,
    companions: [],
    orders: [],
    savedMethods: [],
    swipeTrips: [],
    requestsByKey: new Map(),
  };
}

export function createSession(context, fields) {
  const user = context.usersByEmail.get(fields.email) ?? createUser(context, fields);
  const token = randomUUID();
  context.usersByEmail.set(fields.email, user);
  context.usersByToken.set(token, user);
  return { token, user: user.profile };
}

function parseCompanion({ context, body }) {
  const now = context.clock.now();
  const fields = createCompanionSchema(now).parse(body);
  return { ...fields, fareClass: getFareClass(fields.birthDate, now) };
}

export const accountRoutes = Router();

accountRoutes.post('/api/auth/codes', ({ context, body }, res) => {
  context.codesByEmail.set(
    codeRequestSchema.parse(body).email,
    String(randomInt(100_000, 1_000_000)),
  );
  res.sendStatus(204);
});

accountRoutes.post('/api/auth/tokens', ({ context, body }, res) => {
  const { email, code, language } = tokenRequestSchema.parse(body);
  if (!context.codesByEmail.has(email)) throw new ApiError('code_expired');
  if (context.codesByEmail.get(email) !== code) throw new ApiError('code_incorrect');
  context.codesByEmail.delete(email);
  res.json(createSession(context, { email, language }));
});

accountRoutes.delete('/api/auth/tokens/current', requireUser, (req, res) => {
  req.context.usersByToken.delete(getBearerToken(req));
  res.sendStatus(204);
});

accountRoutes.get('/api/me', requireUser, ({ user }, res) => res.json({ user: user.profile }));

accountRoutes.patch('/api/me', requireUser, ({ context, user, body }, res) => {
  Object.assign(user.profile, createProfileSchema(context.clock.now()).parse(body));
  res.json({ user: user.profile });
});

accountRoutes.get('/api/companions', requireUser, ({ user }, res) => {
  res.json({ companions: user.companions });
});

accountRoutes.post('/api/companions', requireUser, (req, res) => {
  const companion = { id: randomUUID(), userId: req.user.profile.id, ...parseCompanion(req) };
  req.user.companions.push(companion);
  res.status(201).json({ companion });
});

accountRoutes.put('/api/companions/:id', requireUser, (req, res) => {
  const companion = findById(req.user.companions, req.params.id);
  res.json({ companion: Object.assign(companion, parseCompanion(req)) });
});

accountRoutes.delete('/api/companions/:id', requireUser, ({ user, params }, res) => {
  const companion = findById(user.companions, params.id);
  user.companions = user.companions.filter((candidate) => candidate !== companion);
  res.sendStatus(204);
});
