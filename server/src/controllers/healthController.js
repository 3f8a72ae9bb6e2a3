import { assertHealthy } from '../services/health.js';

export async function getHealth({ context }, res) {
  await assertHealthy(context);
  res.set('Cache-Control', 'no-store').json({ status: 'ok' });
}
