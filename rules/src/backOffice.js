// The back office is in English only, so its schemas carry the messages that its forms show.
import { z } from 'zod';
import { codeSchema, emailSchema, MAX_NAME_LENGTH } from './accounts.js';
import { MAX_MESSAGE_LENGTH } from './chat.js';
import { getDutchDate } from './dutchTime.js';

const MAX_REASON_LENGTH = 500;
const MAX_PAYLOAD_LENGTH = 2000;

function createTextSchema(maxLength, emptyMessage) {
  return (
    z
      .string(emptyMessage)
      // Browsers submit CRLF, but count a line break as one character against maxlength.
      .overwrite((text) => text.replace(/\r\n/g, '\n'))
      .trim()
      .min(1, emptyMessage)
      .max(maxLength, `Use at most ${maxLength} characters.`)
  );
}

function addMessage(schema, message) {
  return z.custom((value) => schema.safeParse(value).success, message).pipe(schema);
}

const reasonSchema = createTextSchema(MAX_REASON_LENGTH, 'Give a reason.');
const eurosToCentsSchema = z
  .string()
  .trim()
  .regex(/^\d{1,4}([.,]\d{1,2})?$/, 'Enter an amount in euros, such as 4.20.')
  .transform((euros) => Math.round(Number(euros.replace(',', '.')) * 100));

export const agentSchema = z.object({
  email: emailSchema,
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
});

export const emailFormSchema = z.object({
  email: addMessage(emailSchema, 'Enter an email address.'),
});

export const codeFormSchema = emailFormSchema.extend({
  code: addMessage(codeSchema, 'Enter the six digits from the mail.'),
});

export const lookupSchema = z.object({ q: z.string().trim().default('') });

export const auditPageSchema = z.object({
  cursor: z.coerce.number().pipe(z.int32().positive()).optional(),
});

export const refundFormSchema = z.object({
  reason: reasonSchema,
  confirmation: z.literal('on', 'Tick the box to confirm the refund.'),
});

export function createSettlementFormSchema(chargedCents) {
  return z.object({
    fare: eurosToCentsSchema.pipe(
      z.number().max(chargedCents, 'The fare cannot be more than was charged.'),
    ),
    reason: reasonSchema,
  });
}

export const replyFormSchema = z.object({
  clientId: z.guid(),
  text: createTextSchema(MAX_MESSAGE_LENGTH, 'Write a reply.'),
});

export const ticketCheckFormSchema = z.object({
  payload: createTextSchema(MAX_PAYLOAD_LENGTH, 'Paste or scan the text of a QR code.'),
});

export function createHolidayFormSchema(now) {
  return z.object({
    date: z.iso
      .date('Choose a date.')
      .refine((date) => date >= getDutchDate(now), 'Choose today or a later date.'),
  });
}
