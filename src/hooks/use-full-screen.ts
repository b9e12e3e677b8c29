import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useFullScreenStore } from '@/stores/full-screen.store';

import { useHardwareBack } from './use-hardware-back';

export interface FullScreen {
  isFullScreen: boolean;
  enterFullScreen: () => void;
  exitFullScreen: () => void;
}

/**
 * The calling screen's landscape mode. Leaving the screen and Android's back button both end it.
 * With `closeScreen`, the screen has no portrait mode: it opens in full screen, and exiting calls `closeScreen`.
 */
export const useFullScreen = (closeScreen?: () => void): FullScreen => {
  const [isFullScreen, setIsFullScreen] = useState(closeScreen !== undefined);
  const enterFullScreen = useCallback(() => setIsFullScreen(true), []);
  const exitFullScreen = useCallback(
    () => (closeScreen ? closeScreen() : setIsFullScreen(false)),
    [closeScreen],
  );

  useHardwareBack(isFullScreen ? exitFullScreen : undefined);

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen) return;
      useFullScreenStore.setState({ isFullScreen: true });
      return () => {
        useFullScreenStore.setState({ isFullScreen: false });
        if (!closeScreen) setIsFullScreen(false);
      };
    }, [isFullScreen, closeScreen]),
  );

  return { isFullScreen, enterFullScreen, exitFullScreen };
};
