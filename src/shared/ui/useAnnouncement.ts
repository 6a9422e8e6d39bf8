import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones' screen readers do not speak an `alert` when it appears, as a browser's do. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
