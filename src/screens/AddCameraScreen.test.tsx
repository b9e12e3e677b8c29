import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { router } from 'expo-router';

import { getCameras } from '@/stores/cameras.store';
import { buildCamera, CAMERA_ID } from '@/testing/builders';
import { buildErrorReply, mockRelay, type Reply } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { AddCameraScreen } from './AddCameraScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));
jest.mock('@/actions/refresh', () => ({
  refreshCamera: jest.fn(async () => {}),
}));

const LINK_ROUTE = 'POST /cameras/link';
const LINK_REPLY = {
  data: { id: CAMERA_ID, deviceToken: 'token', model: 'Sunpost S1' },
};

const submitForm = (reply: Reply, code = 'k7m2 9xq4-tb8r') => {
  const relay = mockRelay();
  relay.on(LINK_ROUTE, reply);
  render(<AddCameraScreen />);
  fireEvent.changeText(screen.getByLabelText('Activation code'), code);
  fireEvent.changeText(screen.getByLabelText('Name'), 'North field');
  fireEvent.press(screen.getByRole('button', { name: 'Add camera' }));
  return relay;
};

test('links the camera and opens its setup', async () => {
  submitForm(LINK_REPLY);

  await waitFor(() =>
    expect(router.navigate).toHaveBeenCalledWith(`/setup/${CAMERA_ID}`),
  );
  expect(getCameras()).toMatchObject([{ name: 'North field' }]);
});

test.each<[string, Reply]>([
  ['Unknown code', buildErrorReply(404, 'unknown_code')],
  [
    'Code already used on 5 phones',
    buildErrorReply(409, 'phone_limit_reached'),
  ],
  ['Already added', buildErrorReply(409, 'already_added')],
  [
    'Too many attempts. Try again in a minute.',
    buildErrorReply(429, 'rate_limited'),
  ],
  ['No network', 'network'],
])('shows "%s" and stores no camera', async (message, reply) => {
  submitForm(reply);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getCameras()).toEqual([]);
});

test('rejects a short code without a request', async () => {
  const relay = submitForm(LINK_REPLY, 'K7M2');

  expect(
    await screen.findByText('The code has 12 characters'),
  ).toBeOnTheScreen();
  expect(relay.requests).toEqual([]);
});

test('retries with the typed values after a timeout', async () => {
  const relay = submitForm('timeout');
  const retryButton = await screen.findByRole('button', {
    name: 'Retry',
    busy: false,
  });
  relay.on(LINK_ROUTE, LINK_REPLY);

  fireEvent.press(retryButton);

  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  expect(getCameras()).toMatchObject([{ name: 'North field' }]);
});

test('refuses an eleventh camera', async () => {
  for (let index = 0; index < 10; index += 1)
    seedCamera({ camera: buildCamera({ id: `other-${index}` }) });

  render(<AddCameraScreen />);

  expect(await screen.findByText(/already has 10 cameras/)).toBeOnTheScreen();
});

test('fills the name from a suggestion', async () => {
  render(<AddCameraScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Paddock' }));

  expect(await screen.findByDisplayValue('Paddock')).toBeOnTheScreen();
});

test('suggests no name that a camera already has', () => {
  seedCamera({ camera: buildCamera({ name: 'Paddock' }) });

  render(<AddCameraScreen />);

  expect(screen.queryByRole('button', { name: 'Paddock' })).toBeNull();
});

test('sends one request when submitted twice', async () => {
  const relay = submitForm(LINK_REPLY);

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  await waitFor(() => expect(router.navigate).toHaveBeenCalled());
  expect(relay.getRequests(LINK_ROUTE)).toHaveLength(1);
});

test('regroups the code when its field loses focus', async () => {
  render(<AddCameraScreen />);
  const field = screen.getByLabelText('Activation code');
  fireEvent.changeText(field, 'K7M29XQ4');
  fireEvent.changeText(field, 'K7M-9XQ4');

  fireEvent(field, 'blur');

  expect(await screen.findByDisplayValue('K7M9-XQ4')).toBeOnTheScreen();
});

test('keeps a typed code after the screen is left', async () => {
  await renderScreen(<AddCameraScreen />);
  fireEvent.changeText(screen.getByLabelText('Activation code'), 'K7M');
  screen.unmount();

  await renderScreen(<AddCameraScreen />);

  expect(screen.getByLabelText('Activation code')).toHaveDisplayValue('K7M');
});

test('opens empty after a camera was linked', async () => {
  submitForm(LINK_REPLY);
  await waitFor(() => expect(router.navigate).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Add camera', busy: false });
  screen.unmount();

  await renderScreen(<AddCameraScreen />);

  expect(screen.getByLabelText('Activation code')).toHaveDisplayValue('');
});
