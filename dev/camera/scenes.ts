import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { getLighting, type Site } from './media/footage';
import type { Schemas } from './protocol';

export const SCENE_DIRECTORY = path.join(__dirname, '../fixtures/scenes');

export const categorySchema = z.enum(['person', 'vehicle', 'animal', 'other']);

const sceneSchema = z.object({
  file: z.string(),
  site: z.string(),
  lighting: z.string(),
  category: categorySchema,
  sentence: z.string(),
});

export type Scene = z.infer<typeof sceneSchema>;

const scenes = z
  .array(sceneSchema)
  .parse(
    JSON.parse(readFileSync(path.join(SCENE_DIRECTORY, 'index.json'), 'utf8')),
  );

/** Returns the scenes of `site` in the lighting of the local hour of `at`. */
export const listScenes = (site: Site, at: Date): Scene[] =>
  scenes.filter(
    (scene) => scene.site === site && scene.lighting === getLighting(at),
  );

/** Returns the scene at `fraction`, in [0, 1), of `candidates`. */
export const selectScene = (candidates: Scene[], fraction: number): Scene => {
  const scene = candidates[Math.floor(fraction * candidates.length)];
  if (!scene) {
    throw new Error(`No scene at ${fraction} of ${candidates.length} scenes`);
  }
  return scene;
};

/** Prefers the lighting at `at`; only daylight has a scene of every category. */
export const selectRandomScene = (
  site: Site,
  category: Schemas['PassageCategory'],
  at: Date,
): Scene => {
  const candidates = scenes.filter(
    (scene) => scene.site === site && scene.category === category,
  );
  const sameLighting = candidates.filter(
    (scene) => scene.lighting === getLighting(at),
  );
  return selectScene(
    sameLighting.length > 0 ? sameLighting : candidates,
    Math.random(),
  );
};
