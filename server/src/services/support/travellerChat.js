import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { chatMessages } from '../../models/chats.js';
import { orders } from '../../models/orders.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { lockUser } from '../accounts/users.js';
import { consumeRateLimit } from '../rateLimits.js';
import { getSupportSchedule } from './hours.js';
import { appendMessage, isMessageStored } from './messages.js';

const MESSAGE_LIMIT = { name: 'chat-messages', maxCount: 30, windowSeconds: 600 };

function matchUnreadMessages(userId) {
  return and(
    eq(chatMessages.userId, userId),
    isNotNull(chatMessages.agentId),
    isNull(chatMessages.readAt),
  );
}

async function assertOwnership(database, table, id, userId) {
  const rowCount = await database.$count(table, and(eq(table.id, id), eq(table.userId, userId)));
  if (rowCount === 0) throw new ApiError('not_found');
}

export async function sendTravellerMessage(context, userId, request) {
  const { database } = context;
  const message = { ...request, userId };
  // A retry succeeds even if support has closed since the first attempt.
  if (await isMessageStored(database, message)) return;

  const { status } = await getSupportSchedule(context);
  if (!status.isOpen) throw new ApiError('support_closed', { opensAt: status.opensAt });
  if (message.orderId) await assertOwnership(database, orders, message.orderId, userId);
  if (message.swipeTripId) await assertOwnership(database, swipeTrips, message.swipeTripId, userId);
  await consumeRateLimit(context, MESSAGE_LIMIT, userId);

  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await appendMessage(context, transaction, message);
  });
}

export function countUnreadMessages({ database }, userId) {
  return database.$count(chatMessages, matchUnreadMessages(userId));
}

export async function markMessagesRead({ database, clock }, userId, lastMessageId) {
  await database
    .update(chatMessages)
    .set({ readAt: clock.now() })
    .where(and(matchUnreadMessages(userId), lte(chatMessages.id, lastMessageId)));
}
