import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `message` whenever it changes. VoiceOver has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
