import type { SetupState } from '@/helpers/setup-machine';
import { setupStore } from '@/stores/setup.store';

/** The camera's unfinished setup, if it has one. */
export const useSetup = (cameraId: string): SetupState | undefined =>
  setupStore.useValue(cameraId) ?? undefined;
