import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 2000;

export const chatMessageSchema = z.object({
  // Chosen by the sender, so that a retried request stores one message.
  clientId: z.guid(),
  text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  orderId: z.guid().nullish(),
  swipeTripId: z.guid().nullish(),
});

export const readReceiptSchema = z.object({ lastMessageId: z.int32().positive() });
