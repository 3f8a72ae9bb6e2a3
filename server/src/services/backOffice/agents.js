import { and, asc, eq, isNull } from 'drizzle-orm';
import { agents, agentSessions } from '../../models/agents.js';

function matchActiveAgent(email) {
  return and(eq(agents.email, email), isNull(agents.removedAt));
}

export function listAgents({ database }) {
  return database.select().from(agents).where(isNull(agents.removedAt)).orderBy(asc(agents.email));
}

export async function findAgent({ database }, email) {
  const [agent] = await database.select().from(agents).where(matchActiveAgent(email));
  return agent ?? null;
}

/** Creates the agent, or renames and restores the one that has `email`. */
export async function addAgent({ database, clock }, { email, name }) {
  const [agent] = await database
    .insert(agents)
    .values({ email, name, createdAt: clock.now() })
    .onConflictDoUpdate({ target: agents.email, set: { name, removedAt: null } })
    .returning();
  return agent;
}

/** Removes the agent and ends their sessions. Returns false if no active agent has `email`. */
export function removeAgent({ database, clock }, email) {
  return database.transaction(async (transaction) => {
    const [agent] = await transaction
      .update(agents)
      .set({ removedAt: clock.now() })
      .where(matchActiveAgent(email))
      .returning();
    if (agent) await transaction.delete(agentSessions).where(eq(agentSessions.agentId, agent.id));
    return Boolean(agent);
  });
}
