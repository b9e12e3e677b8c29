import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { markPassagesSeenUntil } from '@/actions/seen-passages';

/**
 * Marks passages up to `seenUntil` as seen when the owner leaves the Passages tab, the camera or
 * the app. Passage Detail opens above the tab, so the other dots are still there on return.
 */
export const useMarkSeenOnLeave = (
  cameraId: string,
  seenUntil: number,
): void => {
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'passages',
  );
  const markSeen = useEffectEvent(() =>
    markPassagesSeenUntil(cameraId, seenUntil),
  );

  useEffect(() => {
    if (!isTabSelected) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') markSeen();
    });
    return () => {
      subscription.remove();
      markSeen();
    };
  }, [isTabSelected]);
};
