import * as Location from 'expo-location';

import type { Position } from '@/helpers/position';
import { resolveWithin } from '@/helpers/timeout';

import { createExpoPermission } from './expo-permission';

export const locationPermission = createExpoPermission(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

export const POSITION_TIMEOUT_MS = 20_000;

/** Resolves with `null` when location services are off or give no fix within the timeout. */
export const findPosition = (): Promise<Position | null> =>
  resolveWithin(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
      ({ coords }) => ({
        lat: coords.latitude,
        lon: coords.longitude,
      }),
    ),
    POSITION_TIMEOUT_MS,
  );
