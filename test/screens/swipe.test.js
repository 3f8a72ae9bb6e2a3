import { setTimeout as delay } from 'node:timers/promises';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { storeTrip, useSwipeStore } from '@perron/mobile/src/stores/swipeStore';
import { renderApp } from './support/renderApp';

// React Navigation updates its state from a 32 ms timer after a tab change.
const TAB_SETTLE_MS = 50;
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

async function openSwipeTab() {
  await userEvent.press(await screen.findByRole('tab', { name: 'Swipe' }));
  await act(() => delay(TAB_SETTLE_MS));
}

async function renderRunningTripOffline(deviceOptions) {
  const app = await renderApp({ now: NOW, position: POSITION, ...deviceOptions });
  await act(async () => storeTrip(RUNNING_TRIP));
  return app;
}

test('blocks swiping in with no connection', async () => {
  useSwipeStore.setState({ wasInsideArea: true });
  await renderApp({ position: POSITION, locationPermission: 'granted' });

  await openSwipeTab();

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

  await openSwipeTab();
  await userEvent.press(screen.getByRole('button', { name: 'Slide to swipe out' }));
  await userEvent.press(screen.getByRole('button', { name: 'Swipe out' }));

  await waitFor(() => expect(device.notifications.cancel).toHaveBeenCalledWith('swipe-closed'));
});

test('shows a banner and vibrates at an auto-close when notifications are denied', async () => {
  const { device } = await renderRunningTripOffline({ notificationPermission: 'denied' });

  await act(async () => storeTrip({ ...RUNNING_TRIP, status: 'auto_closed' }));

  expect(await screen.findByText('Your trip was closed automatically')).toBeOnTheScreen();
  expect(device.vibration.vibrate).toHaveBeenCalledTimes(1);
});
