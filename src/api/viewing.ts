import { getTimeZone } from '@/helpers/time';

import { requestCamera } from './client';
import type { components } from './schema';

export const fetchOtherViewing = (
  cameraId: string,
): Promise<components['schemas']['OtherViewing']> =>
  requestCamera(cameraId, {
    url: '/viewing',
    params: { timeZone: getTimeZone() },
  });
