import { z } from 'zod';

import type { Passage } from '@/api/types';
import { getUtcDay } from '@/helpers/passage-list';

import {
  getCameraKey,
  listKeys,
  readValue,
  removeValues,
  writeValue,
} from './storage.service';

const daySchema: z.ZodType<Passage[]> = z.array(
  z.object({
    id: z.string(),
    cameraId: z.string(),
    at: z.iso.datetime(),
    category: z.enum(['person', 'vehicle', 'animal', 'other']),
    sentence: z.string(),
    photoUrl: z.string(),
    thumbUrl: z.string(),
  }),
);

const getDayKey = (cameraId: string, day: string) =>
  getCameraKey(cameraId, `passages/${day}`);
const getSinceKey = (cameraId: string) =>
  getCameraKey(cameraId, 'passages-since');

/** The `since` value up to which the cache is complete. */
export const readSince = (cameraId: string): Promise<number | undefined> =>
  readValue(getSinceKey(cameraId), z.number());

export const writeSince = (cameraId: string, since: number): Promise<void> =>
  writeValue(getSinceKey(cameraId), since);

export const resetSince = (cameraId: string): Promise<void> =>
  removeValues([getSinceKey(cameraId)]);

/** The UTC days that have an entry, newest first. */
export const listCachedDays = async (cameraId: string): Promise<string[]> => {
  const prefix = getDayKey(cameraId, '');
  return (await listKeys(prefix))
    .map((key) => key.slice(prefix.length))
    .sort()
    .reverse();
};

/** An invalid or unreadable entry is dropped and resets `since`, so the next sync refetches it. */
export const readCachedDay = async (
  cameraId: string,
  day: string,
): Promise<Passage[]> => {
  const key = getDayKey(cameraId, day);
  const passages = await readValue(key, daySchema).catch(() => undefined);
  if (passages) return passages;
  await resetSince(cameraId);
  await removeValues([key]);
  return [];
};

/** Rewrites the entries of `days` from the camera's complete list, and removes those left empty. */
export const writeCachedDays = async (
  cameraId: string,
  days: string[],
  passages: readonly Passage[],
): Promise<void> => {
  await Promise.all(
    [...new Set(days)].map((day) => {
      const key = getDayKey(cameraId, day);
      const dayPassages = passages.filter(({ at }) => getUtcDay(at) === day);
      return dayPassages.length > 0
        ? writeValue(key, dayPassages)
        : removeValues([key]);
    }),
  );
};
