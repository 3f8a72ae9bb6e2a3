import { chatMessageSchema, readReceiptSchema } from '@perron/rules/chat';
import { getSupportSchedule } from '../services/support/hours.js';
import { listMessages } from '../services/support/messages.js';
import {
  countUnreadMessages,
  markMessagesRead,
  sendTravellerMessage,
} from '../services/support/travellerChat.js';

export async function getHours(req, res) {
  const { hours, status } = await getSupportSchedule(req.context);
  res.json({ hours, open: status.isOpen, phone: req.context.settings.supportPhone });
}

export async function getMessages(req, res) {
  res.json({ messages: await listMessages(req.context, req.user.id) });
}

export async function postMessage(req, res) {
  await sendTravellerMessage(req.context, req.user.id, chatMessageSchema.parse(req.body));
  res.status(201).json({ messages: await listMessages(req.context, req.user.id) });
}

export async function getUnreadCount(req, res) {
  res.json({ unreadCount: await countUnreadMessages(req.context, req.user.id) });
}

export async function postReadReceipt(req, res) {
  const { lastMessageId } = readReceiptSchema.parse(req.body);
  await markMessagesRead(req.context, req.user.id, lastMessageId);
  res.sendStatus(204);
}
