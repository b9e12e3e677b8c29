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
const CONFIRMED_VALUES = { enabled: true, level: 'medium' };

const buildPendingSettings = (values, revision = 1) =>
  buildDetection({
    ...values,
    revision,
    pending: true,
    confirmedSettings: CONFIRMED_VALUES,
  });

/** Calls `action` without waiting for a deferred reply. */
const runAction = (action) =>
  act(async () => {
    action();
    await flushPromises();
  });
const requestChange = (values) =>
  runAction(() => changeDetection(CAMERA_ID, values));
const receiveSettings = (settings) =>
  runAction(() => receiveDetectionEvent(CAMERA_ID, settings));

let relay;
let renders;
const getLastRender = () => renders.at(-1);
const acceptChanges = () =>
  relay.on(PUT_ROUTE, ({ data }) => ({
    data: buildPendingSettings(data, 10 + relay.requests.length),
  }));
const deferChange = () => {
  const reply = deferReply();
  relay.on(PUT_ROUTE, reply.handler);
  return (value) => runAction(() => reply.resolve(value));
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

test('shows a change as pending beside the confirmed value, before the relay answers', async () => {
  const resolveRequest = deferChange();
  await requestChange({ level: 'high' });

  expect(getLastRender()).toMatchObject({
    level: 'high',
    pending: true,
    confirmedSettings: CONFIRMED_VALUES,
  });
  await resolveRequest('network');
});

test('stays pending until the camera confirms', async () => {
  acceptChanges();
  await requestChange({ enabled: false });
  expect(getLastRender().pending).toBe(true);

  await receiveSettings(buildDetection({ enabled: false, revision: 20 }));
  expect(getLastRender()).toMatchObject({ enabled: false, pending: false });
});

test('is still pending after a restart with no network', async () => {
  await act(() => storeCameras(buildCamera()));
  acceptChanges();
  await requestChange({ level: 'high' });
  await act(restartApp);
  expect(detectionStore.getValue(CAMERA_ID)).toMatchObject({
    level: 'high',
    pending: true,
  });
});

test('offers Retry for a change that a restart interrupted', async () => {
  await act(() => storeCameras(buildCamera()));
  const resolveRequest = deferChange();
  await requestChange({ enabled: false });
  serveCamera(relay);
  await act(restartApp);

  expect(getLastRender()).toMatchObject({
    enabled: true,
    failure: expect.stringContaining('was closed'),
    isOutcomeUnknown: false,
  });
  await resolveRequest('network');
});

test('leaves no failure behind when the link is revoked', async () => {
  relay.on(PUT_ROUTE, buildErrorReply(401, 'link_revoked'));
  await requestChange({ enabled: false });
  expect(getLastRender()).toMatchObject({ pending: false, failure: undefined });
});

test('sends nothing for the value already shown', async () => {
  await requestChange({ level: 'medium' });
  expect(relay.requests).toEqual([]);
});

test('keeps a confirmation that arrives before the response', async () => {
  const resolveRequest = deferChange();
  await requestChange({ level: 'high' });
  await receiveSettings(buildDetection({ level: 'high', revision: 2 }));
  await resolveRequest({ data: buildPendingSettings({ level: 'high' }, 1) });
  expect(getLastRender()).toMatchObject({ level: 'high', pending: false });
});

test('ignores an event of an earlier revision', async () => {
  await receiveSettings(buildPendingSettings({ level: 'high' }, 3));
  await receiveSettings(buildDetection({ level: 'low', revision: 2 }));
  expect(getLastRender()).toMatchObject({ level: 'high', pending: true });
});

describe('fast repeated changes', () => {
  let resolveFirstRequest;
  beforeEach(async () => {
    resolveFirstRequest = deferChange();
    await requestChange({ level: 'low' });
    await requestChange({ enabled: false });
    await requestChange({ level: 'high' });
    acceptChanges();
  });

  test('sends the first and then the last', async () => {
    await resolveFirstRequest({ data: buildPendingSettings({ level: 'low' }) });
    expect(relay.requests.map(({ data }) => data)).toMatchObject([
      { enabled: true, level: 'low' },
      { enabled: false, level: 'high' },
    ]);
  });

  test('numbers the requests in order, so that the relay can ignore a late one', async () => {
    await resolveFirstRequest('timeout');
    const [first, last] = relay.requests.map(
      ({ data }) => data.requestSequence,
    );
    expect(last).toBeGreaterThan(first);
  });

  test('never shows the confirmation of an earlier change', async () => {
    const lastChangeIndex = renders.length - 1;
    await receiveSettings(buildDetection({ level: 'low', revision: 2 }));
    await resolveFirstRequest({ data: buildPendingSettings({ level: 'low' }) });

    for (const render of renders.slice(lastChangeIndex)) {
      expect(render).toMatchObject({
        enabled: false,
        level: 'high',
        pending: true,
      });
    }
  });

  test('does not report the failure of an earlier change', async () => {
    await resolveFirstRequest('timeout');
    expect(renders.filter(({ failure }) => failure)).toEqual([]);
  });
});

test("keeps another phone's change to the other value", async () => {
  const resolveFirstRequest = deferChange();
  await requestChange({ level: 'low' });
  await requestChange({ level: 'high' });
  await receiveSettings(
    buildPendingSettings({ enabled: false, level: 'low' }, 2),
  );
  acceptChanges();
  await resolveFirstRequest({
    data: buildPendingSettings({ level: 'low' }, 1),
  });
  expect(relay.requests.at(-1).data).toMatchObject({
    enabled: false,
    level: 'high',
  });
});

describe('a refusal', () => {
  beforeEach(async () => {
    relay.on(PUT_ROUTE, buildErrorReply(503, 'service_unavailable'));
    await requestChange({ enabled: false });
  });

  test('rolls back with the reason', () => {
    expect(getLastRender()).toMatchObject({
      enabled: true,
      pending: false,
      failure: expect.stringContaining('unavailable'),
    });
  });

  test('can be retried', async () => {
    acceptChanges();
    await runAction(() => retryDetectionChange(CAMERA_ID));
    expect(getLastRender()).toMatchObject({
      enabled: false,
      pending: true,
      failure: undefined,
    });
  });

  test('can be dismissed', async () => {
    await runAction(() => dismissDetectionFailure(CAMERA_ID));
    expect(getLastRender().failure).toBeUndefined();
  });

  test('is not sent again with the next change', async () => {
    acceptChanges();
    await requestChange({ level: 'high' });
    expect(relay.requests.at(-1).data).toMatchObject({
      enabled: true,
      level: 'high',
    });
  });
});

describe('a timeout', () => {
  beforeEach(() => relay.on(PUT_ROUTE, 'timeout'));

  test('stays pending when the relay holds the change', async () => {
    relay.on(GET_ROUTE, { data: buildPendingSettings({ level: 'high' }) });
    await requestChange({ level: 'high' });
    expect(getLastRender()).toMatchObject({
      level: 'high',
      pending: true,
      failure: undefined,
    });
  });

  test.each([
    ['does not hold the change', { data: buildDetection() }, false],
    ['cannot be asked', 'timeout', true],
  ])('rolls back when the relay %s', async (_, reply, isOutcomeUnknown) => {
    relay.on(GET_ROUTE, reply);
    await requestChange({ level: 'high' });
    expect(getLastRender()).toMatchObject({
      level: 'medium',
      failure: 'The connection is too slow',
      isOutcomeUnknown,
    });
  });

  test('withdraws the failure when the request reaches the relay late', async () => {
    await requestChange({ level: 'high' });
    await receiveSettings(buildPendingSettings({ level: 'high' }));
    expect(getLastRender()).toMatchObject({
      level: 'high',
      failure: undefined,
    });
  });
});
