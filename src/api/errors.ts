import type { ErrorBody } from './types';

/**
 * The relay's codes, and the client's own:
 * - `network`: no response, or one that did not come from the relay
 * - `timeout`: no response within the timeout
 * - `cancelled`: the camera was removed or linked again during the request
 */
export type RelayErrorCode =
  ErrorBody['code'] | 'network' | 'timeout' | 'cancelled';

/** Holds no request data, so it cannot leak a token or an activation code. */
export class RelayError extends Error {
  constructor(
    readonly code: RelayErrorCode,
    message: string = `Relay request failed with code ${code}`,
  ) {
    super(message);
    this.name = 'RelayError';
  }
}

export const hasErrorCode = (
  error: unknown,
  ...codes: RelayErrorCode[]
): boolean => error instanceof RelayError && codes.includes(error.code);

const MESSAGES: Partial<Record<RelayErrorCode, string>> = {
  network: 'No network',
  timeout: 'The connection is too slow',
  unknown_code: 'Unknown code',
  phone_limit_reached: 'Code already used on 5 phones',
  already_added: 'Already added',
  rate_limited: 'Too many attempts. Try again in a minute.',
  link_revoked: 'This phone is no longer linked to the camera',
  service_unavailable: 'Sunpost is unavailable. Try again in a moment.',
  camera_offline: 'The camera is offline',
  camera_unreachable: 'The camera is not answering',
};

/** The owner's wording for a failed request. */
export const getErrorMessage = (error: unknown): string =>
  (error instanceof RelayError && MESSAGES[error.code]) ||
  'Something went wrong. Try again.';
