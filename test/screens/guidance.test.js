import { focusManager } from '@tanstack/react-query';
import { apiClient } from '@perron/mobile/src/api/client';
import { queryClient } from '@perron/mobile/src/api/queryClient';
import { getGuidance } from '@perron/mobile/src/guidance/guidance';
import { useAuthStore } from '@perron/mobile/src/stores/authStore';
import { setDeviceClock, useClockStore } from '@perron/mobile/src/stores/clockStore';
import { useGuidanceStore } from '@perron/mobile/src/stores/guidanceStore';
import { useTicketStore } from '@perron/mobile/src/stores/ticketStore';
import {
  createJourney,
  createLiveState,
  createRide,
  formatInstant,
  parseTime,
} from '@perron/rules/guidance/testJourneys';
import { createFakeDevice } from './support/fakeDevice';

const CALLS = 'A 08:00, B 08:10, C 08:14';
const GET_OFF_TITLE = 'Get off at the next stop';

/** A locked phone: no screen and no timers, only background wakes and scheduled notifications. */
function createLockedPhone() {
  const { device } = createFakeDevice({});
  const scheduledById = new Map();
  const deliveredTitles = [];
  let time = parseTime('08:01');
  let onWake = null;

  device.clock.now = () => time;
  device.notifications.show = async ({ title }) => deliveredTitles.push(title);
  device.notifications.schedule = async (notification) =>
    scheduledById.set(notification.id, notification);
  device.notifications.cancel = async (id) => scheduledById.delete(id);
  device.backgroundUpdates.subscribe = (listener) => {
    onWake = listener;
    return () => {
      onWake = null;
    };
  };

  function advanceTo(clockTime) {
    time = parseTime(clockTime);
    for (const { id, title } of [...scheduledById.values()].filter(({ at }) => at <= time)) {
      scheduledById.delete(id);
      deliveredTitles.push(title);
    }
  }

  function wakeAt(clockTime) {
    advanceTo(clockTime);
    return onWake();
  }

  return { device, deliveredTitles, advanceTo, wakeAt };
}

describe('guidance on a locked phone', () => {
  let phone;
  let serverState;

  function setServerRide(overrides) {
    serverState.journey = createJourney(createRide(CALLS, overrides));
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    serverState = { journey: createJourney(createRide(CALLS)), tickets: [], isReachable: true };
    apiClient.defaults.adapter = async () => {
      if (!serverState.isReachable) throw new Error('Network Error');
      return { status: 200, headers: {}, data: serverState };
    };
    phone = createLockedPhone();
    setDeviceClock(phone.device.clock);
    await getGuidance(phone.device).start(serverState.journey);
  });

  afterEach(async () => {
    await getGuidance(phone.device).end();
    queryClient.clear();
    [useAuthStore, useClockStore, useTicketStore].forEach((store) =>
      store.setState(store.getInitialState()),
    );
    jest.useRealTimers();
    expect(phone.device.crashReports.captureError).not.toHaveBeenCalled();
  });

  test('alerts at the wake on which the vehicle has left the stop before', async () => {
    setServerRide({ live: createLiveState('08:10', 1) });

    await phone.wakeAt('08:10:05');

    expect(phone.deliveredTitles).toEqual([GET_OFF_TITLE]);
  });

  test('alerts once, however many wakes follow or overlap', async () => {
    setServerRide({ live: createLiveState('08:10', 1) });

    await Promise.all([phone.wakeAt('08:10:05'), phone.wakeAt('08:10:05')]);
    await phone.wakeAt('08:13');

    expect(phone.deliveredTitles).toEqual([GET_OFF_TITLE]);
  });

  test('alerts from the schedule without a wake, and not again at the next wake', async () => {
    phone.advanceTo('08:12:30');
    expect(phone.deliveredTitles).toEqual([GET_OFF_TITLE]);

    setServerRide({ live: createLiveState('08:13', 1) });
    await phone.wakeAt('08:13');

    expect(phone.deliveredTitles).toEqual([GET_OFF_TITLE]);
  });

  test('cancels a notification that the system still holds after the arrival', async () => {
    const cancel = jest.spyOn(phone.device.notifications, 'cancel');
    await phone.wakeAt('08:13');
    expect(cancel).not.toHaveBeenCalled();

    await phone.wakeAt('08:14');

    expect(cancel).toHaveBeenCalledWith(expect.stringContaining('get-off'));
  });

  test('moves the scheduled alert with a delay', async () => {
    setServerRide({ delayMinutes: 6 });
    await phone.wakeAt('08:07');

    phone.advanceTo('08:17');
    expect(phone.deliveredTitles).toEqual([]);
    phone.advanceTo('08:18:30');
    expect(phone.deliveredTitles).toEqual([GET_OFF_TITLE]);
  });

  test('schedules by the server clock when the phone is five minutes behind', async () => {
    useClockStore.setState({ serverOffsetMs: 5 * 60_000 });
    await phone.wakeAt('08:02');

    phone.advanceTo('08:07:30');

    expect(phone.deliveredTitles).toEqual([GET_OFF_TITLE]);
  });

  test('alerts two minutes before arrival while the server is unreachable', async () => {
    serverState.isReachable = false;

    await phone.wakeAt('08:12');

    expect(phone.deliveredTitles).toEqual([GET_OFF_TITLE]);
  });

  test('announces a platform change once', async () => {
    setServerRide({ plannedArrivalPlatform: '5', arrivalPlatform: '7' });

    await phone.wakeAt('08:02');
    await phone.wakeAt('08:03');

    expect(phone.deliveredTitles).toEqual(['Platform change']);
  });

  test('replaces the getting-off alert with a warning when the stop is skipped', async () => {
    setServerRide({ notices: [{ type: 'alighting_skipped' }] });

    await phone.wakeAt('08:02');
    phone.advanceTo('08:14');

    expect(phone.deliveredTitles).toEqual(['IC train · Stop skipped']);
  });

  test('vibrates once when notifications are denied', async () => {
    phone.device.notifications.getPermission.mockResolvedValue('denied');

    await phone.wakeAt('08:12');
    await phone.wakeAt('08:13');

    expect(phone.device.vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(phone.deliveredTitles).toEqual([]);
  });

  test('replaces the saved ticket when the journey arrives later', async () => {
    const ticket = {
      journeyId: serverState.journey.id,
      validUntil: formatInstant('09:14'),
      qrPayload: 'first',
    };
    useAuthStore.setState({ status: 'signedIn' });
    useTicketStore.setState({ tickets: [ticket] });
    serverState.tickets = [{ ...ticket, validUntil: formatInstant('09:20'), qrPayload: 'second' }];
    setServerRide({ delayMinutes: 6 });

    await phone.wakeAt('08:07');

    expect(useTicketStore.getState().tickets).toEqual(serverState.tickets);
  });

  test('keeps background updates on until the arrival', async () => {
    await phone.wakeAt('08:13');
    expect(phone.device.backgroundUpdates.start).toHaveBeenCalledTimes(1);
    expect(phone.device.backgroundUpdates.stop).not.toHaveBeenCalled();

    await phone.wakeAt('08:14');

    expect(phone.device.backgroundUpdates.stop).toHaveBeenCalledTimes(1);
  });

  test('starts background updates again in the foreground, where a refused start can succeed', async () => {
    focusManager.setFocused(true);
    await phone.wakeAt('08:02');

    expect(phone.device.backgroundUpdates.start).toHaveBeenCalledTimes(2);
  });

  test('stops the background updates of an earlier process when no journey is stored', async () => {
    await getGuidance(phone.device).end();
    const { device } = createFakeDevice({});

    await getGuidance(device).resume();

    expect(device.backgroundUpdates.stop).toHaveBeenCalledTimes(1);
  });

  test('ends by itself half an hour after the arrival', async () => {
    await phone.wakeAt('08:45');

    expect(useGuidanceStore.getState().journey).toBeNull();
  });
});
