import AsyncStorage from '@react-native-async-storage/async-storage';

import { passageSyncStore } from '@/stores/passage-sync.store';
import { getPassages } from '@/stores/passages.store';
import { flushPromises } from '@/testing/app';
import {
  buildPassage,
  CAMERA_ID,
  DAY_MS,
  getPastTime,
} from '@/testing/builders';
import { buildErrorReply, deferReply, mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import { storePassages } from './passage-cache';
import { loadPassage, syncPassages } from './passages';

jest.useFakeTimers();

const ROUTE = `GET /cameras/${CAMERA_ID}/passages`;
const newer = buildPassage({ at: getPastTime(1000) });
const older = buildPassage({ at: getPastTime(2 * DAY_MS) });
const FIRST_PAGE = {
  data: { passages: [newer], nextCursor: 'second', nextSince: 2 },
};
const LAST_PAGE = {
  data: { passages: [older], nextCursor: null, nextSince: 2 },
};

let relay;
const servePages = (getLastPage = () => LAST_PAGE) =>
  relay.on(ROUTE, ({ params }) => (params.cursor ? getLastPage() : FIRST_PAGE));

beforeEach(() => {
  relay = mockRelay();
  seedCamera();
});

describe('syncPassages', () => {
  test('follows the cursor to the last page', async () => {
    servePages();
    await syncPassages(CAMERA_ID);
    expect(getPassages(CAMERA_ID)).toEqual([newer, older]);
  });

  test('shows the first page while the next one loads', async () => {
    const reply = deferReply();
    servePages(reply.handler);
    const sync = syncPassages(CAMERA_ID);
    await flushPromises();

    expect(getPassages(CAMERA_ID)).toEqual([newer]);
    reply.resolve(LAST_PAGE);
    await sync;
  });

  test('continues from the previous sync', async () => {
    servePages();
    await syncPassages(CAMERA_ID);
    await syncPassages(CAMERA_ID);
    expect(relay.requests.map(({ params }) => params.since)).toEqual([
      undefined,
      undefined,
      2,
      2,
    ]);
  });

  test('does not advance when a page fails', async () => {
    servePages(() => 'timeout');
    await syncPassages(CAMERA_ID);
    expect(passageSyncStore.getValue(CAMERA_ID)).toBeUndefined();
  });

  test('does not advance when the rows cannot be written', async () => {
    servePages();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await syncPassages(CAMERA_ID);
    expect(passageSyncStore.getValue(CAMERA_ID)).toBeUndefined();
  });
});

describe('storePassages', () => {
  test("rewrites only the passage's day", async () => {
    await storePassages(CAMERA_ID, [older]);
    AsyncStorage.setItem.mockClear();

    await storePassages(CAMERA_ID, [newer]);

    expect(AsyncStorage.setItem.mock.calls).toEqual([
      [
        `sunpost/v1/cameras/${CAMERA_ID}/passages/${newer.at.slice(0, 10)}`,
        JSON.stringify([newer]),
      ],
    ]);
  });

  test('keeps the identity of a passage received twice', async () => {
    await storePassages(CAMERA_ID, [older]);
    await storePassages(CAMERA_ID, [{ ...older }, newer]);
    expect(getPassages(CAMERA_ID)[1]).toBe(older);
  });
});

describe('loadPassage', () => {
  test('uses the cache without a request', async () => {
    await storePassages(CAMERA_ID, [newer]);
    expect(await loadPassage(CAMERA_ID, newer.id)).toBe(newer);
    expect(relay.requests).toEqual([]);
  });

  test('fetches and lists a passage that is not cached', async () => {
    relay.on(`${ROUTE}/${newer.id}`, { data: newer });
    await loadPassage(CAMERA_ID, newer.id);
    expect(getPassages(CAMERA_ID)).toEqual([newer]);
  });

  test('resolves with null for a passage that the relay no longer has', async () => {
    relay.on(`${ROUTE}/${older.id}`, buildErrorReply(404, 'not_found'));
    expect(await loadPassage(CAMERA_ID, older.id)).toBeNull();
  });

  test('resolves with null for a camera that is not on this phone', async () => {
    expect(await loadPassage('removed', newer.id)).toBeNull();
  });

  test('resolves with null for a cached passage that has expired', async () => {
    const expired = buildPassage({ at: getPastTime(15 * DAY_MS) });
    await storePassages(CAMERA_ID, [expired]);
    expect(await loadPassage(CAMERA_ID, expired.id)).toBeNull();
  });

  test('rejects with no network', async () => {
    await expect(loadPassage(CAMERA_ID, newer.id)).rejects.toMatchObject({
      code: 'network',
    });
  });
});
