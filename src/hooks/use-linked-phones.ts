import { useCallback, useEffect, useState } from 'react';

import { reportUnexpectedError } from '@/actions/background';
import { refreshLinkedPhones } from '@/actions/linked-phones';
import type { LinkedPhone } from '@/api/types';
import { subscribeToSocketEvent } from '@/services/socket.service';
import { linkedPhonesStore } from '@/stores/linked-phones.store';

import { useIsOffline } from './use-is-offline';
import { useIsScreenVisible } from './use-is-screen-visible';

interface LinkedPhonesQuery {
  /** The last response, kept through failures and restarts. */
  phones: LinkedPhone[] | undefined;
  error: unknown;
  retry: () => void;
}

/** Refreshes when the calling screen is shown, and when a further phone is linked meanwhile. */
export const useLinkedPhones = (cameraId: string): LinkedPhonesQuery => {
  const isOffline = useIsOffline();
  const shouldRefresh = useIsScreenVisible() && !isOffline;
  const [error, setError] = useState<unknown>();

  const refreshPhones = useCallback(() => {
    refreshLinkedPhones(cameraId).then(
      () => setError(undefined),
      (cause: unknown) => {
        reportUnexpectedError(cause);
        setError(cause);
      },
    );
  }, [cameraId]);

  useEffect(() => {
    if (!shouldRefresh) return;
    refreshPhones();
    return subscribeToSocketEvent('notification', (eventCameraId, { kind }) => {
      if (eventCameraId === cameraId && kind === 'phone_linked')
        refreshPhones();
    });
  }, [cameraId, shouldRefresh, refreshPhones]);

  const retry = () => {
    setError(undefined);
    refreshPhones();
  };
  return { phones: linkedPhonesStore.useValue(cameraId), error, retry };
};
