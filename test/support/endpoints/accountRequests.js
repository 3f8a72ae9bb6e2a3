import { randomUUID } from 'node:crypto';
import { createUniqueEmail } from '../startTestServer.js';

const COMPANION = { name: 'Noor', birthDate: '2019-05-01' };

export function createAccountRequests({ server, buyer, readMailedCode, createChat }) {
  async function createCompanion() {
    const { api } = await server.signIn();
    const { body } = await api.post('/api/companions').send(COMPANION);
    return { api, params: { id: body.companion.id } };
  }

  return {
    'POST /api/auth/codes': () => ({ body: { email: createUniqueEmail(), language: 'nl' } }),
    'POST /api/auth/tokens': async () => {
      const email = createUniqueEmail();
      await server.api.post('/api/auth/codes').send({ email });
      return { body: { email, code: await readMailedCode(email), language: 'nl' } };
    },
    'DELETE /api/auth/tokens/current': () => server.signIn(),
    'GET /api/me': () => buyer,
    'PATCH /api/me': () => ({
      ...buyer,
      body: { displayName: 'Sam', birthDate: '1990-01-01', language: 'en' },
    }),
    'DELETE /api/me': () => server.signIn(),
    'GET /api/companions': createCompanion,
    'POST /api/companions': async () => ({ ...(await server.signIn()), body: COMPANION }),
    'PUT /api/companions/:id': async () => ({ ...(await createCompanion()), body: COMPANION }),
    'DELETE /api/companions/:id': createCompanion,
    'GET /api/support/messages': createChat,
    'POST /api/support/messages': async () => ({
      ...(await createChat()),
      body: { clientId: randomUUID(), text: 'Hello again', orderId: null, swipeTripId: null },
    }),
    'GET /api/support/unread': createChat,
    'POST /api/support/read-receipts': async () => {
      const { api, message } = await createChat();
      return { api, body: { lastMessageId: message.id } };
    },
  };
}
