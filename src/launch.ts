import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

import { runStartup } from '@/actions/startup';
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
  void runStartup();
  registerRootComponent(rootComponent);
};
