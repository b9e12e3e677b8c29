import { useEffect } from 'react';

import { syncPassages } from '@/actions/passages';
import type { Passage } from '@/api/types';
import type { SetupState } from '@/helpers/setup-machine';
import { getWalkPhase, type WalkPhase } from '@/helpers/setup-phases';

import { usePassages } from './use-passages';
import { useSetupTime } from './use-setup-time';

export const WALK_SYNC_INTERVAL_MS = 15_000;

/** It syncs while it waits, so a passage whose event was missed counts too. */
export const useWalkPhase = (
  cameraId: string,
  setup: SetupState,
): WalkPhase<Passage> => {
  const phase = getWalkPhase(setup, usePassages(cameraId), useSetupTime());
  const isWaiting = phase.name === 'waiting';

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(
      () => void syncPassages(cameraId),
      WALK_SYNC_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [cameraId, isWaiting]);

  return phase;
};
