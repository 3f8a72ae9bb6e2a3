import { addAgent } from '@perron/server/services/backOffice/agents';

export const AGENT_LOGIN = { email: 'agent@example.org', name: 'Femke' };

export function setUpSupport({ publicUrl }) {
  return {
    // No Dutch subscriber number starts with 0 after the country code, so this dials nobody.
    environment: { SUPPORT_PHONE: '+31000000000' },
    logins: [{ label: 'A support agent', email: AGENT_LOGIN.email, url: `${publicUrl}/admin` }],
    seed: (context) => addAgent(context, AGENT_LOGIN),
  };
}
