import { getTimeZone } from '@/helpers/time';

import { requestCamera } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

/** The days that hold a recording, as `YYYY-MM-DD` in the phone's time zone, oldest first. */
export const fetchRecordingDays = async (
  cameraId: string,
): Promise<string[]> => {
  const { days } = await requestCamera<Schemas['RecordingDays']>(cameraId, {
    url: '/recording-days',
    params: { timeZone: getTimeZone() },
  });
  return days;
};

/** The recordings of `day`, clipped to it, oldest first. */
export const fetchSegments = (
  cameraId: string,
  day: string,
): Promise<Schemas['RecordingSegment'][]> =>
  requestCamera(cameraId, {
    url: '/segments',
    params: { day, timeZone: getTimeZone() },
  });
