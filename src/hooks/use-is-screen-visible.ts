import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from '@/services/app-state.service';

// iOS reports `inactive` under a permission prompt or Control Centre, while the screen is still shown.
const getIsForeground = () => AppState.currentState !== 'background';

/** False while another screen covers this one or the app is in the background. */
export const useIsScreenVisible = (): boolean => {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    getIsForeground,
  );
  return isFocused && isForeground;
};
