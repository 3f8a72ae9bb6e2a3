import { act, screen, waitFor } from '@testing-library/react-native';
import { storeTrip, useSwipeStore } from '@perron/mobile/src/stores/swipeStore';
import { pressControl } from '../support/accountSteps';
import { renderApp } from '../support/renderApp';

const NOW = '2027-01-08T11:00:00.000Z';
const POSITION = { lat: 50.8507, lon: 5.7045 };
const RUNNING_TRIP = {
  id: 'trip-1',
  status: 'in_progress',
  areaName: 'Limburg',
  operatorName: 'Arriva',
  fareClass: 'adult',
  maximumFareCents: 2000,
  startStop: { ...POSITION, label: 'Maastricht, Station', stopId: 'station', mode: 'bus' },
  startedAt: NOW,
};

async function swipeOut() {
  await pressControl('Swipe', 'tab');
  await pressControl('Slide to swipe out');
  await pressControl('Swipe out');
}

async function renderRunningTripOffline(deviceOptions) {
  const app = await renderApp({ now: NOW, position: POSITION, ...deviceOptions });
  await act(async () => storeTrip(RUNNING_TRIP));
  return app;
}

describe('Swipe', () => {
  test('blocks swiping in with no connection', async () => {
    useSwipeStore.setState({ wasInsideArea: true });
    await renderApp({ position: POSITION, locationPermission: 'granted' });

    await pressControl('Swipe', 'tab');

    expect(await screen.findByText('You need a connection to swipe in.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Slide to swipe in' })).toBeDisabled();
  });

  test('schedules two reminders and the auto-close notice at swipe-in', async () => {
    const { device } = await renderRunningTripOffline();

    const delaysInMinutes = device.notifications.schedule.mock.calls.map(([{ at }]) =>
      Math.round((at - Date.parse(NOW)) / 60_000),
    );
    expect(delaysInMinutes).toEqual([60, 225, 240]);
  });

  test('cancels the auto-close notice at an offline swipe-out', async () => {
    const { device } = await renderRunningTripOffline();

    await swipeOut();

    await waitFor(() => expect(device.notifications.cancel).toHaveBeenCalledWith('swipe-closed'));
  });

  test('schedules a reminder to open the app after an offline swipe-out', async () => {
    const { device } = await renderRunningTripOffline();

    await swipeOut();

    const expectedReminder = { id: 'swipe-unsent', at: Date.parse(NOW) + 30 * 60_000 };
    await waitFor(() =>
      expect(device.notifications.schedule.mock.lastCall).toMatchObject([expectedReminder]),
    );
  });

  test('stores the swipe-out time while the phone still waits for a position', async () => {
    const { device } = await renderRunningTripOffline();
    let resolvePosition;
    device.location.getPosition.mockReturnValue(
      new Promise((resolve) => {
        resolvePosition = resolve;
      }),
    );

    await swipeOut();

    await waitFor(() => expect(useSwipeStore.getState().pendingSwipeOut?.endedAt).toBe(NOW));
    resolvePosition(POSITION);
  });

  test('asks for the notification permission at swipe-in if it was skipped', async () => {
    const { device } = await renderRunningTripOffline({ notificationPermission: 'undetermined' });

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('shows a banner and vibrates at an auto-close when notifications are denied', async () => {
    const { device } = await renderRunningTripOffline({ notificationPermission: 'denied' });

    await act(async () => storeTrip({ ...RUNNING_TRIP, status: 'auto_closed' }));

    expect(await screen.findByText('Your trip was closed automatically')).toBeOnTheScreen();
    expect(device.vibration.vibrate).toHaveBeenCalledTimes(1);
  });
});
