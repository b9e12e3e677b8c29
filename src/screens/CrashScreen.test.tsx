import { fireEvent, screen } from '@testing-library/react-native';

import { getDeviceServices } from '@/services/device.service';
import { renderScreen } from '@/testing/render';

import { CrashScreen } from './CrashScreen';

const error = new Error('render failed');

test('reports the error', async () => {
  await renderScreen(<CrashScreen error={error} retry={jest.fn()} />);

  expect(getDeviceServices().crashReporter.reportError).toHaveBeenCalledWith(
    error,
  );
});

test('retries the render', async () => {
  const retry = jest.fn();
  await renderScreen(<CrashScreen error={error} retry={retry} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(retry).toHaveBeenCalled();
});
