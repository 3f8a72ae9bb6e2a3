import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import { MAX_TRIP_HOURS } from '@perron/rules/swipe';
import { swipeTrips } from '@perron/server/models/swipeTrips';
import { addAgent } from '@perron/server/services/backOffice/agents';
import { buyTickets, findJourneyForSale, postOrder } from '../purchases.js';
import { createApiClient, createUniqueEmail } from '../startTestServer.js';
import { signInWithCard, startSwipeTrip } from '../swipeTrips.js';
import { waitUntil } from '../waitUntil.js';

async function fetchCsrfToken(api, path) {
  return /name="csrfToken" value="([^"]+)"/.exec((await api.get(path)).text)[1];
}

/** Returns functions that create the state that an endpoint needs, on the test `server`. */
export async function createFixtures(server) {
  const { context } = server;
  const journey = await findJourneyForSale(server.api, addHours(server.clock.now(), 2));

  async function readMailedCode(email) {
    const message = await waitUntil(() => context.mailer.messages.find(({ to }) => to === email));
    return /\d{6}/.exec(message.text)[0];
  }

  async function createPendingOrder() {
    const { api } = await server.signIn();
    return { api, order: (await postOrder(api, journey)).body.order };
  }

  async function createPaidOrder() {
    const { api, card } = await signInWithCard(server);
    return { api, order: await buyTickets(api, journey, { savedMethodId: card.id }) };
  }

  async function createAutoClosedTrip() {
    const { api, trip } = await startSwipeTrip(server);
    const startedAt = subHours(server.clock.now(), MAX_TRIP_HOURS);
    await context.database.update(swipeTrips).set({ startedAt }).where(eq(swipeTrips.id, trip.id));
    await server.runJobs();
    return { api, trip };
  }

  async function createChat() {
    const { api, user } = await server.signIn();
    const { body } = await api
      .post('/api/support/messages')
      .send({ clientId: randomUUID(), text: 'Hello' });
    return { api, user, message: body.messages[0] };
  }

  async function openAgentSignIn() {
    const api = createApiClient(server.url);
    const email = createUniqueEmail();
    await addAgent(context, { email, name: 'Agent' });
    return { api, form: { email, csrfToken: await fetchCsrfToken(api, '/admin/sign-in') } };
  }

  async function requestAgentCode() {
    const { api, form } = await openAgentSignIn();
    await api.post('/admin/sign-in').type('form').send(form).expect(200);
    return { api, form: { ...form, code: await readMailedCode(form.email) } };
  }

  async function signInAgent() {
    const { api, form } = await requestAgentCode();
    await api.post('/admin/sessions').type('form').send(form).expect(303);
    return { api, csrfToken: await fetchCsrfToken(api, '/admin') };
  }

  return {
    server,
    journey,
    buyer: await createPaidOrder(),
    agent: await signInAgent(),
    readMailedCode,
    createPendingOrder,
    createPaidOrder,
    createAutoClosedTrip,
    createChat,
    openAgentSignIn,
    requestAgentCode,
    signInAgent,
  };
}
