import { AppState, type AppStateStatus } from 'react-native';

/**
 * Returns the unsubscribe function. Under a permission prompt iOS reports `inactive`,
 * and Android reports `background`.
 */
export const subscribeToAppState = (
  listener: (state: AppStateStatus) => void,
): (() => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** Reports each return of the app to the foreground. Returns the unsubscribe function. */
export const subscribeToForeground = (listener: () => void): (() => void) =>
  subscribeToAppState((state) => {
    if (state === 'active') listener();
  });
