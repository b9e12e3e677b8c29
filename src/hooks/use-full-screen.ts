import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useFullScreenStore } from '@/stores/full-screen.store';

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

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen) return;
      useFullScreenStore.setState({ isFullScreen: true });
      const backSubscription =
        Platform.OS === 'android'
          ? BackHandler.addEventListener('hardwareBackPress', () => {
              exitFullScreen();
              return true;
            })
          : undefined;
      return () => {
        backSubscription?.remove();
        useFullScreenStore.setState({ isFullScreen: false });
        if (!closeScreen) setIsFullScreen(false);
      };
    }, [isFullScreen, exitFullScreen, closeScreen]),
  );

  return { isFullScreen, enterFullScreen, exitFullScreen };
};
