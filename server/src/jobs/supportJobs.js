import { deleteExpiredAgentSessions } from '../services/backOffice/agentSessions.js';
import { deleteInactiveConversations } from '../services/support/messages.js';

export const supportJobs = [
  {
    name: 'delete-expired-agent-sessions',
    schedule: '20 * * * *',
    run: deleteExpiredAgentSessions,
  },
  {
    name: 'delete-inactive-conversations',
    schedule: '25 3 * * *',
    run: deleteInactiveConversations,
  },
];
