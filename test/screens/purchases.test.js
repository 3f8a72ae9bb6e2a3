import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { apiClient } from '@perron/mobile/src/api/client';
import { useAuthStore } from '@perron/mobile/src/stores/authStore';
import { startMemoryServer } from '../memoryServer/startMemoryServer';
import {
  approvePayment,
  EMAIL,
  fillField,
  openCheckout,
  pressControl,
  renderSignedInApp,
  signInByCode,
} from './support/accountSteps';

// The presets have no network stack, so requests go through the Node build of axios.
jest.mock('axios', () => require('axios/dist/node/axios.cjs'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

let server;

beforeEach(async () => {
  // Responses arrive over a real socket, so they can update state between two act() scopes.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  useAuthStore.setState(useAuthStore.getInitialState());
  server = await startMemoryServer();
});

afterEach(() => server.close());

async function listOrderStatuses(api) {
  const { body } = await api.get('/api/orders');
  return body.orders.map((order) => order.status);
}

async function setTime(controls, instant) {
  server.clock.set(instant);
  await act(() => controls.setTime(instant));
}

async function readPhoneStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Lets the next order reach the server, and turns its response into a timeout. */
function dropNextOrderResponse() {
  const interceptorId = apiClient.interceptors.response.use((response) => {
    if (response.config.url !== '/orders') return response;
    apiClient.interceptors.response.eject(interceptorId);
    throw Object.assign(new Error('Request timed out'), { code: 'ETIMEDOUT' });
  });
}

describe('Checkout', () => {
  test('a 401 leads to sign-in and back to the same basket', async () => {
    await renderSignedInApp(server);
    await openCheckout();
    await pressControl(/Noor/, 'checkbox');
    server.expireTokens();
    await pressControl('Pay €16.50');
    await signInByCode(server, EMAIL);

    expect(await screen.findByRole('checkbox', { name: /Noor/ })).toBeChecked();
  });

  test('a changed price is shown and nothing is ordered', async () => {
    const { api } = await renderSignedInApp(server, { hasSavedCard: true });
    await openCheckout();
    await screen.findByText('Pay €11.00');
    await api.patch('/api/me').send({ birthDate: '1950-01-01' });
    await pressControl('Pay €11.00');

    expect(await screen.findByText(/The price has changed/)).toBeVisible();
    expect(screen.getByText('Pay €7.26')).toBeVisible();
    expect(await listOrderStatuses(api)).toEqual([]);
  });

  test('a journey that has left is replaced by the next one, with the same travellers', async () => {
    const { controls } = await renderSignedInApp(server);
    await openCheckout();
    await pressControl(/Noor/, 'checkbox');
    await setTime(controls, '2027-01-07T09:01:00Z');
    await pressControl('Take this journey instead');

    expect(await screen.findByText('Pay €12.30')).toBeVisible();
  });

  test('paying another way after a timeout does not charge twice', async () => {
    const { api } = await renderSignedInApp(server, { hasSavedCard: true });
    await openCheckout();
    dropNextOrderResponse();
    await pressControl('Pay €11.00');
    await screen.findByText(/taking too long/);
    await pressControl('iDEAL', 'radio');
    await pressControl('Pay €11.00');

    await screen.findByText('Payment complete');
    expect(await listOrderStatuses(api)).toEqual(['paid']);
  });

  test('paying another way cancels the pending order first', async () => {
    const { api } = await renderSignedInApp(server, { hasSavedCard: true });
    await openCheckout();
    await pressControl('iDEAL', 'radio');
    await pressControl('Pay €11.00');
    await pressControl('Close');
    await pressControl(/4242/, 'radio');
    await pressControl('Pay €11.00');

    await screen.findByText('Payment complete');
    expect(await listOrderStatuses(api)).toEqual(['paid', 'cancelled']);
  });

  test('after the two-minute poll, the order stays pending and can be checked again', async () => {
    const { device, controls } = await renderSignedInApp(server);
    await openCheckout();
    await pressControl('Pay €11.00');
    await screen.findByText(/Finish paying/);
    await setTime(controls, '2027-01-07T08:02:00Z');
    await screen.findByText(/no confirmation yet/);

    await approvePayment(device.browser.openAuthSession.mock.calls[0][0]);
    await pressControl('Check again');
    expect(await screen.findByText('Payment complete')).toBeVisible();
  });

  test('an under-4 who is added at checkout cannot travel alone', async () => {
    await renderSignedInApp(server);
    await openCheckout();
    await pressControl('Add companion');
    for (const [label, text] of Object.entries({
      Name: 'Bo',
      Day: '1',
      Month: '2',
      Year: '2025',
    })) {
      await fillField(label, text);
    }
    await pressControl('Save');
    await pressControl(/Sam/, 'checkbox');

    expect(screen.getByText(/Children under 4 travel free/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pay €0.00' })).toBeDisabled();
  });
});

describe('Tickets', () => {
  async function openTicket() {
    const app = await renderSignedInApp(server, { hasTicket: true });
    const card = /Valid from 09:30/;
    await screen.findByText(card);
    AppState.addEventListener.mockClear();
    await pressControl(card);
    await expectBrightness(app.device, 1);
    return app;
  }

  function expectBrightness(device, level) {
    return waitFor(() => expect(device.brightness.setLevel).toHaveBeenLastCalledWith(level));
  }

  test('leaving a ticket restores the brightness', async () => {
    const { device } = await openTicket();
    await pressControl('Close');
    await expectBrightness(device, 0.2);
  });

  test('sending a ticket to the background restores the brightness', async () => {
    const { device } = await openTicket();
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    await expectBrightness(device, 0.2);
  });

  test('offline, a ticket moves from Upcoming through Active to Past', async () => {
    const { controls } = await renderSignedInApp(server, { hasTicket: true });
    await pressControl('Tickets', 'tab');
    await waitFor(() =>
      expect(screen.getByRole('tab', { name: /Upcoming/ })).toHaveTextContent('Upcoming1'),
    );
    await act(() => controls.setOnline(false));

    await setTime(controls, '2027-01-07T08:30:00Z');
    await pressControl(/Active/, 'tab');
    expect(await screen.findByText('Valid until 11:27')).toBeVisible();

    await setTime(controls, '2027-01-07T10:27:00Z');
    await pressControl('Past', 'tab');
    expect(await screen.findByText('Expired')).toBeVisible();
  });
});

describe('Account', () => {
  const FIRST_USER_DATA = /Sam|Noor|sam@|Utrecht|PRN-/;

  test('signing out leaves nothing of the user on the phone', async () => {
    const { device } = await renderSignedInApp(server, { hasTicket: true });
    await screen.findByText(/Valid from/);
    await pressControl('Account', 'tab');
    await pressControl('Sign out');
    await screen.findByText(/tickets will be removed/);
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await readPhoneStorage()).not.toMatch(FIRST_USER_DATA);
    expect(await device.secureStore.getItem('authToken')).toBeNull();
  });

  test('another user who signs in after a 401 finds nothing of the first', async () => {
    await renderSignedInApp(server, { hasTicket: true });
    await screen.findByText(/Valid from/);
    await pressControl('Account', 'tab');
    server.expireTokens();
    await pressControl('Companions');
    await signInByCode(server, 'kim@example.org');

    await screen.findByText('No companions yet');
    expect(await readPhoneStorage()).not.toMatch(FIRST_USER_DATA);
  });

  test('companions can be read offline', async () => {
    const { controls } = await renderSignedInApp(server);
    await waitFor(async () => expect(await readPhoneStorage()).toContain('Noor'));
    await act(() => controls.setOnline(false));
    await pressControl('Account', 'tab');
    await pressControl('Companions');

    expect(await screen.findByText('Noor')).toBeVisible();
  });

  test('leaving a form with typed text asks first', async () => {
    await renderSignedInApp(server);
    await pressControl('Account', 'tab');
    await pressControl(new RegExp(EMAIL));
    await fillField('Name', 'Samira');
    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});
