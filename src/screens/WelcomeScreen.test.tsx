import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedCamera } from '@/testing/stores';

import { WelcomeScreen } from './WelcomeScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

test('opens Add Camera', () => {
  render(<WelcomeScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Add a camera' }));

  expect(router.push).toHaveBeenCalledWith('/add-camera');
});

test('redirects to Home when a camera is linked', () => {
  seedCamera();

  render(<WelcomeScreen />);

  expect(router.replace).toHaveBeenCalledWith('/');
});
