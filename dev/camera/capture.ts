import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import type { Site } from './media/footage';
import type { CapturedPassage } from './passage-queue';
import { categorySchema, selectRandomScene } from './scenes';

export const passageOptionsSchema = z.strictObject({
  category: categorySchema,
  id: z.uuid().optional(),
  at: z.iso.datetime({ offset: true }).optional(),
  sentence: z.string().optional(),
  hasPhoto: z.boolean().optional(),
  /** Captures even while detection is off, as faulty firmware would. */
  force: z.boolean().optional(),
});

export type PassageOptions = z.infer<typeof passageOptionsSchema>;

export const createPassage = (
  site: Site,
  now: Date,
  {
    category,
    id = randomUUID(),
    at = now.toISOString(),
    sentence,
    hasPhoto = true,
  }: PassageOptions,
): CapturedPassage => {
  const scene = selectRandomScene(site, category, new Date(at));
  return {
    id,
    at,
    category,
    sentence: sentence ?? scene.sentence,
    photoFile: hasPhoto ? scene.file : null,
  };
};
