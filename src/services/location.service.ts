import * as Location from 'expo-location';

import { createExpoPermission } from './expo-permission';

export const locationPermission = createExpoPermission(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);
