import { fireEvent, screen } from '@testing-library/react-native';
import supertest from 'supertest';
import { JOURNEYS } from '../../memoryServer/fixedData';
import { createSecureStore } from './fakeDevice';
import { server } from './memoryServer';
import { renderApp } from './renderApp';

export const EMAIL = 'sam@example.org';

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function approvePayment(redirectUrl) {
  return supertest(redirectUrl).post('').send({}).expect(204);
}

async function buyTicket(api, journey) {
  const { body } = await api.post('/api/orders').set('Idempotency-Key', journey.id).send({
    journeyId: journey.id,
    includeSelf: true,
    paymentMethod: 'card',
    expectedTotalCents: journey.priceCents,
  });
  await approvePayment(body.redirectUrl);
}

/** Creates Sam's account on the server, with the child Noor as companion. */
async function createAccount({ hasSavedCard, hasTicket }) {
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

export async function renderSignedInApp({ hasSavedCard, hasTicket, ...appOptions } = {}) {
  const { api, token } = await createAccount({ hasSavedCard, hasTicket });
  const app = await renderApp({
    apiUrl: server.url,
    secureStore: createSecureStore({ authToken: token }),
    ...appOptions,
  });
  return { ...app, api };
}

export async function signInByCode(email) {
  await fillField('Email address', email);
  await pressControl('Send code');
  await screen.findByLabelText('Six-digit code');
  await fillField('Six-digit code', server.getMailedCode(email));
}

/** Starts the app at Checkout for the fixed 10:00 intercity, which costs €11.00. */
export function renderCheckout({ journey = JOURNEYS[0], ...options } = {}) {
  return renderSignedInApp({
    storedState: { basket: { journey } },
    launchNotificationData: { screen: 'Checkout' },
    ...options,
  });
}
