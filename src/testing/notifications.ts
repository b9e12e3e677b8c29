import type { PhoneNotification } from '@/api/types';

import { CAMERA_ID, getPastTime } from './builders';

export const THUMBNAIL_URL = `/cameras/${CAMERA_ID}/passages/passage-1/thumb.jpg`;

export const buildNotification = (
  overrides: Partial<PhoneNotification> = {},
): PhoneNotification => ({
  id: 'notification-1',
  kind: 'passage',
  cameraId: CAMERA_ID,
  title: 'North field',
  body: 'Someone is standing at the gate.',
  at: getPastTime(0),
  passageId: 'passage-1',
  category: 'person',
  thumbUrl: THUMBNAIL_URL,
  ...overrides,
});
