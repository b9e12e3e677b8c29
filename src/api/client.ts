import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { createListeners } from '@/helpers/listeners';
import { getDeviceServices } from '@/services/device.service';
import { getDeviceToken } from '@/stores/device-tokens.store';

import { hasErrorCode, RelayError } from './errors';
import type { ErrorBody } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const BODILESS_STATUSES = [202, 204];

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});

export type RequestOutcome = 'answered' | 'network' | 'timeout';

const outcomeListeners = createListeners<[outcome: RequestOutcome]>();
const revocationListeners = createListeners<[cameraId: string]>();

/** Reports how each JSON request ended. A refusal by the relay counts as `answered`. */
export const subscribeToRequestOutcome = outcomeListeners.subscribe;
/** Reports a camera whose current token got a 401 `link_revoked`. */
export const subscribeToRevocation = revocationListeners.subscribe;

export const resolveRelayUrl = (path: string): string =>
  `${getDeviceServices().relayUrl}${path}`;

const isObject = (data: unknown): data is object =>
  typeof data === 'object' && data !== null;

const isErrorBody = (data: unknown): data is ErrorBody =>
  isObject(data) &&
  'code' in data &&
  typeof data.code === 'string' &&
  'message' in data;

/** React Native on Android reports an elapsed timeout as a network error, so `elapsedMs` also counts. */
const convertTransportError = (
  error: unknown,
  elapsedMs: number,
): RelayError => {
  const isTimeout =
    elapsedMs >= REQUEST_TIMEOUT_MS ||
    (axios.isAxiosError(error) && error.code === 'ETIMEDOUT');
  return new RelayError(isTimeout ? 'timeout' : 'network');
};

/** Resolves with a response of any status. `config.url` is root-relative. */
export const sendRequest = async (
  config: AxiosRequestConfig,
  deviceToken?: string,
): Promise<AxiosResponse<unknown>> => {
  const startedAt = Date.now();
  try {
    return await httpClient.request({
      ...config,
      baseURL: getDeviceServices().relayUrl,
      allowAbsoluteUrls: false,
      headers: {
        ...config.headers,
        Authorization: deviceToken && `Bearer ${deviceToken}`,
      },
    });
  } catch (error) {
    throw convertTransportError(error, Date.now() - startedAt);
  }
};

/** A body that is not the relay's JSON, such as a proxy's page, counts as a network failure. */
const readBody = ({ status, data }: AxiosResponse<unknown>): unknown => {
  if (BODILESS_STATUSES.includes(status)) return null;
  if (status < 300 && isObject(data)) return data;
  if (isErrorBody(data)) throw new RelayError(data.code, data.message);
  throw new RelayError(
    'network',
    `Response with status ${status} is not the relay's JSON`,
  );
};

/** Resolves with the JSON body, or `null` for a 202 or 204. Rejects with a `RelayError`. */
export const requestRelay = async <Body>(
  config: AxiosRequestConfig,
  deviceToken?: string,
): Promise<Body> => {
  try {
    const body = readBody(await sendRequest(config, deviceToken));
    outcomeListeners.emit('answered');
    return body as Body;
  } catch (error) {
    if (error instanceof RelayError) {
      const { code } = error;
      outcomeListeners.emit(
        code === 'network' || code === 'timeout' ? code : 'answered',
      );
    }
    throw error;
  }
};

/**
 * Runs `request` with the camera's token. If the camera is removed or linked
 * again meanwhile, the outcome is replaced by `cancelled`, so it is never stored.
 */
export const runWithDeviceToken = async <Result>(
  cameraId: string,
  request: (deviceToken: string) => Promise<Result>,
): Promise<Result> => {
  const deviceToken = getDeviceToken(cameraId);
  if (!deviceToken)
    throw new RelayError(
      'link_revoked',
      `Camera ${cameraId} has no device token`,
    );

  const [outcome] = await Promise.allSettled([request(deviceToken)]);
  if (getDeviceToken(cameraId) !== deviceToken)
    throw new RelayError('cancelled');
  if (outcome.status === 'fulfilled') return outcome.value;
  if (hasErrorCode(outcome.reason, 'link_revoked'))
    revocationListeners.emit(cameraId);
  throw outcome.reason;
};

/** `requestRelay` with the camera's token. `config.url` follows `/cameras/{cameraId}`. */
export const requestCamera = <Body = null>(
  cameraId: string,
  config: AxiosRequestConfig & { url: string },
): Promise<Body> =>
  runWithDeviceToken(cameraId, (deviceToken) =>
    requestRelay<Body>(
      { ...config, url: `/cameras/${cameraId}${config.url}` },
      deviceToken,
    ),
  );
