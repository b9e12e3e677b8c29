import {
  type ChecklistItem,
  createSetupState,
  type EventTime,
  reduceSetup,
  type SetupEvent,
  type SetupStep,
} from '@/helpers/setup-machine';
import { useClockStore } from '@/stores/clock.store';
import { setupStore } from '@/stores/setup.store';
import { statusStore } from '@/stores/status.store';

const getEventTime = (cameraId: string): EventTime => ({
  phoneNow: Date.now(),
  offsetMs: statusStore.getValue(cameraId)
    ? useClockStore.getState().offsetMs
    : undefined,
});

/** An event for a step that is no longer the current one is ignored. */
const dispatchEvent = (
  cameraId: string,
  step: SetupStep,
  event: SetupEvent,
) => {
  const state = setupStore.getValue(cameraId);
  if (state?.step === step)
    setupStore.setValue(
      cameraId,
      reduceSetup(state, event, getEventTime(cameraId)),
    );
};

/** Starts from the first step, also when a setup is unfinished. */
export const startSetup = (cameraId: string): void =>
  setupStore.setValue(cameraId, createSetupState(getEventTime(cameraId)));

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
