import { randomUUID } from 'node:crypto';
import { replyFormSchema } from '@perron/rules/backOffice';
import {
  getThread,
  listInbox,
  resolveConversation,
  sendAgentReply,
} from '../../services/backOffice/agentChat.js';
import { parseId } from '../parseId.js';
import { sendPage } from './pages.js';

export async function showInbox(req, res) {
  await sendPage(req, res, 'chats', { inbox: await listInbox(req.context) });
}

export async function showThread(req, res) {
  await sendPage(req, res, 'chats', {
    thread: await getThread(req.context, parseId(req.params.userId)),
    inbox: await listInbox(req.context),
    clientId: randomUUID(),
  });
}

export async function submitReply(req, res) {
  const userId = parseId(req.params.userId);
  await sendAgentReply(req.context, req.agent, userId, replyFormSchema.parse(req.body));
  res.redirect(303, `/admin/chats/${userId}`);
}

export async function submitResolution(req, res) {
  await resolveConversation(req.context, req.agent, parseId(req.params.userId));
  res.redirect(303, '/admin/chats?done=chat_resolved');
}
