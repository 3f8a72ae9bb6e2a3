import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` when it appears or changes. A falsy `text` is ignored. */
export function useAnnouncement(text) {
  useEffect(() => {
    // role="alert" announces nothing on a phone, and aria-live works on Android only.
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
