import { useCallback, useEffect, useMemo, useState } from 'react';

import { reportUnexpectedError } from '@/actions/background';
import { fetchRecordingDays, fetchSegments } from '@/api/recordings';
import type { TimeRange } from '@/helpers/timeline';

import { useIsOffline } from './use-is-offline';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useLastUpdatedAt } from './use-last-updated-at';

export interface RecordingsQuery<Data> {
  /** The last response, kept through refreshes and failures. */
  data?: Data;
  error?: unknown;
  retry: () => void;
}

/** Runs `load` while the screen is visible, and again on each status report, because the card keeps recording. */
const useRecordingsQuery = <Data>(
  cameraId: string,
  load: () => Promise<Data>,
): RecordingsQuery<Data> => {
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const lastUpdatedAt = useLastUpdatedAt(cameraId);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{
    load: typeof load;
    data?: Data;
    error?: unknown;
  }>();

  useEffect(() => {
    if (!isVisible || isOffline) return;
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setResult({ load, data }),
      (error: unknown) => {
        reportUnexpectedError(error);
        if (isCurrent)
          setResult((last) => ({
            load,
            data: last?.load === load ? last.data : undefined,
            error,
          }));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isVisible, isOffline, lastUpdatedAt, attempt]);

  const retry = () => {
    setResult((last) => last && { ...last, error: undefined });
    setAttempt(attempt + 1);
  };
  return result?.load === load
    ? { data: result.data, error: result.error, retry }
    : { retry };
};

export const useRecordingDays = (cameraId: string): RecordingsQuery<string[]> =>
  useRecordingsQuery(
    cameraId,
    useCallback(() => fetchRecordingDays(cameraId), [cameraId]),
  );

export const useDaySegments = (
  cameraId: string,
  day: string,
): RecordingsQuery<TimeRange[]> => {
  const query = useRecordingsQuery(
    cameraId,
    useCallback(() => fetchSegments(cameraId, day), [cameraId, day]),
  );
  const data = useMemo(
    () =>
      query.data?.map(({ start, end }) => ({
        start: Date.parse(start),
        end: Date.parse(end),
      })),
    [query.data],
  );
  return { ...query, data };
};
