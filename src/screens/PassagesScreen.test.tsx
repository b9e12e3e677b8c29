import { act, fireEvent, screen } from '@testing-library/react-native';

import { RelayError } from '@/api/errors';
import type { Passage } from '@/api/types';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { mergePassages } from '@/helpers/passage-list';
import { loadStateStores } from '@/stores/load-state.store';
import { getPassages, passagesStore } from '@/stores/passages.store';
import {
  buildCamera,
  buildDetection,
  buildPassage,
  CAMERA_ID,
  getPastTime,
} from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';
import { setTimeZone } from '@/testing/time-zone';

import { PassagesScreen } from './PassagesScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));
jest.mock('expo-router/react-navigation', () => ({
  useNavigationState: () => true,
}));
jest.mock('@/components/passages/PassagePhoto', () => ({
  PassagePhoto: jest.fn(() => null),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T17:48:00') });
});
afterEach(() => {
  jest.useRealTimers();
});

const buildAgedPassage = (ageMs: number, overrides: Partial<Passage> = {}) =>
  buildPassage({ at: getPastTime(ageMs), ...overrides });

const buildPassages = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    buildAgedPassage((index + 1) * 4 * MINUTE_MS),
  );

const renderPassages = async (passages: Passage[]) => {
  seedCamera({ passages });
  await renderScreen(<PassagesScreen />);
  // FlashList mounts the rows beyond the viewport a frame later.
  await advanceTime(100);
};

const receivePassage = (passage: Passage) =>
  act(() =>
    passagesStore.setValue(
      CAMERA_ID,
      mergePassages(getPassages(CAMERA_ID), [passage]),
    ),
  );

const scrollList = (y: number) =>
  fireEvent.scroll(screen.getByTestId('passage-list'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });

const getRows = () => screen.queryAllByLabelText(/\d\d:\d\d, \w+:/);

test('heads each day with its name', async () => {
  await renderPassages(
    [0, 1, 2].map((days) => buildAgedPassage(days * DAY_MS)),
  );

  const titles = new Set(
    screen.getAllByRole('heading').map(({ props }) => props.children),
  );

  expect([...titles]).toEqual([
    'Passages',
    'Today',
    'Yesterday',
    'Friday 8 January',
  ]);
});

test('keeps passages seconds apart as separate rows', async () => {
  await renderPassages([buildAgedPassage(1000), buildAgedPassage(6000)]);

  expect(getRows()).toHaveLength(2);
});

test('renames Today at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-10T23:59:50'));
  await renderPassages([buildAgedPassage(MINUTE_MS)]);

  await advanceTime(MINUTE_MS);

  expect(screen.queryAllByText('Today')).toEqual([]);
  expect(screen.getAllByText('Yesterday')).not.toEqual([]);
});

test('drops a row when it turns 14 days old', async () => {
  await renderPassages([buildAgedPassage(14 * DAY_MS - 10_000)]);
  expect(getRows()).toHaveLength(1);

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('No passages in the last 14 days')).toBeOnTheScreen();
});

test('filters by category', async () => {
  await renderPassages([
    buildAgedPassage(1000),
    buildAgedPassage(2000, { category: 'person', sentence: 'A visitor.' }),
  ]);

  fireEvent.press(screen.getByRole('radio', { name: 'People, 1' }));

  expect(getRows()).toHaveLength(1);
  expect(screen.getByText('A visitor.')).toBeOnTheScreen();
});

test('offers all passages when the filter matches none', async () => {
  await renderPassages(buildPassages(1));
  fireEvent.press(screen.getByRole('radio', { name: 'Vehicles, 0' }));

  fireEvent.press(screen.getByRole('button', { name: 'Show all passages' }));

  expect(getRows()).toHaveLength(1);
});

test('shows skeletons during the first load', async () => {
  seedCamera();
  loadStateStores.passages.setValue(CAMERA_ID, { isLoading: true });

  await renderScreen(<PassagesScreen />);

  expect(screen.getByLabelText('Loading passages')).toBeOnTheScreen();
});

test.each([0, 1])(
  'offers Retry and keeps %d cached rows after a timeout',
  async (rowCount) => {
    await renderPassages(buildPassages(rowCount));

    act(() =>
      loadStateStores.passages.setValue(CAMERA_ID, {
        isLoading: false,
        error: new RelayError('timeout'),
      }),
    );

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getRows()).toHaveLength(rowCount);
  },
);

test('marks only passages since the link as new', async () => {
  seedCamera({
    camera: buildCamera({ linkedAt: getPastTime(5 * MINUTE_MS) }),
    passages: buildPassages(2),
  });

  await renderScreen(<PassagesScreen />);

  expect(screen.getAllByLabelText(/^New, /)).toHaveLength(1);
});

test('clears the dots once the list has been left', async () => {
  await renderPassages(buildPassages(2));
  screen.unmount();

  await renderScreen(<PassagesScreen />);

  expect(screen.queryAllByLabelText(/^New, /)).toEqual([]);
});

test('counts a passage that arrives above the visible rows', async () => {
  await renderPassages(buildPassages(30));
  scrollList(900);

  receivePassage(buildAgedPassage(0));

  expect(
    screen.getByRole('button', { name: '1 new passage' }),
  ).toBeOnTheScreen();
});

test('mounts a bounded number of rows of 4,200', async () => {
  await renderPassages(buildPassages(4200));

  expect(getRows().length).toBeGreaterThan(5);
  expect(getRows().length).toBeLessThan(30);
});

test('an arriving passage re-renders no other row', async () => {
  await renderPassages(buildPassages(4200));
  const passage = buildAgedPassage(0);
  jest.mocked(PassagePhoto).mockClear();

  receivePassage(passage);

  expect(
    jest.mocked(PassagePhoto).mock.calls.map(([props]) => props.passage),
  ).toEqual([passage]);
});

test('shows "Detection off" above the list', async () => {
  seedCamera({ detection: buildDetection({ enabled: false }) });

  await renderScreen(<PassagesScreen />);

  expect(screen.getByText('Detection off')).toBeOnTheScreen();
});

test('keeps the dot of a passage that a filter hid', async () => {
  await renderPassages(buildPassages(1));
  fireEvent.press(screen.getByRole('radio', { name: 'Animals, 1' }));
  receivePassage(buildAgedPassage(0, { category: 'person' }));
  screen.unmount();

  await renderScreen(<PassagesScreen />);

  expect(screen.getByLabelText(/^New, .*Person/)).toBeOnTheScreen();
});

test('regroups the days after a change of time zone', async () => {
  setTimeZone('UTC');
  jest.setSystemTime(new Date('2027-01-10T17:48:00Z'));
  await renderPassages([buildPassage({ at: '2027-01-10T02:00:00Z' })]);

  setTimeZone('America/Chicago');
  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText('Yesterday, 1 passage')).toBeOnTheScreen();
});
