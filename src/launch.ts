import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

import { startApp } from '@/actions/app';
import { runInBackground } from '@/actions/background';
import { startNotifications } from '@/actions/notifications';
import {
  type DeviceServices,
  setDeviceServices,
} from '@/services/device.service';

/** Connects outside React, so that on Android the sockets outlive the activity. */
export const launchApp = (
  services: DeviceServices,
  rootComponent: ComponentType,
): void => {
  setDeviceServices(services);
  startNotifications();
  runInBackground(startApp());
  registerRootComponent(rootComponent);
};
