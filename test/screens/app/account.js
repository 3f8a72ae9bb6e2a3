import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseLanguage } from '@perron/mobile/src/stores/preferencesStore';
import {
  EMAIL,
  fillField,
  pressControl,
  renderSignedInApp,
  signInByCode,
} from '../support/accountSteps';
import { server } from '../support/memoryServer';
import { STORED_STATE } from '../support/storedState';

async function readPhoneStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function signOut() {
  await pressControl('Account', 'tab');
  await pressControl('Sign out');
  await screen.findByText(/tickets will be removed/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}

describe('Account', () => {
  const FIRST_USER_DATA = /Sam|Noor|sam@|Utrecht|Maastricht|PRN-/;

  test('signing out leaves nothing of the user on the phone', async () => {
    const { device } = await renderSignedInApp({ hasTicket: true, storedState: STORED_STATE });

    await signOut();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await readPhoneStorage()).not.toMatch(FIRST_USER_DATA);
    expect(await device.secureStore.getItem('authToken')).toBeNull();
  });

  test('another user who signs in after a 401 finds nothing of the first', async () => {
    await renderSignedInApp({ hasTicket: true });
    await screen.findByText(/Valid from/);
    await pressControl('Account', 'tab');
    server.expireTokens();
    await pressControl('Companions');
    await signInByCode('kim@example.org');

    await screen.findByText('No companions yet');
    expect(await readPhoneStorage()).not.toMatch(FIRST_USER_DATA);
  });

  test('companions can be read offline', async () => {
    const { controls } = await renderSignedInApp();
    await waitFor(async () => expect(await readPhoneStorage()).toContain('Noor'));
    await act(() => controls.setOnline(false));
    await pressControl('Account', 'tab');
    await pressControl('Companions');

    expect(await screen.findByText('Noor')).toBeVisible();
  });

  test('leaving a form with typed text asks first', async () => {
    await renderSignedInApp();
    await pressControl('Account', 'tab');
    await pressControl(new RegExp(EMAIL));
    await fillField('Name', 'Samira');
    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });

  test.each([
    ['a connection', null, /Check your internet connection/],
    ['its stop', [], /Swipe out first/],
  ])(
    'signing out is refused while a swipe-out needs %s',
    async (_need, stopChoices, expectedText) => {
      const pendingSwipeOut = { endedAt: '2027-01-07T08:00:00Z', position: null, stopChoices };
      const { device } = await renderSignedInApp({
        isOnline: false,
        storedState: { auth: STORED_STATE.auth, swipe: { ...STORED_STATE.swipe, pendingSwipeOut } },
      });

      await signOut();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(await device.secureStore.getItem('authToken')).not.toBeNull();
    },
  );

  test('the last of two quickly chosen languages is saved on the account', async () => {
    const { api } = await renderSignedInApp();

    await act(() => Promise.all([chooseLanguage('de'), chooseLanguage('nl')]));

    await waitFor(async () => expect((await api.get('/api/me')).body.user.language).toBe('nl'));
  });
});
