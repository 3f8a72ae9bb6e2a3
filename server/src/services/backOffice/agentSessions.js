import { addHours } from 'date-fns/addHours';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@perron/rules/accounts';
import { ApiError } from '../../ApiError.js';
import { agents, agentSessions } from '../../models/agents.js';
import { generateToken, hashToken } from '../accounts/sessionTokens.js';
import { createSignInCode, redeemSignInCode } from '../accounts/signInCodes.js';
import { sendMail } from '../mail/sendMail.js';
import { findAgent } from './agents.js';
import { recordAction } from './auditLog.js';

const AUDIENCE = 'agent';
const SESSION_LIFETIME_HOURS = 10;

/** Mails a code if `email` is an agent's. Every address gets the same limits and response. */
export async function requestAgentCode(context, { email, clientAddress }) {
  const code = await createSignInCode(context, { audience: AUDIENCE, email, clientAddress });
  if (!(await findAgent(context, email))) return;

  // Not awaited, because the SMTP latency would reveal which addresses belong to agents.
  sendMail(context, {
    to: email,
    language: 'en',
    subject: 'Your Perron back office code',
    highlight: code,
    paragraphs: [`Enter this code within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes to sign in.`],
  }).catch((error) => context.logger.error({ err: error }, 'Sending an agent code failed'));
}

/** Starts a session for `agent` and returns its token. */
export async function startAgentSession(context, agent) {
  const token = generateToken();
  const expiresAt = addHours(context.clock.now(), SESSION_LIFETIME_HOURS);
  await context.database.transaction(async (transaction) => {
    await transaction
      .insert(agentSessions)
      .values({ tokenHash: hashToken(token), agentId: agent.id, expiresAt });
    await recordAction(context, transaction, agent, { action: 'signed_in' });
  });
  return token;
}

/** Exchanges a mailed `code` for a session token. */
export async function signInAgent(context, { email, code, clientAddress }) {
  await redeemSignInCode(context, { audience: AUDIENCE, email, code, clientAddress });
  const agent = await findAgent(context, email);
  if (!agent) throw new ApiError('code_incorrect');
  return startAgentSession(context, agent);
}

export async function signOutAgent(context, agent, token) {
  await context.database.transaction(async (transaction) => {
    await transaction.delete(agentSessions).where(eq(agentSessions.tokenHash, hashToken(token)));
    await recordAction(context, transaction, agent, { action: 'signed_out' });
  });
}

export async function findAgentByToken(context, token) {
  const [row] = await context.database
    .select({ agent: agents })
    .from(agentSessions)
    .innerJoin(agents, eq(agents.id, agentSessions.agentId))
    .where(
      and(
        eq(agentSessions.tokenHash, hashToken(token)),
        gt(agentSessions.expiresAt, context.clock.now()),
        isNull(agents.removedAt),
      ),
    );
  return row?.agent ?? null;
}

export async function deleteExpiredAgentSessions({ database, clock }) {
  await database.delete(agentSessions).where(lte(agentSessions.expiresAt, clock.now()));
}
