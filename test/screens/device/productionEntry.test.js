import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
import { queryClient } from '@perron/mobile/src/api/queryClient';
import { permissions } from '../support/nativeNotifications';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'perron', extra: { apiUrl: 'https://api.example.invalid' } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-splash-screen');
// Sentry starts an interval on import, which would keep Jest from exiting.
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
// These libraries require their native modules on import.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => 'MapView');

// Each cache entry has a five-minute timer, which would keep Jest from exiting.
afterAll(() => queryClient.clear());

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('@perron/mobile/index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

test('the production entry starts offline and replaces the splash screen with onboarding', async () => {
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  permissions.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  const Root = loadRootComponent();

  render(<Root />);

  expect(await screen.findByText('Choose your language')).toBeOnTheScreen();
  await waitFor(() => expect(SplashScreen.hideAsync).toHaveBeenCalled());
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
