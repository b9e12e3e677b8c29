import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useFullScreenStore } from '@/stores/full-screen.store';

export interface FullScreen {
  isFullScreen: boolean;
  enterFullScreen: () => void;
  exitFullScreen: () => void;
}

/** The calling screen's landscape mode. Leaving the screen and Android's back button both end it. */
export const useFullScreen = (isInitiallyFullScreen = false): FullScreen => {
  const [isFullScreen, setIsFullScreen] = useState(isInitiallyFullScreen);
  const enterFullScreen = useCallback(() => setIsFullScreen(true), []);
  const exitFullScreen = useCallback(() => setIsFullScreen(false), []);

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
        exitFullScreen();
      };
    }, [isFullScreen, exitFullScreen]),
  );

  return { isFullScreen, enterFullScreen, exitFullScreen };
};
