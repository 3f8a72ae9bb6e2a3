import { addSeconds } from 'date-fns/addSeconds';
import { getTableName, inArray, lte } from 'drizzle-orm';

const BATCH_SIZE = 8;

function claimDueRows({ database, clock }, { table, dueColumn, leaseSeconds }, dueAt) {
  const dueIds = database
    .select({ id: table.id })
    .from(table)
    .where(lte(table[dueColumn], dueAt))
    .orderBy(table[dueColumn])
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return database
    .update(table)
    .set({ [dueColumn]: addSeconds(clock.now(), leaseSeconds) })
    .where(inArray(table.id, dueIds))
    .returning();
}

/**
 * Calls `processRow(context, row)` for each row of `queue.table` whose `queue.dueColumn` has passed.
 * Claiming a row postpones it by `queue.leaseSeconds`, so no lock is held during the work, and a
 * row whose work fails, or whose server dies, falls due again.
 */
export async function processDueRows(context, queue, processRow) {
  async function processAndLog(row) {
    try {
      await processRow(context, row);
    } catch (error) {
      const table = getTableName(queue.table);
      context.logger.warn({ err: error, table, id: row.id }, 'Due row failed and will be retried');
    }
  }

  const startedAt = context.clock.now();
  // If the clock is set back, new leases end before startedAt and rows would be claimed forever.
  while (context.clock.now() >= startedAt) {
    const rows = await claimDueRows(context, queue, startedAt);
    if (rows.length === 0) return;
    await Promise.all(rows.map(processAndLog));
  }
}
