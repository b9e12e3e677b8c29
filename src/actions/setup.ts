import {
  type ChecklistItem,
  createSetupState,
  reduceSetup,
  type SetupEvent,
  type SetupStep,
  type SetupTime,
} from '@/helpers/setup-machine';
import { getNow } from '@/stores/clock.store';
import { setupStore } from '@/stores/setup.store';

const getSetupTime = (): SetupTime => ({
  relayNow: getNow(),
  phoneNow: Date.now(),
});

/** The event names its step, so that a double tap never also acts on the next one. */
const dispatchEvent = (
  cameraId: string,
  step: SetupStep,
  event: SetupEvent,
) => {
  const state = setupStore.getValue(cameraId);
  if (state?.step === step)
    setupStore.setValue(cameraId, reduceSetup(state, event, getSetupTime()));
};

/** Starts from the first step, also when a setup is unfinished. */
export const startSetup = (cameraId: string): void =>
  setupStore.setValue(cameraId, createSetupState(getSetupTime()));

export const goToNextStep = (cameraId: string, currentStep: SetupStep): void =>
  dispatchEvent(cameraId, currentStep, { type: 'next' });

export const goToPreviousStep = (
  cameraId: string,
  currentStep: SetupStep,
): void => dispatchEvent(cameraId, currentStep, { type: 'back' });

export const setChecklistItem = (
  cameraId: string,
  item: ChecklistItem,
  isChecked: boolean,
): void => dispatchEvent(cameraId, 'mount', { type: 'check', item, isChecked });

export const restartWalkCountdown = (cameraId: string): void =>
  dispatchEvent(cameraId, 'walk', { type: 'retry' });

export const finishSetup = (cameraId: string): void =>
  setupStore.setValue(cameraId, null);
