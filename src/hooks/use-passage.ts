import { useCallback, useEffect, useState } from 'react';

import { reportUnexpectedError } from '@/actions/background';
import { loadPassage } from '@/actions/passages';
import type { Passage } from '@/api/types';

import { useIsOffline } from './use-is-offline';
import { usePassages } from './use-passages';

export type PassageLookup =
  | { state: 'found'; passage: Passage; passages: readonly Passage[] }
  | { state: 'loading' }
  | { state: 'missing' }
  | { state: 'failed'; error: unknown; retry: () => void };

/** Finds a passage in the cache, or fetches it, as after a tap on a notification from a cold start. */
export const usePassage = (
  cameraId: string,
  passageId: string,
): PassageLookup => {
  const passages = usePassages(cameraId);
  const passage = passages.find(({ id }) => id === passageId);
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{
    requestKey: string;
    error?: unknown;
  }>();
  const requestKey = `${cameraId}/${passageId}/${attempt}`;
  const isCached = passage !== undefined;
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  // `isOffline` is a dependency so that a failed request is repeated when the connection returns.
  useEffect(() => {
    if (isCached) return;
    let isCurrent = true;
    loadPassage(cameraId, passageId).then(
      () => isCurrent && setOutcome({ requestKey }),
      (error: unknown) => {
        reportUnexpectedError(error);
        if (isCurrent) setOutcome({ requestKey, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [cameraId, passageId, requestKey, isCached, isOffline]);

  if (passage) return { state: 'found', passage, passages };
  if (outcome?.requestKey !== requestKey) return { state: 'loading' };
  return outcome.error
    ? { state: 'failed', error: outcome.error, retry }
    : { state: 'missing' };
};
