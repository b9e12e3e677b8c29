import type { NotificationTarget, Notifier } from './device.service';

interface TapDispatcher extends Pick<Notifier, 'subscribeToTaps'> {
  dispatchTap(
    notification: { id?: string; body?: string },
    target: NotificationTarget,
  ): void;
}

/** Holds a tap until navigation subscribes, and drops the repeat that a cold start can deliver. */
export const createTapDispatcher = (): TapDispatcher => {
  let activeListener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;
  let lastKey: string | undefined;

  return {
    dispatchTap: ({ id, body }, target) => {
      // A replacement has the same ID and another body.
      const key = `${id} ${body}`;
      if (key === lastKey) return;
      lastKey = key;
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
