import { subDays } from 'date-fns/subDays';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { agents } from '../../models/agents.js';
import { chatMessages, conversations } from '../../models/chats.js';
import { orders } from '../../models/orders.js';

const MAX_LISTED_MESSAGES = 200;
const RETENTION_DAYS = 365;

/** Returns the latest messages of a traveller's conversation, oldest first. */
export async function listMessages({ database }, userId) {
  const messages = await database
    .select({
      id: chatMessages.id,
      clientId: chatMessages.clientId,
      agentName: agents.name,
      text: chatMessages.text,
      orderId: chatMessages.orderId,
      orderReference: orders.reference,
      swipeTripId: chatMessages.swipeTripId,
      createdAt: chatMessages.createdAt,
      readAt: chatMessages.readAt,
    })
    .from(chatMessages)
    .leftJoin(agents, eq(agents.id, chatMessages.agentId))
    .leftJoin(orders, eq(orders.id, chatMessages.orderId))
    .where(eq(chatMessages.userId, userId))
    .orderBy(desc(chatMessages.id))
    .limit(MAX_LISTED_MESSAGES);
  return messages.reverse();
}

export async function isMessageStored(database, { userId, clientId }) {
  const condition = and(eq(chatMessages.userId, userId), eq(chatMessages.clientId, clientId));
  return (await database.$count(chatMessages, condition)) > 0;
}

/**
 * Appends `message` to its conversation, which a traveller's message puts in the agents' queue and
 * an agent's message takes out. Returns false if `message.clientId` was stored before.
 */
export async function appendMessage({ clock }, transaction, message) {
  if (await isMessageStored(transaction, message)) return false;

  const now = clock.now();
  const waitingSince = message.agentId
    ? null
    : sql`coalesce(${conversations.waitingSince}, excluded.waiting_since)`;
  // The upsert locks the conversation, so its message ids are committed in ascending order.
  await transaction
    .insert(conversations)
    .values({ userId: message.userId, waitingSince: now, lastMessageAt: now })
    .onConflictDoUpdate({
      target: conversations.userId,
      set: { waitingSince, lastMessageAt: now },
    });
  const { rowCount } = await transaction
    .insert(chatMessages)
    .values({ ...message, createdAt: now })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function deleteInactiveConversations({ database, clock }) {
  const cutoff = subDays(clock.now(), RETENTION_DAYS);
  await database.delete(conversations).where(lte(conversations.lastMessageAt, cutoff));
}
