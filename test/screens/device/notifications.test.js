import { Platform } from 'react-native';
import { channelManager, emitter, permissions, scheduler } from '../support/nativeNotifications';
import { notifications } from '@perron/mobile/src/device/notifications';

const ALERT = { id: 'alight-0', title: 'Get off', body: 'Utrecht', data: { screen: 'LiveTrip' } };
const IMMEDIATE_TRIGGER =
  Platform.OS === 'android' ? { type: 'channel', channelId: 'trip-alerts' } : null;

function getNativeRequest() {
  const [id, content, trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
  return { id, content, trigger };
}

beforeEach(() => jest.clearAllMocks());

test('show delivers a time-sensitive notification at once', async () => {
  await notifications.show(ALERT);

  expect(getNativeRequest()).toMatchObject({
    id: 'alight-0',
    content: { title: 'Get off', data: ALERT.data, interruptionLevel: 'timeSensitive' },
    trigger: IMMEDIATE_TRIGGER,
  });
});

test('schedule sets a date trigger', async () => {
  const at = Date.now() + 3_600_000;

  await notifications.schedule({ ...ALERT, at });

  expect(getNativeRequest().trigger).toEqual({
    type: 'date',
    timestamp: at,
    channelId: 'trip-alerts',
  });
});

test('schedule delivers an overdue notification at once', async () => {
  await notifications.schedule({ ...ALERT, at: Date.now() - 1 });

  expect(getNativeRequest().trigger).toEqual(IMMEDIATE_TRIGGER);
});

test('cancel removes the scheduled notification by its id', async () => {
  await notifications.cancel('alight-0');

  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alight-0');
});

test('requestPermission creates a channel on Android only', async () => {
  permissions.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await notifications.requestPermission();

  expect(channelManager.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (response, expected) => {
  permissions.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('subscribeToOpen reports the notification that launched the app', () => {
  emitter.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: ALERT.data } } },
  });
  const onOpen = jest.fn();

  const unsubscribe = notifications.subscribeToOpen(onOpen);
  unsubscribe();

  expect(onOpen.mock.calls).toEqual([[ALERT.data]]);
});
