import type { DeviceServices } from '@/services/device.service';
import { showToast } from '@/stores/toast.store';

import { microphone } from './microphone';
import { notifier, pushGateway } from './notifications';
import { photoFileStore } from './photo-files';

/** Stand-ins for what the browser preview lacks. */
export const createBrowserServices = (relayUrl: string): DeviceServices => ({
  relayUrl,
  phoneLabel: localStorage.getItem('dev.phoneLabel') ?? 'Browser preview',
  secrets: {
    getSecret: async (key) => localStorage.getItem(`dev.secret.${key}`),
    setSecret: async (key, value) =>
      localStorage.setItem(`dev.secret.${key}`, value),
    deleteSecret: async (key) => localStorage.removeItem(`dev.secret.${key}`),
  },
  photoFiles: photoFileStore,
  pushGateway,
  notifier,
  microphone,
  sharing: {
    sharePhoto: async (photoUri, fileName) =>
      Object.assign(document.createElement('a'), {
        href: photoUri,
        download: fileName,
      }).click(),
  },
  crashReporter: { reportError: (error) => console.error(error) },
  openSystemSettings: async () =>
    showToast({
      message: 'A phone opens its system settings here',
      icon: 'cog',
    }),
});
