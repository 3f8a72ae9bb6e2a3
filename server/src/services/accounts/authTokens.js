import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lte } from 'drizzle-orm';
import { authTokens } from '../../models/authTokens.js';
import { users } from '../../models/users.js';
import { generateToken, hashToken } from './sessionTokens.js';

const TOKEN_LIFETIME_HOURS = 90 * 24;

export async function issueAuthToken({ database, clock }, userId) {
  const token = generateToken();
  const expiresAt = addHours(clock.now(), TOKEN_LIFETIME_HOURS);
  await database.insert(authTokens).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

/** Returns the user that `token` belongs to, or null if it is unknown, expired or revoked. */
export async function findUserByToken({ database, clock }, token) {
  const [row] = await database
    .select({ user: users })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(and(eq(authTokens.tokenHash, hashToken(token)), gt(authTokens.expiresAt, clock.now())));
  return row?.user ?? null;
}

export async function revokeAuthToken({ database }, token) {
  await database.delete(authTokens).where(eq(authTokens.tokenHash, hashToken(token)));
}

export async function deleteExpiredAuthTokens({ database, clock }) {
  await database.delete(authTokens).where(lte(authTokens.expiresAt, clock.now()));
}
