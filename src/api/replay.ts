import { requestCamera } from './client';
import type { ReplayStream } from './types';

/** Ends this phone's previous stream. `at` is in epoch milliseconds. */
export const createReplayStream = (
  cameraId: string,
  at: number,
): Promise<ReplayStream> =>
  requestCamera(cameraId, {
    method: 'POST',
    url: '/replay',
    data: { at: new Date(at).toISOString() },
  });
