import type { SetupState, SetupStep } from '@/helpers/setup-machine';
import { setupStore } from '@/stores/setup.store';

import { CAMERA_ID } from './builders';

/** Puts the seeded camera at the start of `step`, with its checklist confirmed. */
export const seedSetup = (step: SetupStep): SetupState => {
  const setup = {
    step,
    checklist: { panel: true, height: true },
    stepStartedAt: Date.now(),
    waitStartedAt: Date.now(),
  };
  setupStore.setValue(CAMERA_ID, setup);
  return setup;
};
