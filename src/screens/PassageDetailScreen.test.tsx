import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { getDeviceServices } from '@/services/device.service';
import { useConnectionStore } from '@/stores/connection.store';
import { useToastStore } from '@/stores/toast.store';
import { buildPassage, CAMERA_ID } from '@/testing/builders';
import { advanceTime, pressButton } from '@/testing/interactions';
import {
  buildErrorReply,
  deferReply,
  JPEG_REPLY,
  mockRelay,
} from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import { PassageDetailScreen } from './PassageDetailScreen';

const getTimeToday = (hour, minute, second = 0) =>
  new Date(2027, 0, 10, hour, minute, second).toISOString();

const PICKUP = buildPassage({
  at: getTimeToday(15, 58),
  category: 'vehicle',
  sentence: 'A pickup arrives.',
});
const VISITOR = buildPassage({
  at: getTimeToday(16, 5, 12),
  category: 'person',
  sentence: 'Someone walks by.',
});
const HORSE = buildPassage({ at: getTimeToday(17, 42) });
const VISITOR_ROUTE = `GET /cameras/${CAMERA_ID}/passages/${VISITOR.id}`;

let relay;

const swipePhoto = async (translationX) => {
  fireEvent(screen.getByTestId('photo-viewer'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 180 } },
  });
  await advanceTime();
  fireGestureHandler(getByGestureTestId('photo-pan'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
  await advanceTime();
};

const openVisitor = async () => {
  renderRouter(
    {
      index: () => null,
      replay: () => null,
      'live/[cameraId]': () => null,
      'passage/[cameraId]/[passageId]': PassageDetailScreen,
    },
    { initialUrl: `/passage/${CAMERA_ID}/${VISITOR.id}` },
  );
  await advanceTime();
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 17, 48) });
  relay = mockRelay();
  [PICKUP, VISITOR, HORSE].forEach(({ photoUrl, thumbUrl }) => {
    relay.on(`GET ${photoUrl}`, JPEG_REPLY);
    relay.on(`GET ${thumbUrl}`, JPEG_REPLY);
  });
});

describe('a cached passage', () => {
  beforeEach(async () => {
    seedCamera({ passages: [HORSE, VISITOR, PICKUP] });
    await openVisitor();
  });

  test('shows its sentence, category and time', () => {
    expect(
      screen.getByRole('heading', { name: 'Someone walks by.' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Person')).toBeOnTheScreen();
    expect(screen.getByText('Today at 16:05:12')).toBeOnTheScreen();
  });

  test('switches to a neighbour', async () => {
    await pressButton('15:58, A pickup arrives.');

    expect(
      screen.getByRole('heading', { name: 'A pickup arrives.' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['the later passage after a swipe to the left', -200, HORSE],
    ['the earlier passage after a swipe to the right', 200, PICKUP],
    ['the same passage after a short drag', 30, VISITOR],
  ])('shows %s', async (_, translationX, { sentence }) => {
    await swipePhoto(translationX);

    expect(screen.getByRole('heading', { name: sentence })).toBeOnTheScreen();
  });

  test('steps to the last passage, and no further, in full screen', async () => {
    await pressButton('Full screen');

    await pressButton('Next passage');

    expect(screen.getByText('17:42')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next passage' })).toBeDisabled();
  });

  test('shares its photo file, named by camera and time', async () => {
    await pressButton('Share photo');

    expect(getDeviceServices().sharing.sharePhoto).toHaveBeenCalledWith(
      expect.stringMatching(new RegExp(`^file:.*${VISITOR.id}.photo`)),
      'North field 2027-01-10 16.05.12.jpg',
    );
  });

  test('opens Replay 10 s before it', async () => {
    await pressButton('Watch in replay');

    expect(screen).toHavePathname('/replay');
    expect(screen).toHaveSearchParams({ at: getTimeToday(16, 5, 2) });
  });

  test('opens the live view of its camera', async () => {
    await pressButton('Watch live');

    expect(screen).toHavePathname(`/live/${CAMERA_ID}`);
  });

  test('disables streaming, and says why, while the phone is offline', async () => {
    act(() => useConnectionStore.setState({ hasNetwork: false }));
    await advanceTime();

    expect(
      screen.getByRole('button', { name: 'Watch in replay' }),
    ).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Watch live' })).toBeDisabled();
    expect(screen.getByText('This phone is offline')).toBeOnTheScreen();
  });
});

describe('a passage that is not cached', () => {
  beforeEach(() => void seedCamera());

  test('is fetched', async () => {
    relay.on(VISITOR_ROUTE, { data: VISITOR });

    await openVisitor();

    expect(
      screen.getByRole('heading', { name: 'Someone walks by.' }),
    ).toBeOnTheScreen();
  });

  test('is reported as gone when the relay no longer has it', async () => {
    relay.on(VISITOR_ROUTE, buildErrorReply(404, 'not_found'));

    await openVisitor();

    expect(
      screen.getByText('This passage is no longer available'),
    ).toBeOnTheScreen();
  });

  test('can be retried after a timeout', async () => {
    relay.on(VISITOR_ROUTE, 'timeout');
    await openVisitor();
    relay.on(VISITOR_ROUTE, { data: VISITOR });

    await pressButton('Retry');

    expect(
      screen.getByRole('heading', { name: 'Someone walks by.' }),
    ).toBeOnTheScreen();
  });
});

test('says so when the camera was removed', async () => {
  await openVisitor();

  expect(screen.getByText('This camera is no longer linked')).toBeOnTheScreen();
});

test('says so when a missing photo cannot be shared', async () => {
  relay.on(`GET ${VISITOR.photoUrl}`, buildErrorReply(404, 'not_found'));
  seedCamera({ passages: [VISITOR] });
  await openVisitor();

  await pressButton('Share photo');

  expect(useToastStore.getState().toast.message).toBe(
    'The photo could not be shared',
  );
});

test('says that the thumbnail stands in for a full photo that failed', async () => {
  relay.on(`GET ${VISITOR.photoUrl}`, 'timeout');
  seedCamera({ passages: [VISITOR] });

  await openVisitor();

  expect(screen.getByText('Full photo unavailable')).toBeOnTheScreen();
});

test('says that the full photo is loading, until it arrives', async () => {
  const reply = deferReply();
  relay.on(`GET ${VISITOR.photoUrl}`, reply.handler);
  seedCamera({ passages: [VISITOR] });
  await openVisitor();
  expect(screen.getByText('Loading full photo…')).toBeOnTheScreen();

  reply.resolve(JPEG_REPLY);
  await advanceTime();

  expect(screen.queryByText('Loading full photo…')).toBeNull();
});
