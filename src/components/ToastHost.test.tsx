import { act, render, screen } from '@testing-library/react-native';

import { showToast } from '@/stores/toast.store';

import { ToastHost } from './ToastHost';

jest.mock('expo-router', () => ({ usePathname: () => '/' }));

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => showToast({ message: 'First' }));
});
afterEach(() => {
  jest.useRealTimers();
});

test('hides a toast after 4 s', () => {
  expect(screen.getByText('First')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('First')).toBeNull();
});

test('gives a replacing toast its full duration', () => {
  act(() => jest.advanceTimersByTime(3000));

  act(() => showToast({ message: 'Second' }));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
