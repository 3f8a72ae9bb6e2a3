import { sql } from 'drizzle-orm';
import { ApiError } from '../ApiError.js';

/** Throws unless the database answers and a timetable is loaded. */
export async function assertHealthy({ database, planning }) {
  await database.execute(sql`select 1`);
  if (!planning.isReady()) throw new ApiError('service_unavailable', { reason: 'no_timetable' });
}
