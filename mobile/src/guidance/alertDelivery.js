import { getAlerts } from '@perron/rules/guidance/alerts';
import { AccessibilityInfo } from 'react-native';
import { getDeviceTime, getNow } from '../stores/clockStore';
import { getGuidedJourney, useGuidanceStore } from '../stores/guidanceStore';
import { describeAlert } from './describeAlert';

// Android can deliver a scheduled notification late, so a running app shows an alert itself. The
// scheduled copy is the fallback, and trails by more than the interval between two wakes.
const FALLBACK_DELAY_MS = 20_000;

function createNotification(alert) {
  return { id: alert.id, ...describeAlert(alert), data: { screen: 'LiveTrip' } };
}

function createFallbackNotification(alert) {
  return { ...createNotification(alert), at: getDeviceTime(alert.at) + FALLBACK_DELAY_MS };
}

function markDelivered(alertId) {
  useGuidanceStore.setState(({ deliveredAlertIds, scheduledNotifications }) => ({
    deliveredAlertIds: [...deliveredAlertIds, alertId],
    scheduledNotifications: scheduledNotifications.filter(({ id }) => id !== alertId),
  }));
}

/** Counts each scheduled notification whose time has passed as delivered, and returns them. */
function recordFiredNotifications(deviceTime) {
  const { deliveredAlertIds, scheduledNotifications } = useGuidanceStore.getState();
  const firedNotifications = scheduledNotifications.filter(({ at }) => at <= deviceTime);
  const newIds = firedNotifications
    .map(({ id }) => id)
    .filter((id) => !deliveredAlertIds.includes(id));
  if (newIds.length > 0)
    useGuidanceStore.setState({ deliveredAlertIds: [...deliveredAlertIds, ...newIds] });
  return firedNotifications;
}

async function deliverAlert(device, alert, canNotify) {
  const notification = createNotification(alert);
  await device.notifications.cancel(alert.id);
  if (canNotify) {
    await device.notifications.show(notification);
  } else {
    await device.vibration.vibrate();
    AccessibilityInfo.announceForAccessibility(notification.title);
  }
  markDelivered(alert.id);
}

function isSameNotification(first, second) {
  return ['id', 'at', 'title', 'body'].every((key) => first[key] === second[key]);
}

function excludeNotifications(notifications, excluded) {
  return notifications.filter(
    (first) => !excluded.some((second) => isSameNotification(first, second)),
  );
}

async function replaceScheduledNotifications(device, notifications) {
  const { scheduledNotifications } = useGuidanceStore.getState();
  const outdated = excludeNotifications(scheduledNotifications, notifications);
  const added = excludeNotifications(notifications, scheduledNotifications);
  if (outdated.length === 0 && added.length === 0) return;

  for (const { id } of outdated) await device.notifications.cancel(id);
  for (const notification of added) await device.notifications.schedule(notification);
  useGuidanceStore.setState({ scheduledNotifications: notifications });
}

/**
 * Delivers each due alert of the guided journey once, and schedules the future ones. With no
 * journey it cancels everything. Calls must not overlap.
 */
export async function syncAlerts(device) {
  const canNotify = (await device.notifications.getPermission()) === 'granted';
  const journey = getGuidedJourney();
  const firedNotifications = journey ? recordFiredNotifications(device.clock.now()) : [];

  const now = getNow();
  const { deliveredAlertIds } = useGuidanceStore.getState();
  const alerts = journey ? getAlerts(journey, now, deliveredAlertIds) : [];
  const pendingAlerts = alerts.filter((alert) => !deliveredAlertIds.includes(alert.id));
  const dueAlerts = pendingAlerts.filter((alert) => alert.at <= now);
  const futureAlerts = pendingAlerts.filter((alert) => alert.at > now);

  for (const alert of dueAlerts) await deliverAlert(device, alert, canNotify);
  await replaceScheduledNotifications(device, [
    // The system may still be holding one of these, so it is cancelled once its alert has expired.
    ...firedNotifications.filter(({ id }) => alerts.some((alert) => alert.id === id)),
    ...(canNotify ? futureAlerts.map(createFallbackNotification) : []),
  ]);
}
