import type { Passage } from '@/api/types';
import { getRetentionCutoff } from '@/helpers/passage-list';
import {
  createSeenPassages,
  isPassageUnseen,
  type PassageTimes,
  type SeenPassages,
} from '@/helpers/seen-passages';
import { getCamera } from '@/stores/cameras.store';
import { getNow } from '@/stores/clock.store';
import { seenPassagesStore } from '@/stores/seen-passages.store';

import { subscribeToPassageArrivals } from './passage-cache';

const getSeenPassages = (cameraId: string): SeenPassages | undefined => {
  const camera = getCamera(cameraId);
  return (
    camera &&
    (seenPassagesStore.getValue(cameraId) ??
      createSeenPassages(camera.linkedAt))
  );
};

const addTimes = (
  times: PassageTimes,
  passages: readonly Passage[],
): PassageTimes => ({
  ...times,
  ...Object.fromEntries(passages.map(({ id, at }) => [id, Date.parse(at)])),
});

const removeTimes = (
  times: PassageTimes,
  passages: readonly Passage[],
): PassageTimes => {
  const ids = new Set(passages.map(({ id }) => id));
  return Object.fromEntries(
    Object.entries(times).filter(([id]) => !ids.has(id)),
  );
};

const keepTimesAfter = (times: PassageTimes, cutoff: number): PassageTimes =>
  Object.fromEntries(Object.entries(times).filter(([, time]) => time > cutoff));

/** Drops the entries that `seenUntil` covers or that have expired, which bounds the record's size. */
const saveSeenPassages = (
  cameraId: string,
  { seenUntil, openedTimes, lateTimes }: SeenPassages,
): void => {
  const cutoff = getRetentionCutoff(getNow());
  seenPassagesStore.setValue(cameraId, {
    seenUntil,
    openedTimes: keepTimesAfter(openedTimes, Math.max(seenUntil, cutoff)),
    lateTimes: keepTimesAfter(lateTimes, cutoff),
  });
};

export const markPassageSeen = (passage: Passage): void => {
  const seen = getSeenPassages(passage.cameraId);
  if (!seen || !isPassageUnseen(seen, passage)) return;
  saveSeenPassages(passage.cameraId, {
    seenUntil: seen.seenUntil,
    openedTimes: addTimes(seen.openedTimes, [passage]),
    lateTimes: removeTimes(seen.lateTimes, [passage]),
  });
};

/** `passages` is a camera's whole list, newest first, up to the newest row that was shown. */
export const markListSeen = (passages: readonly Passage[]): void => {
  const [newest] = passages;
  const seen = newest && getSeenPassages(newest.cameraId);
  if (!seen) return;
  saveSeenPassages(newest.cameraId, {
    seenUntil: Math.max(seen.seenUntil, Date.parse(newest.at)),
    openedTimes: seen.openedTimes,
    lateTimes: removeTimes(seen.lateTimes, passages),
  });
};

export const recordLatePassages = (
  cameraId: string,
  arrivals: readonly Passage[],
): void => {
  const seen = getSeenPassages(cameraId);
  if (!seen) return;
  const latePassages = arrivals.filter(
    ({ at }) => Date.parse(at) <= seen.seenUntil,
  );
  if (latePassages.length === 0) return;
  saveSeenPassages(cameraId, {
    ...seen,
    lateTimes: addTimes(seen.lateTimes, latePassages),
  });
};

/** Returns the function that stops it. */
export const startLatePassageTracking = (): (() => void) =>
  subscribeToPassageArrivals(recordLatePassages);
