import { requestCamera } from './client';
import type { Passage, PassagePage } from './types';

interface PassageQuery {
  since?: PassagePage['nextSince'];
  cursor?: string;
}

export const fetchPassagePage = (
  cameraId: string,
  params: PassageQuery,
): Promise<PassagePage> =>
  requestCamera(cameraId, { url: '/passages', params });

export const fetchPassage = (
  cameraId: string,
  passageId: string,
): Promise<Passage> =>
  requestCamera(cameraId, {
    url: `/passages/${encodeURIComponent(passageId)}`,
  });
