import { requestCamera, requestRelay } from './client';
import type { LinkedPhone, LinkRequest, LinkResponse } from './types';

export const createLink = (data: LinkRequest): Promise<LinkResponse> =>
  requestRelay({ method: 'POST', url: '/cameras/link', data });

export const renameLink = (cameraId: string, name: string): Promise<null> =>
  requestCamera(cameraId, { method: 'PATCH', url: '/link', data: { name } });

/** Takes the token as a parameter, because the camera is no longer on this phone. */
export const deleteOwnLink = (
  cameraId: string,
  deviceToken: string,
): Promise<null> =>
  requestRelay(
    { method: 'DELETE', url: `/cameras/${cameraId}/link` },
    deviceToken,
  );

export const fetchLinkedPhones = (cameraId: string): Promise<LinkedPhone[]> =>
  requestCamera(cameraId, { url: '/links' });

export const deleteLink = (cameraId: string, linkId: string): Promise<null> =>
  requestCamera(cameraId, { method: 'DELETE', url: `/links/${linkId}` });
