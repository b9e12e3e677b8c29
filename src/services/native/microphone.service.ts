import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { createExpoPermission } from '@/services/expo-permission';

export const microphone = createExpoPermission(
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
);
