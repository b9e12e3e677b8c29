import { useEffect, useRef, useState } from 'react';

import { reportUnexpectedError, runInBackground } from '@/actions/background';
import { discardPhoto, loadPhoto } from '@/actions/photos';
import { hasErrorCode } from '@/api/errors';
import type { Passage } from '@/api/types';
import { usePhotosStore } from '@/stores/photos.store';

import { useIsOffline } from './use-is-offline';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface PhotoState {
  uri: string | undefined;
  hasFailed: boolean;
  /** For the image's `onError`. The file is downloaded again, once. */
  handleImageError: () => void;
}

/** Loads a passage's image, and retries with backoff and when the phone is back online. */
export const usePhotoUri = (
  passage: Passage | undefined,
  size: 'thumb' | 'photo',
): PhotoState => {
  const cameraId = passage?.cameraId;
  const url = size === 'thumb' ? passage?.thumbUrl : passage?.photoUrl;
  const isOffline = useIsOffline();
  const uri = usePhotosStore((uris) => (url ? uris[url] : undefined));
  const [failedUrl, setFailedUrl] = useState<string>();
  const [undecodableUrl, setUndecodableUrl] = useState<string>();
  const discardedUrl = useRef<string>(undefined);

  useEffect(() => {
    if (!cameraId || !url || uri) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const attemptLoad = (retryDelayMs: number) => {
      loadPhoto({ cameraId, url }).catch((error: unknown) => {
        reportUnexpectedError(error);
        if (!isActive) return;
        setFailedUrl(url);
        if (isOffline || hasErrorCode(error, 'not_found')) return;
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        retryTimer = setTimeout(() => attemptLoad(nextDelayMs), retryDelayMs);
      });
    };
    attemptLoad(FIRST_RETRY_DELAY_MS);

    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [cameraId, url, uri, isOffline]);

  const handleImageError = () => {
    if (!cameraId || !url) return;
    if (discardedUrl.current === url) return setUndecodableUrl(url);
    discardedUrl.current = url;
    runInBackground(discardPhoto({ cameraId, url }));
  };

  const hasFailed =
    !!url && (undecodableUrl === url || (!uri && failedUrl === url));
  return { uri: hasFailed ? undefined : uri, hasFailed, handleImageError };
};
