import { hasErrorCode } from '@/api/errors';
import { deleteOwnLink } from '@/api/links';
import { coalesceByKey } from '@/helpers/coalesce';
import {
  deletePendingUnlink,
  listPendingUnlinks,
  type PendingUnlink,
} from '@/services/pending-unlinks.service';

import { reportUnexpectedError } from './background';

const sendUnlink = async (unlink: PendingUnlink) => {
  try {
    await deleteOwnLink(unlink.cameraId, unlink.deviceToken);
  } catch (error) {
    if (!hasErrorCode(error, 'link_revoked', 'invalid_token')) throw error;
  }
  await deletePendingUnlink(unlink);
};

const sendAllUnlinks = coalesceByKey(async () => {
  const unlinks = await listPendingUnlinks();
  await Promise.all(
    unlinks.map((unlink) => sendUnlink(unlink).catch(reportUnexpectedError)),
  );
});

/** Frees the slots of removed cameras, and with them their push registrations. A failure stays pending. */
export const sendPendingUnlinks = (): Promise<void> => sendAllUnlinks('all');
