import { subHours } from 'date-fns/subHours';
import { and, eq, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { getDutchDate } from '@perron/rules/dutchTime';
import { timetableRefreshes } from '../../models/timetableRefreshes.js';
import { findCurrentSnapshot } from '../snapshots.js';
import { importTimetable, TIMETABLE_KIND } from './timetableImport.js';

const REFRESH_HOUR = 4;
const RETRY_AFTER_HOURS = 1;

/**
 * Succeeds for one server only: once per `date`, and again each hour until a refresh finishes. A
 * finished refresh is repeated if this release cannot read the timetable that it stored.
 */
async function claimRefresh(database, date, now) {
  const hasTimetable = (await findCurrentSnapshot({ database }, TIMETABLE_KIND)) !== null;
  const isRetryDue = and(
    isNull(timetableRefreshes.finishedAt),
    lte(timetableRefreshes.startedAt, subHours(now, RETRY_AFTER_HOURS)),
  );
  const claimedRows = await database
    .insert(timetableRefreshes)
    .values({ date, startedAt: now })
    .onConflictDoUpdate({
      target: timetableRefreshes.date,
      set: { startedAt: now, finishedAt: null },
      setWhere: hasTimetable
        ? isRetryDue
        : or(isRetryDue, isNotNull(timetableRefreshes.finishedAt)),
    })
    .returning();
  return claimedRows.length > 0;
}

/** Imports from TIMETABLE_SOURCE if no server has done so since the last 04:00, Dutch time. */
export async function runNightlyRefresh(context) {
  const { database, clock, feedSources, logger } = context;
  if (!feedSources.timetable) return;
  const date = getDutchDate(subHours(clock.now(), REFRESH_HOUR));
  if (!(await claimRefresh(database, date, clock.now()))) return;

  const summary = await importTimetable(context, feedSources.timetable);
  await database
    .update(timetableRefreshes)
    .set({ finishedAt: clock.now() })
    .where(eq(timetableRefreshes.date, date));
  logger.info({ summary }, summary ? 'Timetable imported' : 'Timetable unchanged');
}
