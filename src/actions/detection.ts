import { fetchDetection, putDetection } from '@/api/detection';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { DetectionSettings, DetectionValues } from '@/api/types';
import { coalesceByKey } from '@/helpers/coalesce';
import { getNow } from '@/stores/clock.store';
import {
  applyDetectionChange,
  type DetectionChange,
  detectionChangeStore,
  detectionStore,
} from '@/stores/detection.store';

import { reportUnexpectedError } from './background';
import { createRefreshAction } from './load-state';

const includesValues = (
  settings: DetectionValues | undefined,
  {
    enabled = settings?.enabled,
    level = settings?.level,
  }: Partial<DetectionValues>,
): boolean => settings?.enabled === enabled && settings?.level === level;

const clearChange = (cameraId: string) =>
  detectionChangeStore.setValue(cameraId, null);

const storeSettings = (cameraId: string, settings: DetectionSettings) => {
  detectionStore.setValue(cameraId, settings);
  const change = detectionChangeStore.getValue(cameraId);
  if (!change?.failure) return;
  // A request that timed out can still reach the relay later.
  if (includesValues(settings, change.values)) return clearChange(cameraId);
  detectionChangeStore.setValue(cameraId, {
    ...change,
    failure: { ...change.failure, isOutcomeUnknown: false },
  });
};

export const receiveDetectionEvent = (
  cameraId: string,
  settings: DetectionSettings,
): void => {
  const current = detectionStore.getValue(cameraId);
  if (!current || settings.revision >= current.revision)
    storeSettings(cameraId, settings);
};

/** Stores the response, unless settings of a later revision arrived during the request. */
const storeResponse = async (
  cameraId: string,
  request: Promise<DetectionSettings>,
): Promise<void> => {
  const settingsAtRequest = detectionStore.getValue(cameraId);
  const settings = await request;
  const current = detectionStore.getValue(cameraId);
  const isSuperseded =
    current &&
    current !== settingsAtRequest &&
    current.revision > settings.revision;
  if (!isSuperseded) storeSettings(cameraId, settings);
};

export const refreshDetection = createRefreshAction('detection', (cameraId) =>
  storeResponse(cameraId, fetchDetection(cameraId)),
);

/** Resolves with `undefined` when there is no failure to show. */
const resolveFailure = async (
  cameraId: string,
  { values }: DetectionChange,
  error: unknown,
): Promise<DetectionChange['failure']> => {
  if (hasErrorCode(error, 'link_revoked', 'cancelled')) return undefined;
  const reason = getErrorMessage(error);
  if (!hasErrorCode(error, 'timeout', 'network'))
    return { reason, isOutcomeUnknown: false };

  // With no response the relay may or may not hold the change, so it is asked.
  const isOutcomeUnknown = !!(await refreshDetection(cameraId)).error;
  const isStored =
    !isOutcomeUnknown &&
    includesValues(detectionStore.getValue(cameraId), values);
  return isStored ? undefined : { reason, isOutcomeUnknown };
};

let lastRequestSequence = 0;

/** Increases monotonically, across restarts too, so that the relay can ignore a timed-out request that arrives after a later one. */
const createRequestSequence = (): number => {
  lastRequestSequence = Math.max(lastRequestSequence + 1, getNow());
  return lastRequestSequence;
};

/** One request at a time, always with the latest values, so the relay ends on the last change. */
const sendLatestChange = coalesceByKey(async (cameraId) => {
  const change = detectionChangeStore.getValue(cameraId);
  const settings = detectionStore.getValue(cameraId);
  if (!change || change.failure || !settings) return;
  const isLatest = () => detectionChangeStore.getValue(cameraId) === change;

  try {
    const { enabled, level } = { ...settings, ...change.values };
    await storeResponse(
      cameraId,
      putDetection(cameraId, {
        enabled,
        level,
        requestSequence: createRequestSequence(),
      }),
    );
  } catch (error) {
    reportUnexpectedError(error);
    const failure =
      isLatest() && (await resolveFailure(cameraId, change, error));
    if (failure && isLatest())
      detectionChangeStore.setValue(cameraId, { ...change, failure });
  }
  if (isLatest()) clearChange(cameraId);
});

/** Never rejects: `useDetectionFailure` tells why a change was rolled back. */
export const changeDetection = async (
  cameraId: string,
  values: Partial<DetectionValues>,
): Promise<void> => {
  const previous = detectionChangeStore.getValue(cameraId);
  const settings = detectionStore.getValue(cameraId);
  if (
    !settings ||
    includesValues(applyDetectionChange(settings, previous), values)
  )
    return;
  const unsentValues = previous?.failure ? undefined : previous?.values;
  detectionChangeStore.setValue(cameraId, {
    values: { ...unsentValues, ...values },
  });
  await sendLatestChange(cameraId);
};

export const retryDetectionChange = async (cameraId: string): Promise<void> => {
  const change = detectionChangeStore.getValue(cameraId);
  if (!change?.failure) return;
  detectionChangeStore.setValue(cameraId, { values: change.values });
  await sendLatestChange(cameraId);
};

export const dismissDetectionFailure = (cameraId: string): void => {
  if (detectionChangeStore.getValue(cameraId)?.failure) clearChange(cameraId);
};
