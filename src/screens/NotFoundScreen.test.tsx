import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderScreen } from '@/testing/render';

import { NotFoundScreen } from './NotFoundScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

test('leads back to Home', async () => {
  await renderScreen(<NotFoundScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(router.dismissTo).toHaveBeenCalledWith('/');
});
