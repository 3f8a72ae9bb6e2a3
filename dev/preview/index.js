import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { startClockSync } from './device/clock';
import { interceptAppRequests } from './device/network';
import { startNotificationDelivery } from './device/notifications';
import Preview from './Preview';

async function startPreview() {
  interceptAppRequests();
  await startClockSync();
  startNotificationDelivery();
  registerRootComponent(Preview);
}

// A payment popup returns to this page only to report its URL to the window that opened it.
const isPaymentPopup = window.opener !== null && maybeCompleteAuthSession().type === 'success';
if (!isPaymentPopup) startPreview();
