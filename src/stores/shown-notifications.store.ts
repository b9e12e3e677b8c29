import { z } from 'zod';

import { createCameraStore } from './create-camera-store';

/** IDs of the latest notifications shown. The relay resends one whose acknowledgement was lost. */
export const shownNotificationsStore = createCameraStore(
  'shown-notifications',
  z.array(z.string()),
);
