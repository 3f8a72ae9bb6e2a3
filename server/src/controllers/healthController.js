import { sql } from 'drizzle-orm';
import { ApiError } from '../ApiError.js';

export async function getHealth({ context }, res) {
  await context.database.execute(sql`select 1`);
  if (!context.planning.isReady()) {
    throw new ApiError('service_unavailable', { reason: 'no_timetable' });
  }
  res.set('Cache-Control', 'no-store').json({ status: 'ok' });
}
