import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { LiveController } from '@/actions/live';
import type { LiveState } from '@/stores/live.store';

import { useIsScreenVisible } from './use-is-screen-visible';
import type { StreamRestriction } from './use-stream-restriction';
import { useStreamRestriction } from './use-stream-restriction';
import { useViewedMegabytes } from './use-viewed-megabytes';

export interface LivePlayback extends LiveState {
  cameraId: string;
  controller: LiveController;
  restriction?: StreamRestriction;
  isMuted: boolean;
  viewedMB: number;
  toggleMute: () => void;
}

/** Streams `cameraId` for as long as the calling screen is visible and the camera can be reached. */
export const useLivePlayback = (cameraId: string): LivePlayback => {
  const controller = useMemo(() => new LiveController(cameraId), [cameraId]);
  const state = useStore(controller.store);
  const restriction = useStreamRestriction(cameraId);
  const shouldStream = useIsScreenVisible() && !restriction;
  const viewedMB = useViewedMegabytes(cameraId);
  const [isMuted, setIsMuted] = useState(false);

  useEffect(() => {
    if (!shouldStream) return;
    controller.resume();
    return controller.suspend;
  }, [controller, shouldStream]);

  return {
    ...state,
    cameraId,
    controller,
    restriction,
    viewedMB,
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
  };
};
