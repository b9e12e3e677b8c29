import { act, render, screen } from '@testing-library/react-native';
import { usePathname } from 'expo-router';

import { showToast } from '@/stores/toast.store';

import { ToastHost } from './ToastHost';

jest.mock('expo-router', () => ({ usePathname: jest.fn(() => '/') }));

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

test('sits lower on Live, clear of the talk button', () => {
  const getBottomOffset = () => screen.root.props.style.bottom;
  const usualOffset = getBottomOffset();

  usePathname.mockReturnValueOnce('/live/camera');
  screen.rerender(<ToastHost />);

  expect(getBottomOffset()).toBeLessThan(usualOffset);
});
