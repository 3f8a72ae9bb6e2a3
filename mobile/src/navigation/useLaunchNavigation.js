import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { getPendingOrderId } from '../stores/purchaseStore';
import { openTab } from './openTab';
import { TAB_SCREENS } from './screens';

/** Once the navigator `isReady`, opens the screen of a pending order or a tapped notification. */
export function useLaunchNavigation(navigationRef, isReady) {
  const { notifications } = useDevice();

  useEffect(() => {
    if (!isReady) return undefined;

    // The system can end the app while the traveller pays in a bank's app.
    const orderId = getPendingOrderId();
    if (orderId) navigationRef.navigate('PaymentConfirmation', { orderId });

    return notifications.subscribeToOpen(({ screen, params }) => {
      if (screen in TAB_SCREENS) openTab(navigationRef, screen);
      else navigationRef.navigate(screen, params);
    });
  }, [isReady, navigationRef, notifications]);
}
