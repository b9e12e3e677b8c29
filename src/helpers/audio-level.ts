import { clampFraction } from './amounts';

export const LEVEL_HISTORY_LENGTH = 15;

const FULL_SCALE = 0x8000;
const SILENCE_DECIBELS = -50;
const LOUD_DECIBELS = -10;

/** The RMS loudness of 16-bit PCM `samples` on a decibel scale, from 0 (silence) to 1 (loud speech). */
export const getAudioLevel = (samples: ArrayBuffer): number => {
  const values = new Int16Array(samples);
  const meanSquare =
    values.reduce((sum, value) => sum + (value / FULL_SCALE) ** 2, 0) /
    Math.max(1, values.length);
  return clampFraction(
    (10 * Math.log10(meanSquare) - SILENCE_DECIBELS) /
      (LOUD_DECIBELS - SILENCE_DECIBELS),
  );
};
