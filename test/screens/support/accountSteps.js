import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import supertest from 'supertest';
import { JOURNEYS } from '../../memoryServer/fixedData';
import { renderApp } from './renderApp';

export const EMAIL = 'sam@example.org';

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function approvePayment(redirectUrl) {
  return supertest(redirectUrl).post('').send({}).expect(204);
}

async function buyTicket(api, journey) {
  const { body } = await api
    .post('/api/orders')
    .set('Idempotency-Key', journey.id)
    .send({
      journeyId: journey.id,
      includeSelf: true,
      paymentMethod: 'card',
      expectedTotalCents: journey.priceCents,
    });
  await approvePayment(body.redirectUrl);
}

/** Creates Sam's account on the in-memory `server`, with the child Noor as companion. */
async function createAccount(server, { hasSavedCard = false, hasTicket = false } = {}) {
  const { token } = server.createSession({ email: EMAIL, displayName: 'Sam' });
  const api = supertest.agent(server.url).set('Authorization', `Bearer ${token}`);
  await api.post('/api/companions').send({ name: 'Noor', birthDate: '2019-05-01' });
  if (hasSavedCard) {
    const { body } = await api.post('/api/payment-methods/setups').send({ paymentMethod: 'card' });
    await approvePayment(body.redirectUrl);
  }
  if (hasTicket) await buyTicket(api, JOURNEYS[0]);
  return { api, token };
}

export async function renderSignedInApp(server, accountOptions) {
  const { api, token } = await createAccount(server, accountOptions);
  const app = await renderApp({ apiUrl: server.url, secureItems: { authToken: token } });
  return { ...app, api };
}

export async function signInByCode(server, email) {
  await fillField('Email address', email);
  await pressControl('Send code');
  await screen.findByLabelText('Six-digit code');
  await fillField('Six-digit code', server.getMailedCode(email));
}

/** Opens Checkout for the fixed 10:00 intercity, which costs €11.00. */
export async function openCheckout() {
  await userEvent.press(await screen.findByTestId('to-field'));
  await fillField(/^Station, stop/, 'Utrecht');
  await pressControl(/^Utrecht Centraal/);
  await pressControl('Search');
  await pressControl(/Departs 10:00/);
  await pressControl('Buy tickets');
}
