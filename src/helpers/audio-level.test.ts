import { getAudioLevel } from './audio-level';

test.each([
  ['no samples', [], 0],
  ['silence', [0, 0], 0],
  ['speech at -30 dB', [1036, -1036], 0.5],
  ['full scale', [32_767, -32_768], 1],
])('measures %s', (_, samples, expectedLevel) => {
  expect(getAudioLevel(new Int16Array(samples).buffer)).toBeCloseTo(
    expectedLevel,
  );
});
