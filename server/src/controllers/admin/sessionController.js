import { codeFormSchema, emailFormSchema } from '@perron/rules/backOffice';
import { getCookieOptions, SESSION_COOKIE } from '../../middlewares/adminSecurity.js';
import {
  requestAgentCode,
  signInAgent,
  signOutAgent,
} from '../../services/backOffice/agentSessions.js';
import { sendPage } from './pages.js';

export async function showEmailForm(req, res) {
  await sendPage(req, res, 'signInEmail');
}

export async function showCodeForm(req, res) {
  await sendPage(req, res, 'signInCode', emailFormSchema.parse(req.body));
}

export async function submitEmail(req, res) {
  await requestAgentCode(req.context, {
    ...emailFormSchema.parse(req.body),
    clientAddress: req.clientAddress,
  });
  await showCodeForm(req, res);
}

export async function submitCode(req, res) {
  const token = await signInAgent(req.context, {
    ...codeFormSchema.parse(req.body),
    clientAddress: req.clientAddress,
  });
  res.cookie(SESSION_COOKIE, token, getCookieOptions(req)).redirect(303, '/admin');
}

export async function submitSignOut(req, res) {
  await signOutAgent(req.context, req.agent, req.cookies[SESSION_COOKIE]);
  res.clearCookie(SESSION_COOKIE, getCookieOptions(req)).redirect(303, '/admin/sign-in');
}
