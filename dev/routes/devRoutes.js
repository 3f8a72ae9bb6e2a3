import express, { Router } from 'express';
import { z } from 'zod';
import { attachContext } from '@perron/server/middlewares/attachContext';
import { handleErrors } from '@perron/server/middlewares/handleErrors';
import { requireLoopback } from './requireLoopback.js';

const MAX_JUMP_MINUTES = 10 * 366 * 24 * 60;

const clockChangeSchema = z.union([
  z.object({ now: z.iso.datetime({ offset: true }) }),
  z.object({ advanceMinutes: z.number().min(-MAX_JUMP_MINUTES).max(MAX_JUMP_MINUTES) }),
  z.object({ reset: z.literal(true) }),
]);

export function createDevRoutes({ context, areas, changeClock }) {
  const router = Router();
  router.use(attachContext(context));
  router.use('/dev', requireLoopback, express.json());

  router.get('/dev/mail', (_req, res) => res.json({ messages: context.mailer.messages }));
  router.get('/dev/logins', (_req, res) => {
    res.json({
      logins: areas.flatMap((area) => area.logins ?? []),
      cards: areas.flatMap((area) => area.cards ?? []),
    });
  });
  router.get('/dev/clock', (_req, res) => res.json({ now: context.clock.now() }));
  router.post('/dev/clock', async (req, res) => {
    await changeClock(clockChangeSchema.parse(req.body));
    res.json({ now: context.clock.now() });
  });

  for (const area of areas) if (area.router) router.use(area.router);
  router.use(handleErrors);
  return router;
}
