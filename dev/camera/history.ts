import { createHash } from 'node:crypto';

import dayjs, { type Dayjs } from 'dayjs';

import type { Site } from './media/footage';
import type { Recording } from './memory-card';
import type { CapturedPassage } from './passage-queue';
import { listScenes, selectScene } from './scenes';

/** Local hours in which a passage can occur: mostly daylight and feeding times. */
const ACTIVE_HOURS = [
  1, 4, 6, 7, 7, 8, 9, 10, 12, 13, 15, 16, 17, 18, 18, 19, 22,
];
const MIN_DAILY_ACTIVITY = 0.25;
const ANIMAL_SHARE = 0.5;

/** The card's interruptions, as [days ago, local hour] of their start and end. */
const RECORDING_GAPS = [
  [
    [9, 3.5],
    [9, 5.75],
  ],
  [
    [6, 14],
    [6, 14.5],
  ],
  [
    [4, 22.5],
    [3, 8],
  ],
  [
    [3, 12],
    [2, 6.25],
  ],
  [
    [1, 2.5],
    [1, 4.75],
  ],
] as const;

const computeHash = (seed: string) =>
  createHash('sha256').update(seed).digest('hex');

/** Returns a number in [0, 1) that depends only on `seed`. */
const computeFraction = (seed: string) =>
  parseInt(computeHash(seed).slice(0, 8), 16) / 2 ** 32;

const computeUuid = (seed: string) =>
  computeHash(seed).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/,
    '$1-$2-4$3-8$4-$5',
  );

const generatePassage = (
  site: Site,
  hourStart: Dayjs,
  seed: string,
): CapturedPassage => {
  const offsetSeconds = Math.floor(computeFraction(`${seed}/time`) * 3600);
  const at = hourStart.add(offsetSeconds, 'second').toDate();
  const isAnimal = computeFraction(`${seed}/category`) < ANIMAL_SHARE;
  const candidates = listScenes(site, at).filter(
    (scene) => !isAnimal || scene.category === 'animal',
  );
  const { file, category, sentence } = selectScene(
    candidates,
    computeFraction(`${seed}/scene`),
  );
  const id = computeUuid(seed);
  return { id, at: at.toISOString(), category, sentence, photoFile: file };
};

const generateDay = (site: Site, day: Dayjs): CapturedPassage[] => {
  const daySeed = `${site}/${day.format('YYYY-MM-DD')}`;
  const activity =
    MIN_DAILY_ACTIVITY + (1 - MIN_DAILY_ACTIVITY) * computeFraction(daySeed);
  return ACTIVE_HOURS.flatMap((hour, index) => {
    const seed = `${daySeed}/${index}`;
    return computeFraction(seed) < activity
      ? [generatePassage(site, day.hour(hour), seed)]
      : [];
  });
};

/**
 * Returns the passages of the `dayCount` local days up to `end`. A day always
 * yields the same IDs, so a repeated upload adds only what the relay lacks.
 */
export const generateHistory = (
  site: Site,
  dayCount: number,
  end: Date,
): CapturedPassage[] => {
  const lastDay = dayjs(end).startOf('day');
  return Array.from({ length: dayCount }, (_, index) =>
    generateDay(site, lastDay.subtract(index, 'day')),
  )
    .flat()
    .filter((passage) => new Date(passage.at) < end)
    .sort((left, right) => left.at.localeCompare(right.at));
};

/**
 * Returns `passageCount` passages of the previous local day. A larger count
 * extends a smaller one, so a second backlog repeats the first one's passages.
 */
export const generateBacklog = (
  site: Site,
  passageCount: number,
): CapturedPassage[] => {
  const yesterday = dayjs().startOf('day').subtract(1, 'day');
  return Array.from({ length: passageCount }, (_, index) => {
    const seed = `${site}/${yesterday.format('YYYY-MM-DD')}/backlog/${index}`;
    const hour = Math.floor(computeFraction(seed) * 24);
    return generatePassage(site, yesterday.hour(hour), seed);
  });
};

/** Returns the recordings of the `dayCount` local days up to `end`. Three days ago has only 08:00 to 12:00. */
export const generateRecordings = (
  dayCount: number,
  end: Date,
): Recording[] => {
  const getInstant = ([daysAgo, hour]: readonly [number, number]) =>
    dayjs(end)
      .subtract(daysAgo, 'day')
      .startOf('day')
      .hour(Math.floor(hour))
      .minute((hour % 1) * 60)
      .toDate();

  const recordings: Recording[] = [];
  let start = getInstant([dayCount - 1, 0]);
  for (const [gapStart, gapEnd] of RECORDING_GAPS) {
    if (start < getInstant(gapStart))
      recordings.push({ start, end: getInstant(gapStart) });
    if (start < getInstant(gapEnd)) start = getInstant(gapEnd);
  }
  return [...recordings, { start, end }];
};
