import { usePreviewStore } from '../previewStore';
import { clock } from './clock';

const DELIVERY_INTERVAL_MS = 1000;
const MAX_DELIVERED_COUNT = 20;

const openListeners = new Set();

async function getPermission() {
  return usePreviewStore.getState().notificationPermission;
}

async function requestPermission() {
  if ((await getPermission()) === 'undetermined') {
    usePreviewStore.setState({ notificationPermission: 'granted' });
  }
  return getPermission();
}

async function show({ id, title, body, data }) {
  const { notificationPermission, deliveredNotifications } = usePreviewStore.getState();
  if (notificationPermission !== 'granted') return;
  const sequenceNumber = (deliveredNotifications[0]?.sequenceNumber ?? 0) + 1;
  const notification = { id, title, body, data, sequenceNumber, deliveredAt: clock.now() };
  usePreviewStore.setState({
    deliveredNotifications: [notification, ...deliveredNotifications].slice(0, MAX_DELIVERED_COUNT),
  });
}

function getScheduledExcept(id) {
  const { scheduledNotifications } = usePreviewStore.getState();
  return scheduledNotifications.filter((notification) => notification.id !== id);
}

async function schedule(notification) {
  usePreviewStore.setState({
    scheduledNotifications: [...getScheduledExcept(notification.id), notification],
  });
}

async function cancel(id) {
  usePreviewStore.setState({ scheduledNotifications: getScheduledExcept(id) });
}

function subscribeToOpen(onOpen) {
  openListeners.add(onOpen);
  return () => {
    openListeners.delete(onOpen);
  };
}

function deliverDueNotifications() {
  const dueNotifications = usePreviewStore
    .getState()
    .scheduledNotifications.filter((notification) => notification.at <= clock.now())
    .sort((first, second) => first.at - second.at);
  for (const notification of dueNotifications) {
    cancel(notification.id);
    show(notification);
  }
}

/** Delivers scheduled notifications on the dev clock, as a phone's operating system would. */
export function startNotificationDelivery() {
  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);
}

export function openNotification(notification) {
  openListeners.forEach((onOpen) => onOpen(notification.data));
}

export const notifications = {
  getPermission,
  requestPermission,
  show,
  schedule,
  cancel,
  subscribeToOpen,
};
