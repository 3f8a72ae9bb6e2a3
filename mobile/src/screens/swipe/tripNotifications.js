import { getAutoCloseTime } from '@perron/rules/swipe';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { showToast } from '../../components/toasts';
import { i18n } from '../../i18n/i18n';
import { getFormatters } from '../../i18n/useFormatters';
import { getDeviceTime, getNow } from '../../stores/clockStore';
import { useSwipeStore } from '../../stores/swipeStore';

const REMINDER_MINUTES_BEFORE_CLOSE = [180, 15];
const UNSENT_REMINDER_DELAY_MINUTES = 30;

function createRunningTripNotifications(trip) {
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

/** A suspended app cannot send a stored swipe-out, so the traveller must open it again. */
function createUnsentReminder({ endedAt }) {
  return {
    id: 'swipe-unsent',
    title: i18n.t('swipe.swipedOut'),
    body: i18n.t('swipe.swipeOutSaved'),
    dueAt: addMinutes(endedAt, UNSENT_REMINDER_DELAY_MINUTES),
  };
}

function createNotifications({ runningTrip, pendingSwipeOut }) {
  if (pendingSwipeOut) return [createUnsentReminder(pendingSwipeOut)];
  return runningTrip ? createRunningTripNotifications(runningTrip) : [];
}

function listUpcomingNotifications(swipeState) {
  return createNotifications(swipeState).filter(({ dueAt }) => dueAt > getNow());
}

/** The server cannot push to the phone, so the auto-close notice is scheduled in advance. */
async function replaceNotifications(notifications, state, previousState) {
  for (const { id } of listUpcomingNotifications(previousState)) await notifications.cancel(id);
  for (const { dueAt, ...content } of listUpcomingNotifications(state)) {
    await notifications.schedule({
      ...content,
      at: getDeviceTime(dueAt),
      data: { screen: 'Swipe' },
    });
  }
}

async function handleTripChange({ notifications, vibration }, state, previousState) {
  const permission = await notifications.getPermission();
  // A traveller who skipped the prompt in onboarding would get no reminder to swipe out.
  if (state.runningTrip && permission === 'undetermined') await notifications.requestPermission();
  await replaceNotifications(notifications, state, previousState);
  if (state.endedTrip?.status === 'auto_closed' && permission !== 'granted') {
    showToast(i18n.t('swipe.closedTitle'), 'error');
    await vibration.vibrate();
  }
}

function hasTripChanged(state, previousState) {
  return (
    state.runningTrip?.id !== previousState.runningTrip?.id ||
    state.pendingSwipeOut?.endedAt !== previousState.pendingSwipeOut?.endedAt
  );
}

/** Keeps the scheduled notifications in step with the running trip. Returns a stop function. */
export function startTripNotifications(device) {
  // Changes are queued, so that a cancellation cannot overtake the scheduling that it undoes.
  let changeQueue = Promise.resolve();
  return useSwipeStore.subscribe((state, previousState) => {
    if (!hasTripChanged(state, previousState)) return;
    changeQueue = changeQueue
      .then(() => handleTripChange(device, state, previousState))
      .catch(device.crashReports.captureError);
  });
}
