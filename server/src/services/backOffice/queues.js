import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { conversations } from '../../models/chats.js';
import { orders } from '../../models/orders.js';
import { refunds } from '../../models/refunds.js';
import { swipeTrips } from '../../models/swipeTrips.js';

/** Counts the work that waits for an agent. Every count is served by an index. */
export async function getQueueSizes({ database }) {
  const [chats, disputes, paymentCount, refundCount] = await Promise.all([
    database.$count(conversations, isNotNull(conversations.waitingSince)),
    database.$count(swipeTrips, eq(swipeTrips.status, 'disputed')),
    database.$count(orders, isNotNull(orders.reviewReason)),
    database.$count(refunds, and(isNotNull(refunds.attemptDueAt), gt(refunds.attemptCount, 0))),
  ]);
  return { chats, disputes, reviews: paymentCount + refundCount };
}
