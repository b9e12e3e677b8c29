import { AppState } from 'react-native';

/** Reports each return of the app to the foreground. Returns the unsubscribe function. */
export const subscribeToForeground = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};
