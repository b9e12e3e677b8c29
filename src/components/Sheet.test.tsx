import { render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { Sheet } from './Sheet';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

test('is shown only while its screen is in front', () => {
  const createSheet = () => (
    <Sheet visible title="Rename" onClose={jest.fn()} />
  );
  useIsFocused.mockReturnValue(false);
  render(createSheet());
  expect(screen.queryByText('Rename')).toBeNull();

  useIsFocused.mockReturnValue(true);
  screen.rerender(createSheet());

  expect(screen.getByText('Rename')).toBeOnTheScreen();
});
