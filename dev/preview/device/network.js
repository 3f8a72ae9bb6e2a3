import { subscribeToKeys, usePreviewStore } from '../previewStore';
import { adoptServerTime } from './clock';

function isOnline() {
  return navigator.onLine && !usePreviewStore.getState().isOffline;
}

export const network = {
  subscribe(onChange) {
    const reportState = () => onChange(isOnline());
    const unsubscribe = subscribeToKeys(['isOffline'], reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    // NetInfo also reports the current state to a new subscriber.
    reportState();
    return () => {
      unsubscribe();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

/**
 * Wraps XMLHttpRequest, the transport of the app's API client. A request fails while offline, and
 * the Date header of a response reaches the stand-in clock before the app compares the two.
 */
export function interceptAppRequests() {
  window.XMLHttpRequest = class extends window.XMLHttpRequest {
    send(body) {
      if (!isOnline()) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
        return;
      }
      const requestedAt = Date.now();
      this.addEventListener('load', () =>
        adoptServerTime(this.getResponseHeader('Date'), requestedAt),
      );
      super.send(body);
    }
  };
}
