import { requestRelay } from './client';
import type { LinkRequest, LinkResponse } from './types';

export const createLink = (data: LinkRequest): Promise<LinkResponse> =>
  requestRelay({ method: 'POST', url: '/cameras/link', data });
