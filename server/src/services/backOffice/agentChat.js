import { asc, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { ApiError } from '../../ApiError.js';
import { chatMessages, conversations } from '../../models/chats.js';
import { users } from '../../models/users.js';
import { appendMessage, listMessages } from '../support/messages.js';
import { recordAction } from './auditLog.js';

const MAX_LISTED_CONVERSATIONS = 50;

function selectConversations(database) {
  const lastText = database
    .select({ text: chatMessages.text })
    .from(chatMessages)
    .where(eq(chatMessages.userId, conversations.userId))
    .orderBy(desc(chatMessages.id))
    .limit(1);
  return database
    .select({ conversation: conversations, user: users, lastText: sql`${lastText}` })
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.userId));
}

/** Returns the unanswered conversations, longest wait first, and then the latest answered ones. */
export async function listInbox({ database }) {
  const waitingRows = await selectConversations(database)
    .where(isNotNull(conversations.waitingSince))
    .orderBy(asc(conversations.waitingSince))
    .limit(MAX_LISTED_CONVERSATIONS);
  const answeredRows = await selectConversations(database)
    .where(isNull(conversations.waitingSince))
    .orderBy(desc(conversations.lastMessageAt))
    .limit(MAX_LISTED_CONVERSATIONS);
  return [...waitingRows, ...answeredRows];
}

export async function getThread(context, userId) {
  const [row] = await selectConversations(context.database).where(eq(conversations.userId, userId));
  if (!row) throw new ApiError('not_found');
  return { ...row, messages: await listMessages(context, userId) };
}

/** Returns the order or swipe trip that the traveller last wrote about, for the audit log. */
async function getThreadSubject(context, userId) {
  const { messages } = await getThread(context, userId);
  const message = messages.findLast(({ orderId, swipeTripId }) => orderId || swipeTripId);
  return { orderId: message?.orderId, swipeTripId: message?.swipeTripId };
}

export async function sendAgentReply(context, agent, userId, reply) {
  const subject = await getThreadSubject(context, userId);
  await context.database.transaction(async (transaction) => {
    const isNew = await appendMessage(context, transaction, {
      ...reply,
      userId,
      agentId: agent.id,
    });
    if (isNew)
      await recordAction(context, transaction, agent, { action: 'chat_replied', ...subject });
  });
}

/** Takes a conversation out of the queue without a reply. */
export async function resolveConversation(context, agent, userId) {
  const subject = await getThreadSubject(context, userId);
  await context.database.transaction(async (transaction) => {
    await transaction
      .update(conversations)
      .set({ waitingSince: null })
      .where(eq(conversations.userId, userId));
    await recordAction(context, transaction, agent, { action: 'chat_resolved', ...subject });
  });
}
