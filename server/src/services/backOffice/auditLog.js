import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, lt, or } from 'drizzle-orm';
import { fetchPage } from '../../database/pagination.js';
import { agents } from '../../models/agents.js';
import { auditEntries } from '../../models/auditEntries.js';
import { orders } from '../../models/orders.js';

const PAGE_SIZE = 50;

/** A `subject` is `{ orderId, swipeTripId }`, of which at least one is set. */
function matchSubject({ orderId, swipeTripId }) {
  return or(
    orderId ? eq(auditEntries.orderId, orderId) : undefined,
    swipeTripId ? eq(auditEntries.swipeTripId, swipeTripId) : undefined,
  );
}

function selectEntries(database, condition) {
  return database
    .select({ entry: auditEntries, agentName: agents.name, orderReference: orders.reference })
    .from(auditEntries)
    .innerJoin(agents, eq(agents.id, auditEntries.agentId))
    .leftJoin(orders, eq(orders.id, auditEntries.orderId))
    .where(condition)
    .orderBy(desc(auditEntries.id));
}

/** Call it in the `transaction` of the action, so that both or neither are committed. */
export async function recordAction({ clock }, transaction, agent, entry) {
  await transaction
    .insert(auditEntries)
    .values({ ...entry, agentId: agent.id, createdAt: clock.now() });
}

/** Records that `agent` viewed `subject`, unless they have an entry for it in the last hour. */
export async function recordView(context, agent, subject) {
  const { database, clock } = context;
  const recentCount = await database.$count(
    auditEntries,
    and(
      matchSubject(subject),
      eq(auditEntries.agentId, agent.id),
      gt(auditEntries.createdAt, subHours(clock.now(), 1)),
    ),
  );
  if (recentCount === 0)
    await recordAction(context, database, agent, { action: 'viewed', ...subject });
}

export function listSubjectEntries({ database }, subject) {
  return selectEntries(database, matchSubject(subject));
}

/** Returns one page of the whole log, newest first, starting below the entry id `cursor`. */
export async function listAuditEntries({ database }, cursor) {
  const condition = cursor ? lt(auditEntries.id, cursor) : undefined;
  const query = selectEntries(database, condition);
  const { rows, nextCursor } = await fetchPage(query, PAGE_SIZE, ({ entry }) => entry.id);
  return { auditLog: rows, nextCursor };
}
