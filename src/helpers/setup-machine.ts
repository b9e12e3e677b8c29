export const SETUP_STEPS = ['signal', 'mount', 'picture', 'walk'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];
export type ChecklistItem = 'panel' | 'height';

export interface SetupState {
  step: SetupStep;
  checklist: Record<ChecklistItem, boolean>;
  /** On the relay's clock, which also dates the passages that it is compared with. */
  stepStartedAt: number;
  /** On the phone's clock, so that a correction of the relay's offset never moves a countdown. */
  waitStartedAt: number;
}

export type SetupEvent =
  | { type: 'next' }
  | { type: 'back' }
  | { type: 'retry' }
  | { type: 'check'; item: ChecklistItem; isChecked: boolean };

/** One instant on both clocks, in epoch milliseconds. */
export interface SetupTime {
  relayNow: number;
  phoneNow: number;
}

const getStepStart = (step: SetupStep, { relayNow, phoneNow }: SetupTime) => ({
  step,
  stepStartedAt: relayNow,
  waitStartedAt: phoneNow,
});

export const createSetupState = (time: SetupTime): SetupState => ({
  ...getStepStart('signal', time),
  checklist: { panel: false, height: false },
});

/** Only the mounting checklist blocks: every other step can be passed without a result. */
export const canAdvanceSetup = ({ step, checklist }: SetupState): boolean =>
  step !== 'mount' || (checklist.panel && checklist.height);

const moveStep = (
  state: SetupState,
  offset: 1 | -1,
  time: SetupTime,
): SetupState => {
  const step = SETUP_STEPS[SETUP_STEPS.indexOf(state.step) + offset];
  return step ? { ...state, ...getStepStart(step, time) } : state;
};

export const reduceSetup = (
  state: SetupState,
  event: SetupEvent,
  time: SetupTime,
): SetupState => {
  switch (event.type) {
    case 'next':
      return canAdvanceSetup(state) ? moveStep(state, 1, time) : state;
    case 'back':
      return moveStep(state, -1, time);
    case 'retry':
      return { ...state, waitStartedAt: time.phoneNow };
    case 'check':
      return {
        ...state,
        checklist: { ...state.checklist, [event.item]: event.isChecked },
      };
  }
};
