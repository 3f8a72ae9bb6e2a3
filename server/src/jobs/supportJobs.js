import { deleteExpiredAgentSessions } from '../services/backOffice/agentSessions.js';
import { deleteInactiveConversations } from '../services/support/messages.js';
import { HOURLY, NIGHTLY } from './schedules.js';

export const supportJobs = [
  { name: 'delete-expired-agent-sessions', schedule: HOURLY, run: deleteExpiredAgentSessions },
  { name: 'delete-inactive-conversations', schedule: NIGHTLY, run: deleteInactiveConversations },
];
