import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver and TalkBack speak `message` on mount and on each change. */
export const useAnnouncement = (message: string): void => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
