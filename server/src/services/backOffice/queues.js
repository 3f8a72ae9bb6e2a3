import { eq, isNotNull } from 'drizzle-orm';
import { conversations } from '../../models/chats.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { countReviewCases } from '../orders/orderReviews.js';

/** Counts the work that waits for an agent. Every count is served by an index. */
export async function getQueueSizes({ database }) {
  const [chats, disputes, reviews] = await Promise.all([
    database.$count(conversations, isNotNull(conversations.waitingSince)),
    database.$count(swipeTrips, eq(swipeTrips.status, 'disputed')),
    countReviewCases({ database }),
  ]);
  return { chats, disputes, reviews };
}
