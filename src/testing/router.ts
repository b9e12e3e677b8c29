import { useEffect } from 'react';

// Replaces expo-router in a screen's test:
// jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  back: jest.fn(),
  dismissAll: jest.fn(),
  dismissTo: jest.fn(),
  setParams: jest.fn(),
  canGoBack: jest.fn(() => true),
  canDismiss: jest.fn(() => true),
};

export const useLocalSearchParams = jest.fn(() => ({}));
export const useIsFocused = jest.fn(() => true);
export const useNavigation = jest.fn(() => ({ isFocused: () => true }));
export const useScrollToTop = jest.fn();

export const useFocusEffect = (effect: () => void | (() => void)): void =>
  useEffect(() => effect(), [effect]);

export const Redirect = ({ href }: { href: string }): null => {
  useEffect(() => void router.replace(href), [href]);
  return null;
};
