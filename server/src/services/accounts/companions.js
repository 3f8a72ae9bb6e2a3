import { and, eq } from 'drizzle-orm';
import { MAX_COMPANIONS } from '@perron/rules/accounts';
import { ApiError } from '../../ApiError.js';
import { companions } from '../../models/companions.js';
import { lockUser } from './users.js';

function matchOwnCompanion(userId, companionId) {
  return and(eq(companions.userId, userId), eq(companions.id, companionId));
}

export function listCompanions({ database }, userId) {
  return database
    .select()
    .from(companions)
    .where(eq(companions.userId, userId))
    .orderBy(companions.createdAt, companions.name);
}

export function addCompanion({ database, clock }, userId, fields) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const companionCount = await transaction.$count(companions, eq(companions.userId, userId));
    if (companionCount >= MAX_COMPANIONS) throw new ApiError('companion_limit_reached');
    const [companion] = await transaction
      .insert(companions)
      .values({ ...fields, userId, createdAt: clock.now() })
      .returning();
    return companion;
  });
}

export async function updateCompanion({ database }, userId, companionId, fields) {
  const [companion] = await database
    .update(companions)
    .set(fields)
    .where(matchOwnCompanion(userId, companionId))
    .returning();
  if (!companion) throw new ApiError('not_found');
  return companion;
}

export async function removeCompanion({ database }, userId, companionId) {
  const { rowCount } = await database
    .delete(companions)
    .where(matchOwnCompanion(userId, companionId));
  if (rowCount === 0) throw new ApiError('not_found');
}
