import { buildDetection } from '@/testing/builders';

import { getPendingNotes } from './detection-display';

const confirmedSettings = { enabled: true, level: 'medium' } as const;

test.each([
  [{ enabled: false }, true, { enabled: 'Still on until the camera confirms' }],
  [
    { enabled: false },
    false,
    { enabled: 'Still on until the camera is back online' },
  ],
  [
    { level: 'high' },
    true,
    { level: 'Still on medium until the camera confirms' },
  ],
  [{}, true, { enabled: 'Waiting for the camera to confirm' }],
  [
    { enabled: false, level: 'low' },
    true,
    {
      enabled: 'Still on until the camera confirms',
      level: 'Still on medium until the camera confirms',
    },
  ],
] as const)(
  'describes a pending %j with isCameraOnline %s',
  (request, isCameraOnline, expected) => {
    const detection = buildDetection({
      ...request,
      pending: true,
      confirmedSettings,
    });

    expect(getPendingNotes(detection, isCameraOnline)).toEqual(expected);
  },
);

test('has no note for confirmed settings', () => {
  expect(getPendingNotes(buildDetection(), true)).toEqual({});
});
