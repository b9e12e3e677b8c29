import { useCallback, useEffect, useRef } from 'react';

import { recordViewing } from '@/actions/viewing';

/** Each batch is a storage write, and at most one is lost if the app is killed. */
const BATCH_SECONDS = 5;

/** Returns the function that adds played seconds to the camera's data estimate. */
export const useViewingMeter = (
  cameraId: string,
): ((seconds: number) => void) => {
  const pendingSeconds = useRef(0);

  const flushSeconds = useCallback(() => {
    if (pendingSeconds.current > 0)
      recordViewing(cameraId, pendingSeconds.current);
    pendingSeconds.current = 0;
  }, [cameraId]);

  useEffect(() => flushSeconds, [flushSeconds]);

  return (seconds) => {
    pendingSeconds.current += seconds;
    if (pendingSeconds.current >= BATCH_SECONDS) flushSeconds();
  };
};
