import type { Passage } from '@/api/types';
import type { SetupState } from '@/helpers/setup-machine';
import { getWalkPhase, type WalkPhase } from '@/helpers/setup-phases';

import { usePassages } from './use-passages';
import { useSetupTime } from './use-setup-time';

/** It reads the synced list, so a passage whose event was missed counts too. */
export const useWalkPhase = (
  cameraId: string,
  setup: SetupState,
): WalkPhase<Passage> =>
  getWalkPhase(setup, usePassages(cameraId), useSetupTime().phoneNow);
