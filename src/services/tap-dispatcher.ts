import type { NotificationTarget, Notifier } from './device.service';

interface TapDispatcher extends Pick<Notifier, 'subscribeToTaps'> {
  dispatchTap(notificationId: string, target: NotificationTarget): void;
}

/** Holds a tap until navigation subscribes, and drops the repeat that a cold start can deliver. */
export const createTapDispatcher = (): TapDispatcher => {
  let activeListener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;
  let lastNotificationId: string | undefined;

  return {
    dispatchTap: (notificationId, target) => {
      if (notificationId === lastNotificationId) return;
      lastNotificationId = notificationId;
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
