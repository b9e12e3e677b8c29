import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { getPassages } from '@/stores/passages.store';
import {
  flushPromises,
  restartApp,
  serveCamera,
  storeCameras,
} from '@/testing/app';
import {
  buildCamera,
  buildPassage,
  CAMERA_ID,
  getPastTime,
} from '@/testing/builders';
import { mockRelay } from '@/testing/relay';
import { getFakeSocket } from '@/testing/sockets';

import { syncPassages } from './passages';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const HOUR_MS = 3_600_000;
const compareNewestFirst = (left, right) =>
  Date.parse(right.at) - Date.parse(left.at);
const getSortedIds = (passages) => passages.map(({ id }) => id).sort();

/** The relay's sync rules. A passage's sequence number is its position in `passages`, from 1. */
const startSyncModel = async (pageSize) => {
  const model = { passages: [], onPageRequest: () => {} };
  const relay = mockRelay();
  serveCamera(relay);
  relay.on(
    `GET /cameras/${CAMERA_ID}/passages`,
    ({ params: { since = 0, cursor } }) => {
      if (model.onPageRequest() === 'fail') return 'timeout';
      const [nextSince, offset] = cursor
        ? JSON.parse(cursor)
        : [model.passages.length, 0];
      const rows = model.passages
        .slice(since, nextSince)
        .sort(compareNewestFirst);
      const end = offset + pageSize;
      const nextCursor =
        end < rows.length ? JSON.stringify([nextSince, end]) : null;
      return {
        data: { passages: rows.slice(offset, end), nextCursor, nextSince },
      };
    },
  );
  await AsyncStorage.clear();
  await storeCameras(buildCamera());
  await restartApp();
  return model;
};

const uploadPassage = (model, { ageHours, hasEvent }) => {
  const passage = buildPassage({ at: getPastTime(ageHours * HOUR_MS) });
  model.passages.push(passage);
  if (hasEvent) getFakeSocket(CAMERA_ID).receiveEvent('passage', passage);
};

const corruptEntry = async (index) => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.includes('/passage'),
  );
  if (keys.length > 0)
    await AsyncStorage.setItem(keys[index % keys.length], '[{');
};

const uploadArbitrary = fc.record({
  ageHours: fc.nat(13 * 24),
  hasEvent: fc.boolean(),
});
const stepArbitrary = fc.oneof(
  fc.record({ uploads: fc.array(uploadArbitrary, { maxLength: 12 }) }),
  fc.record({
    pageEvents: fc.array(
      fc.oneof(uploadArbitrary, fc.constantFrom('fail', 'none')),
      { maxLength: 4 },
    ),
  }),
  fc.record({
    restart: fc.constant(true),
    corruptedIndex: fc.option(fc.nat()),
  }),
);

const runStep = async (
  model,
  { uploads, pageEvents, restart, corruptedIndex },
) => {
  uploads?.forEach((upload) => uploadPassage(model, upload));
  if (pageEvents) {
    const events = [...pageEvents];
    model.onPageRequest = () => {
      const event = events.shift();
      return typeof event === 'object' ? uploadPassage(model, event) : event;
    };
    await syncPassages(CAMERA_ID);
    model.onPageRequest = () => {};
  }
  await flushPromises();
  if (!restart) return;
  if (corruptedIndex !== null) await corruptEntry(corruptedIndex);
  await restartApp();
};

/** Syncs once more, then reads the cache back with no network. */
const expectCompleteCache = async (model) => {
  await syncPassages(CAMERA_ID);
  await flushPromises();
  mockRelay();
  await restartApp();

  const passages = getPassages(CAMERA_ID);
  expect(getSortedIds(passages)).toEqual(getSortedIds(model.passages));
  expect(passages).toEqual([...passages].sort(compareNewestFirst));
};

test("converges on the relay's passages through late uploads, lost events, failed pages, restarts and corruption", () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 8 }),
      fc.array(stepArbitrary, { maxLength: 12, size: 'max' }),
      async (pageSize, steps) => {
        const model = await startSyncModel(pageSize);
        for (const step of steps) await runStep(model, step);
        await expectCompleteCache(model);
      },
    ),
    { seed: 14, numRuns: 60 },
  ));

test('misses and doubles none of 4,200 passages while uploads land during paging', async () => {
  const model = await startSyncModel(200);
  for (let index = 0; index < 4200; index += 1)
    uploadPassage(model, { ageHours: index / 13 });

  const pageEvents = Array.from({ length: 21 }, (_, index) => ({
    ageHours: index * 15,
    hasEvent: index % 2 === 0,
  }));
  await runStep(model, { pageEvents });

  await expectCompleteCache(model);
  expect(getPassages(CAMERA_ID)).toHaveLength(4221);
});
