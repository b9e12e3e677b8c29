import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import type { Microphone } from '@/services/device.service';
import { createExpoPermission } from '@/services/expo-permission';

export const microphone: Microphone = {
  ...createExpoPermission(
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync,
  ),
  startCapture: async (onChunk) => {
    const stream = new AudioModule.AudioStream({
      sampleRate: 16_000,
      channels: 1,
      encoding: 'int16',
    });
    // The hardware may not grant the requested rate, so each buffer states its own.
    const subscription = stream.addListener(
      'audioStreamBuffer',
      ({ data, sampleRate }) => onChunk({ samples: data, sampleRate }),
    );
    const stopCapture = () => {
      subscription.remove();
      stream.stop();
      stream.release();
    };
    try {
      await stream.start();
    } catch (error) {
      stopCapture();
      throw error;
    }
    return stopCapture;
  },
};
