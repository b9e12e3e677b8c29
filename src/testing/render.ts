import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

/** Renders `element` and flushes the promises that its effects start, such as photo and font loads. */
export const renderScreen = async (element: ReactElement): Promise<void> => {
  render(element);
  await act(async () => {});
};
