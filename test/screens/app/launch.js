import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useAuthStore } from '@perron/mobile/src/stores/authStore';
import { createSecureStore } from '../support/fakeDevice';
import { renderApp } from '../support/renderApp';
import { STORED_STATE } from '../support/storedState';

const { auth, tickets } = STORED_STATE;

describe('Launch', () => {
  test.each([
    ['LiveTrip', '6 min late'],
    ['Swipe', 'Time travelled'],
  ])('from a notification opens %s', async (screenName, expectedText) => {
    await renderApp({ storedState: STORED_STATE, launchNotificationData: { screen: screenName } });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('after a new installation deletes the token that the keychain has kept', async () => {
    const secureStore = createSecureStore({ authToken: 'token' });

    await renderApp({ secureStore, storedState: { preferences: { hasOnboarded: false } } });

    expect(await secureStore.getItem('authToken')).toBeNull();
  });

  test('with a locked keychain restores the session on the return to the foreground', async () => {
    const getItem = jest.fn().mockRejectedValueOnce(new Error('Locked')).mockResolvedValue('token');
    await renderApp({ secureStore: { getItem }, storedState: { auth } });
    expect(useAuthStore.getState().status).toBe('expired');

    await act(async () => focusManager.setFocused(true));

    expect(useAuthStore.getState().status).toBe('signedIn');
  });

  test('into a render error shows the saved tickets on the crash screen', async () => {
    // React logs every error that an error boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

    const { device } = await renderApp({
      storedState: { tickets, recentSearches: { searches: null } },
    });
    logError.mockRestore();

    expect(screen.getByText('Perron hit a problem')).toBeVisible();
    expect(screen.getByLabelText('QR code')).toBeVisible();
    expect(device.crashReports.captureError).toHaveBeenCalledTimes(1);
  });
});
