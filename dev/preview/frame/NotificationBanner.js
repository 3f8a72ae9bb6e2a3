import { useEffect, useState } from 'react';

import { openNotification } from '../device/notifications';
import { subscribeToKeys, usePreviewStore } from '../previewStore';

const VISIBLE_DURATION_MS = 6000;

/** Draws each newly delivered notification at the top of the screen, as a phone does. */
export default function NotificationBanner() {
  const [notification, setNotification] = useState(null);

  useEffect(
    () =>
      subscribeToKeys(['deliveredNotifications'], () =>
        setNotification(usePreviewStore.getState().deliveredNotifications[0]),
      ),
    [],
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => setNotification(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notification]);

  function handleClick() {
    setNotification(null);
    openNotification(notification);
  }

  if (!notification) return null;
  return (
    <section key={notification.sequenceNumber} aria-label="Phone notification" aria-live="polite">
      <button type="button" className="notification" dir="auto" onClick={handleClick}>
        <img src="/favicon.svg" alt="" />
        <span>
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
        </span>
      </button>
    </section>
  );
}
