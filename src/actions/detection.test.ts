import { act, renderHook } from '@testing-library/react-native';

import {
  useDetection,
  useDetectionFailure,
  useIsDetectionOutcomeUnknown,
} from '@/hooks/use-detection';
import { detectionStore } from '@/stores/detection.store';
import {
  flushPromises,
  restartApp,
  serveCamera,
  storeCameras,
} from '@/testing/app';
import { buildCamera, buildDetection, CAMERA_ID } from '@/testing/builders';
import { buildErrorReply, deferReply, mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import {
  changeDetection,
  dismissDetectionFailure,
  receiveDetectionEvent,
  retryDetectionChange,
} from './detection';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const GET_ROUTE = `GET /cameras/${CAMERA_ID}/detection`;
const PUT_ROUTE = `PUT /cameras/${CAMERA_ID}/detection`;
const IN_FORCE = { enabled: true, level: 'medium' };

const buildPending = (values, revision = 1) =>
  buildDetection({
    ...values,
    revision,
    pending: true,
    confirmedSettings: IN_FORCE,
  });

/** Calls `action` without waiting for a deferred reply. */
const run = (action) =>
  act(async () => {
    action();
    await flushPromises();
  });
const change = (values) => run(() => changeDetection(CAMERA_ID, values));
const receive = (settings) =>
  run(() => receiveDetectionEvent(CAMERA_ID, settings));

let relay;
let renders;
const getShown = () => renders.at(-1);
const acceptChanges = () =>
  relay.on(PUT_ROUTE, ({ data }) => ({
    data: buildPending(data, 10 + relay.requests.length),
  }));
const deferChange = () => {
  const reply = deferReply();
  relay.on(PUT_ROUTE, reply.handler);
  return (value) => run(() => reply.resolve(value));
};

beforeEach(() => {
  relay = mockRelay();
  seedCamera();
  renders = [];
  renderHook(() =>
    renders.push({
      ...useDetection(CAMERA_ID),
      failure: useDetectionFailure(CAMERA_ID),
      isOutcomeUnknown: useIsDetectionOutcomeUnknown(CAMERA_ID),
    }),
  );
});

it('shows a change as pending beside the value in force, before the relay answers', async () => {
  const answer = deferChange();
  await change({ level: 'high' });

  expect(getShown()).toMatchObject({
    level: 'high',
    pending: true,
    confirmedSettings: IN_FORCE,
  });
  await answer('network');
});

it('stays pending until the camera confirms', async () => {
  acceptChanges();
  await change({ enabled: false });
  expect(getShown().pending).toBe(true);

  await receive(buildDetection({ enabled: false, revision: 20 }));
  expect(getShown()).toMatchObject({ enabled: false, pending: false });
});

it('is still pending after a restart with no network', async () => {
  await act(() => storeCameras(buildCamera()));
  acceptChanges();
  await change({ level: 'high' });
  await act(restartApp);
  expect(detectionStore.getValue(CAMERA_ID)).toMatchObject({
    level: 'high',
    pending: true,
  });
});

it('offers Retry for a change that a restart interrupted', async () => {
  await act(() => storeCameras(buildCamera()));
  const answer = deferChange();
  await change({ enabled: false });
  serveCamera(relay);
  await act(restartApp);

  expect(getShown()).toMatchObject({
    enabled: true,
    failure: expect.stringContaining('was closed'),
    isOutcomeUnknown: false,
  });
  await answer('network');
});

it('leaves no failure behind when the link is revoked', async () => {
  relay.on(PUT_ROUTE, buildErrorReply(401, 'link_revoked'));
  await change({ enabled: false });
  expect(getShown()).toMatchObject({ pending: false, failure: undefined });
});

it('sends nothing for the value already shown', async () => {
  await change({ level: 'medium' });
  expect(relay.requests).toEqual([]);
});

it('keeps a confirmation that overtakes the response', async () => {
  const answer = deferChange();
  await change({ level: 'high' });
  await receive(buildDetection({ level: 'high', revision: 2 }));
  await answer({ data: buildPending({ level: 'high' }, 1) });
  expect(getShown()).toMatchObject({ level: 'high', pending: false });
});

it('ignores an event of an earlier revision', async () => {
  await receive(buildPending({ level: 'high' }, 3));
  await receive(buildDetection({ level: 'low', revision: 2 }));
  expect(getShown()).toMatchObject({ level: 'high', pending: true });
});

describe('fast repeated changes', () => {
  let answerFirst;
  beforeEach(async () => {
    answerFirst = deferChange();
    await change({ level: 'low' });
    await change({ enabled: false });
    await change({ level: 'high' });
    acceptChanges();
  });

  it('sends the first and then the last', async () => {
    await answerFirst({ data: buildPending({ level: 'low' }) });
    expect(relay.requests.map(({ data }) => data)).toMatchObject([
      { enabled: true, level: 'low' },
      { enabled: false, level: 'high' },
    ]);
  });

  it('numbers the requests in order, so that the relay can ignore a late one', async () => {
    await answerFirst('timeout');
    const [first, last] = relay.requests.map(
      ({ data }) => data.requestSequence,
    );
    expect(last).toBeGreaterThan(first);
  });

  it('never shows the confirmation of an earlier change', async () => {
    const lastChangeIndex = renders.length - 1;
    await receive(buildDetection({ level: 'low', revision: 2 }));
    await answerFirst({ data: buildPending({ level: 'low' }) });

    for (const shown of renders.slice(lastChangeIndex)) {
      expect(shown).toMatchObject({
        enabled: false,
        level: 'high',
        pending: true,
      });
    }
  });

  it('does not report the failure of an earlier change', async () => {
    await answerFirst('timeout');
    expect(renders.filter(({ failure }) => failure)).toEqual([]);
  });
});

it("keeps another phone's change to the other value", async () => {
  const answerFirst = deferChange();
  await change({ level: 'low' });
  await change({ level: 'high' });
  await receive(buildPending({ enabled: false, level: 'low' }, 2));
  acceptChanges();
  await answerFirst({ data: buildPending({ level: 'low' }, 1) });
  expect(relay.requests.at(-1).data).toMatchObject({
    enabled: false,
    level: 'high',
  });
});

describe('a refusal', () => {
  beforeEach(async () => {
    relay.on(PUT_ROUTE, buildErrorReply(503, 'service_unavailable'));
    await change({ enabled: false });
  });

  it('rolls back with the reason', () => {
    expect(getShown()).toMatchObject({
      enabled: true,
      pending: false,
      failure: expect.stringContaining('unavailable'),
    });
  });

  it('can be retried', async () => {
    acceptChanges();
    await run(() => retryDetectionChange(CAMERA_ID));
    expect(getShown()).toMatchObject({
      enabled: false,
      pending: true,
      failure: undefined,
    });
  });

  it('can be dismissed', async () => {
    await run(() => dismissDetectionFailure(CAMERA_ID));
    expect(getShown().failure).toBeUndefined();
  });

  it('is not sent again with the next change', async () => {
    acceptChanges();
    await change({ level: 'high' });
    expect(relay.requests.at(-1).data).toMatchObject({
      enabled: true,
      level: 'high',
    });
  });
});

describe('a timeout', () => {
  beforeEach(() => relay.on(PUT_ROUTE, 'timeout'));

  it('stays pending when the relay holds the change', async () => {
    relay.on(GET_ROUTE, { data: buildPending({ level: 'high' }) });
    await change({ level: 'high' });
    expect(getShown()).toMatchObject({
      level: 'high',
      pending: true,
      failure: undefined,
    });
  });

  it.each([
    ['does not hold the change', { data: buildDetection() }, false],
    ['cannot be asked', 'timeout', true],
  ])('rolls back when the relay %s', async (_, reply, isOutcomeUnknown) => {
    relay.on(GET_ROUTE, reply);
    await change({ level: 'high' });
    expect(getShown()).toMatchObject({
      level: 'medium',
      failure: 'The connection is too slow',
      isOutcomeUnknown,
    });
  });

  it('withdraws the failure when the request reaches the relay late', async () => {
    await change({ level: 'high' });
    await receive(buildPending({ level: 'high' }));
    expect(getShown()).toMatchObject({ level: 'high', failure: undefined });
  });
});
