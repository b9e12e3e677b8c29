import { create } from 'zustand';

import type {
  LocalNotification,
  Notifier,
  PushGateway,
} from '@/services/device.service';
import { createTapDispatcher } from '@/services/tap-dispatcher';

import { createPermission } from './permission';

const permission = createPermission('notifications');
const { dispatchTap, subscribeToTaps } = createTapDispatcher();

export const useBannerStore = create<{ banners: LocalNotification[] }>(() => ({
  banners: [],
}));

const removeBanners = (predicate: (banner: LocalNotification) => boolean) =>
  useBannerStore.setState(({ banners }) => ({
    banners: banners.filter((banner) => !predicate(banner)),
  }));

export const dismissBanner = (id: string) =>
  removeBanners((banner) => banner.id === id);

export const tapBanner = ({ id, target }: LocalNotification) => {
  dismissBanner(id);
  dispatchTap(target);
};

/** Records each registration in localStorage, where tests and developers can read it. */
export const pushGateway: PushGateway = {
  register: async (cameraId, token) =>
    localStorage.setItem(`dev.push.${cameraId}`, token),
  unregister: async (cameraId) =>
    localStorage.removeItem(`dev.push.${cameraId}`),
};

export const notifier: Notifier = {
  ...permission,
  subscribeToTaps,
  showNotification: async (notification) => {
    // Unlike a phone, the preview shows banners before the permission prompt is answered.
    if (['denied', 'blocked'].includes(await permission.getPermission()))
      return;
    dismissBanner(notification.id);
    useBannerStore.setState(({ banners }) => ({
      banners: [notification, ...banners],
    }));
  },
  cancelNotifications: async (cameraId) =>
    removeBanners(({ target }) => target.cameraId === cameraId),
};
