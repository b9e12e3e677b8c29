import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { DetectionSettings } from '@/api/types';

const describeDetection = ({
  pending,
  enabled,
  level,
}: DetectionSettings): string => {
  if (pending) return 'Pending';
  return enabled ? `Detection on, at ${level}` : 'Detection off';
};

/** Has a screen reader speak each change of `detection` on the focused screen, but not its first value. */
export const useDetectionAnnouncement = (
  detection: DetectionSettings | undefined,
): void => {
  const isFocused = useIsFocused();
  const message = detection && describeDetection(detection);
  const previousMessage = useRef(message);

  useEffect(() => {
    const hasChanged =
      previousMessage.current !== undefined &&
      previousMessage.current !== message;
    if (isFocused && hasChanged && message)
      AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [isFocused, message]);
};
