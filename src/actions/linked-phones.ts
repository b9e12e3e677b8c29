import { deleteLink, fetchLinkedPhones } from '@/api/links';
import { coalesceByKey } from '@/helpers/coalesce';
import { linkedPhonesStore } from '@/stores/linked-phones.store';

import { runInBackground } from './background';

export const refreshLinkedPhones = coalesceByKey(async (cameraId) => {
  linkedPhonesStore.setValue(cameraId, await fetchLinkedPhones(cameraId));
});

export const revokePhone = async (
  cameraId: string,
  linkId: string,
): Promise<void> => {
  try {
    await deleteLink(cameraId, linkId);
  } finally {
    // Also after a timeout, when the relay may have revoked the link.
    runInBackground(refreshLinkedPhones(cameraId));
  }
  const phones = linkedPhonesStore.getValue(cameraId) ?? [];
  linkedPhonesStore.setValue(
    cameraId,
    phones.filter(({ id }) => id !== linkId),
  );
};
