import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios';

import { createCrashReporter } from './crash-reporter.service';

const DSN = 'https://key@sentry.test/1';
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJsaW5rIn0.c2lnbmF0dXJl';
const PHOTO_PATH = '/cameras/camera-1/passages/passage-1/photo.jpg';

const mockEnvelopes = [];

// The real SDK, with its transport replaced by a list.
jest.mock('@sentry/react-native', () => {
  const actual = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => void mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return {
    ...actual,
    init: jest.fn((options) =>
      actual.init({ ...options, transport, enableNative: false }),
    ),
  };
});

const captureEnvelopeText = async (error) => {
  createCrashReporter(DSN).reportError(error);
  await Sentry.flush();
  expect(mockEnvelopes).toHaveLength(1);
  return JSON.stringify(mockEnvelopes);
};

beforeEach(() => {
  mockEnvelopes.length = 0;
});

afterEach(() => Sentry.close());

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("sends an error's type and stack", async () => {
  const createIndexError = () => new RangeError('index 7 is out of range');

  expect(await captureEnvelopeText(createIndexError())).toMatch(
    /"type":"RangeError".*"function":"createIndexError"/,
  );
});

describe.each([
  'ABCD2345WXYZ',
  'abcdefghwxyz',
  'abcd 2345–wxyz',
  'ab cd ef gh wx yz',
  TOKEN,
  `https://relay.test${PHOTO_PATH}`,
  'file:///photos/camera-1/passage-1.photo.jpg',
])('the text %s', (secret) => {
  test.each([
    ['a message', () => new Error(`Failed: ${secret}`)],
    ["a message's second line", () => new Error(`Failed:\n${secret}`)],
    ['a cause', () => new Error('Failed', { cause: new Error(secret) })],
    ['a thrown string', () => secret],
  ])('is not sent in %s', async (_, createError) => {
    expect(await captureEnvelopeText(createError())).not.toContain(
      secret.split('/').at(-1),
    );
  });
});

test("sends nothing of an axios error's request", async () => {
  const config = {
    url: PHOTO_PATH,
    data: '{"code":"ABCD2345WXYZ"}',
    headers: { Authorization: `Bearer ${TOKEN}` },
  };

  const text = await captureEnvelopeText(
    new AxiosError('Network Error', 'ERR_NETWORK', config),
  );

  expect(text).not.toMatch(/ABCD2345WXYZ|eyJ|photo\.jpg/);
});

test('sends nothing of a thrown object', async () => {
  expect(
    await captureEnvelopeText({ deviceToken: TOKEN, photoUrl: PHOTO_PATH }),
  ).not.toMatch(/eyJ|photo\.jpg/);
});
