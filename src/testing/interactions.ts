import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button, and flushes the promises that the press starts. */
export const pressButton = (name: string | RegExp): Promise<void> =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Needs fake timers. */
export const advanceTime = (durationMs = 0): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
