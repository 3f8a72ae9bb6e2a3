import { getAutoCloseTime } from '@perron/rules/swipe';
import { subMinutes } from 'date-fns/subMinutes';

import { showToast } from '../../components/toasts';
import { i18n } from '../../i18n/i18n';
import { getFormatters } from '../../i18n/useFormatters';
import { getNow } from '../../stores/clockStore';
import { useSwipeStore } from '../../stores/swipeStore';

const REMINDER_MINUTES_BEFORE_CLOSE = [180, 15];

function createNotifications(trip) {
  const { formatPrice, formatTime } = getFormatters();
  const closeTime = getAutoCloseTime(trip);
  const reminders = REMINDER_MINUTES_BEFORE_CLOSE.map((minutes) => ({
    id: `swipe-reminder-${minutes}`,
    title: i18n.t('swipe.reminderTitle'),
    body: i18n.t('swipe.reminder', { time: formatTime(closeTime) }),
    dueAt: subMinutes(closeTime, minutes),
  }));
  const closeNotice = {
    id: 'swipe-closed',
    title: i18n.t('swipe.closedTitle'),
    body: i18n.t('swipe.closedMessage', { price: formatPrice(trip.maximumFareCents) }),
    dueAt: closeTime,
  };
  return [...reminders, closeNotice];
}

function listUpcomingNotifications(trip) {
  return trip ? createNotifications(trip).filter(({ dueAt }) => dueAt > getNow()) : [];
}

/** The server cannot push to the phone, so the auto-close notice is scheduled in advance. */
async function replaceNotifications({ notifications, clock }, previousTrip, trip) {
  for (const { id } of listUpcomingNotifications(previousTrip)) await notifications.cancel(id);
  for (const { dueAt, ...content } of listUpcomingNotifications(trip)) {
    const at = clock.now() + (dueAt - getNow());
    await notifications.schedule({ ...content, at, data: { screen: 'Swipe' } });
  }
}

async function announceAutoCloseInApp({ notifications, vibration }) {
  if ((await notifications.getPermission()) === 'granted') return;
  showToast(i18n.t('swipe.closedTitle'), 'error');
  vibration.vibrate();
}

function getTripToRemindOf({ runningTrip, pendingSwipeOut }) {
  return pendingSwipeOut ? null : runningTrip;
}

async function handleStoreChange(device, state, previousState) {
  const trip = getTripToRemindOf(state);
  const previousTrip = getTripToRemindOf(previousState);
  if (trip?.id === previousTrip?.id) return;
  await replaceNotifications(device, previousTrip, trip);
  if (state.endedTrip?.status === 'auto_closed') await announceAutoCloseInApp(device);
}

/** Keeps the scheduled notifications in step with the running trip. Returns a stop function. */
export function startTripNotifications(device) {
  return useSwipeStore.subscribe((state, previousState) =>
    handleStoreChange(device, state, previousState).catch(device.crashReports.captureError),
  );
}
