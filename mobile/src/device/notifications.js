import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n/i18n';

const CHANNEL_ID = 'trip-alerts';

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 shows no permission prompt until a channel exists. Saving the channel again renames
// it in the current language.
async function saveAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('device.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

// Android 13 reports the status "denied" before the first prompt, so canAskAgain decides.
function toPermission({ status, canAskAgain }) {
  if (status === 'granted') return status;
  return canAskAgain ? 'undetermined' : 'denied';
}

async function submitNotification({ id, title, body, data = {} }, trigger) {
  await saveAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

export const notifications = {
  async getPermission() {
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await saveAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  show(notification) {
    return submitNotification(notification, {});
  },

  schedule(notification) {
    // iOS converts a date trigger to an interval in seconds, and rejects one that is not positive.
    const isDue = notification.at - Date.now() < 2000;
    const trigger = {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.at,
    };
    return submitNotification(notification, isDue ? {} : trigger);
  },

  cancel(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  },

  subscribeToOpen(onOpen) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onOpen(response.notification.request.content.data);
    }

    // The tap that launched the app happened before any listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
