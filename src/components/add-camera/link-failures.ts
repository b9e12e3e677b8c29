import { getLinkErrorMessage } from '@/actions/link';
import { RelayError, type RelayErrorCode } from '@/api/errors';

export interface LinkFailure {
  title: string;
  advice?: string;
  /** The code itself was refused, so the message belongs under its field. */
  isCodeRefused: boolean;
}

const CODE_ADVICE: Partial<Record<RelayErrorCode, string>> = {
  unknown_code: 'Check each character against the card.',
  phone_limit_reached: 'Remove the camera from one of them first.',
  already_added: 'This camera is already on this phone.',
};

const CONNECTION_ADVICE: Partial<Record<RelayErrorCode, string>> = {
  network: 'Move to where this phone has signal, then retry.',
  timeout: 'No answer after 10 seconds. It is safe to retry.',
};

export const getLinkFailure = (error: unknown): LinkFailure => {
  const title = getLinkErrorMessage(error);
  if (!(error instanceof RelayError)) return { title, isCodeRefused: false };
  return {
    title,
    advice: CODE_ADVICE[error.code] ?? CONNECTION_ADVICE[error.code],
    isCodeRefused: error.code in CODE_ADVICE,
  };
};
