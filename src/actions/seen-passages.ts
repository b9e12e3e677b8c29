import type { Passage } from '@/api/types';
import { getRetentionCutoff } from '@/helpers/passage-list';
import {
  createSeenPassages,
  isPassageUnseen,
  type SeenPassages,
} from '@/helpers/seen-passages';
import { getCamera } from '@/stores/cameras.store';
import { getNow } from '@/stores/clock.store';
import { seenPassagesStore } from '@/stores/seen-passages.store';

/** `undefined` for a removed camera, so that nothing is stored for it. */
const getSeenPassages = (cameraId: string): SeenPassages | undefined => {
  const camera = getCamera(cameraId);
  return (
    camera &&
    (seenPassagesStore.getValue(cameraId) ??
      createSeenPassages(camera.linkedAt))
  );
};

/** Drops the entries that `seenUntil` covers or that have expired, which bounds the record's size. */
const saveSeenPassages = (
  cameraId: string,
  { seenUntil, openedTimes }: SeenPassages,
): void => {
  const cutoff = Math.max(seenUntil, getRetentionCutoff(getNow()));
  seenPassagesStore.setValue(cameraId, {
    seenUntil,
    openedTimes: Object.fromEntries(
      Object.entries(openedTimes).filter(([, time]) => time > cutoff),
    ),
  });
};

export const markPassageSeen = (passage: Passage): void => {
  const seen = getSeenPassages(passage.cameraId);
  if (!seen || !isPassageUnseen(seen, passage)) return;
  saveSeenPassages(passage.cameraId, {
    ...seen,
    openedTimes: { ...seen.openedTimes, [passage.id]: Date.parse(passage.at) },
  });
};

export const markPassagesSeenUntil = (
  cameraId: string,
  seenUntil: number,
): void => {
  const seen = getSeenPassages(cameraId);
  if (seen && seenUntil > seen.seenUntil)
    saveSeenPassages(cameraId, { ...seen, seenUntil });
};
