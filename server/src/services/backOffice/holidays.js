import { eq } from 'drizzle-orm';
import { supportHolidays } from '../../models/supportHolidays.js';
import { recordAction } from './auditLog.js';

export async function addHoliday(context, agent, date) {
  await context.database.transaction(async (transaction) => {
    await transaction.insert(supportHolidays).values({ date }).onConflictDoNothing();
    await recordAction(context, transaction, agent, { action: 'holiday_added', note: date });
  });
}

export async function removeHoliday(context, agent, date) {
  await context.database.transaction(async (transaction) => {
    await transaction.delete(supportHolidays).where(eq(supportHolidays.date, date));
    await recordAction(context, transaction, agent, { action: 'holiday_removed', note: date });
  });
}
