import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { markListSeen } from '@/actions/seen-passages';
import type { Passage } from '@/api/types';
import { subscribeToAppState } from '@/services/app-state.service';

import { useIsScreenVisible } from './use-is-screen-visible';

/**
 * Marks the last `shownPassages` that were on screen as seen when the owner leaves the Passages tab,
 * the camera or the app. Passage Detail opens above the tab, so the other dots are there on return.
 */
export const useMarkSeenOnLeave = (
  shownPassages: readonly Passage[] | undefined,
): void => {
  const isVisible = useIsScreenVisible();
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'passages',
  );
  const lastShownPassages = useRef<readonly Passage[]>([]);

  useEffect(() => {
    if (isVisible && shownPassages) lastShownPassages.current = shownPassages;
  }, [isVisible, shownPassages]);

  useEffect(() => {
    if (!isTabSelected) return;
    const markSeen = () => markListSeen(lastShownPassages.current);
    const unsubscribe = subscribeToAppState((state) => {
      if (state === 'background') markSeen();
    });
    return () => {
      unsubscribe();
      markSeen();
    };
  }, [isTabSelected]);
};
