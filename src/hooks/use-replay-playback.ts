import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { ReplayController } from '@/actions/replay';
import type { ReplayState } from '@/stores/replay.store';

import { useIsScreenVisible } from './use-is-screen-visible';
import {
  type StreamRestriction,
  useStreamRestriction,
} from './use-stream-restriction';

export interface ReplayPlayback extends ReplayState {
  cameraId: string;
  controller: ReplayController;
  restriction?: StreamRestriction;
  isMuted: boolean;
  toggleMute: () => void;
}

/** Playback stops when the calling screen is hidden or the camera cannot be reached, and never starts by itself. */
export const useReplayPlayback = (cameraId: string): ReplayPlayback => {
  const controller = useMemo(() => new ReplayController(cameraId), [cameraId]);
  const state = useStore(controller.store);
  const restriction = useStreamRestriction(cameraId);
  const canStream = useIsScreenVisible() && !restriction;
  const [isMuted, setIsMuted] = useState(false);

  useEffect(() => controller.suspend, [controller]);
  useEffect(() => {
    if (!canStream) controller.suspend();
  }, [controller, canStream]);

  return {
    ...state,
    cameraId,
    controller,
    restriction,
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
  };
};
