import type { NotificationTarget, Notifier } from './device.service';

interface TapDispatcher extends Pick<Notifier, 'subscribeToTaps'> {
  dispatchTap(target: NotificationTarget): void;
}

/** Holds a tap until navigation subscribes. */
export const createTapDispatcher = (): TapDispatcher => {
  let activeListener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;

  return {
    dispatchTap: (target) => {
      if (activeListener) activeListener(target);
      else pendingTarget = target;
    },
    subscribeToTaps: (listener) => {
      activeListener = listener;
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = undefined;
      return () => {
        activeListener = undefined;
      };
    },
  };
};
