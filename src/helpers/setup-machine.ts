export const SETUP_STEPS = ['signal', 'mount', 'picture', 'walk'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];
export type ChecklistItem = 'panel' | 'height';

export interface SetupState {
  step: SetupStep;
  checklist: Record<ChecklistItem, boolean>;
  /** Both are on the phone's clock, so that a correction of the relay's offset never moves a countdown. */
  stepStartedAt: number;
  waitStartedAt: number;
  /** The relay's clock offset when the step began, if it was known. */
  offsetMs?: number;
}

export type SetupEvent =
  | { type: 'next' }
  | { type: 'back' }
  | { type: 'retry' }
  | { type: 'check'; item: ChecklistItem; isChecked: boolean };

export interface EventTime {
  phoneNow: number;
  /** Unknown until the camera first reports, because the relay's time comes with the status. */
  offsetMs: number | undefined;
}

const getStepStart = (step: SetupStep, { phoneNow, offsetMs }: EventTime) => ({
  step,
  stepStartedAt: phoneNow,
  waitStartedAt: phoneNow,
  offsetMs,
});

export const createSetupState = (time: EventTime): SetupState => ({
  ...getStepStart('signal', time),
  checklist: { panel: false, height: false },
});

/** Only the mounting checklist blocks: every other step can be passed without a result. */
export const canAdvanceSetup = ({ step, checklist }: SetupState): boolean =>
  step !== 'mount' || (checklist.panel && checklist.height);

const moveStep = (
  state: SetupState,
  offset: 1 | -1,
  time: EventTime,
): SetupState => {
  const step = SETUP_STEPS[SETUP_STEPS.indexOf(state.step) + offset];
  return step ? { ...state, ...getStepStart(step, time) } : state;
};

export const reduceSetup = (
  state: SetupState,
  event: SetupEvent,
  time: EventTime,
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
