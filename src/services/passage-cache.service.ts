import { z } from 'zod';

import type { Passage } from '@/api/types';
import { getUtcDay } from '@/helpers/passage-list';

import {
  getCameraKey,
  listKeys,
  readOptionalValue,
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

/** The UTC days that have an entry, newest first. */
export const listCachedDays = async (cameraId: string): Promise<string[]> => {
  const prefix = getDayKey(cameraId, '');
  return (await listKeys(prefix))
    .map((key) => key.slice(prefix.length))
    .sort()
    .reverse();
};

/** Resolves with `undefined` for an entry that is invalid or that the platform cannot read. */
export const readCachedDay = (
  cameraId: string,
  day: string,
): Promise<Passage[] | undefined> =>
  readOptionalValue(getDayKey(cameraId, day), daySchema);

export const removeCachedDay = (cameraId: string, day: string): Promise<void> =>
  removeValues([getDayKey(cameraId, day)]);

/** Rewrites the entries of `days` from the camera's complete list, and removes those left empty. */
export const writeCachedDays = async (
  cameraId: string,
  days: string[],
  passages: readonly Passage[],
): Promise<void> => {
  await Promise.all(
    [...new Set(days)].map((day) => {
      const dayPassages = passages.filter(({ at }) => getUtcDay(at) === day);
      return dayPassages.length > 0
        ? writeValue(getDayKey(cameraId, day), dayPassages)
        : removeCachedDay(cameraId, day);
    }),
  );
};
