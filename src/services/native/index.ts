import { modelName } from 'expo-device';
import { openSettings } from 'expo-linking';

import type { DeviceServices } from '@/services/device.service';

import { createCrashReporter } from './crash-reporter.service';
import { microphone } from './microphone.service';
import { createNotifier } from './notifier.service';
import { photoFileStore } from './photo-files.service';
import { createPushGateway } from './push-gateway.service';
import { secretStore } from './secret-store.service';
import { photoSharing } from './sharing.service';

interface NativeServiceOptions {
  relayUrl: string;
  sentryDsn?: string;
}

export const createNativeServices = ({
  relayUrl,
  sentryDsn,
}: NativeServiceOptions): DeviceServices => ({
  crashReporter: createCrashReporter(sentryDsn),
  relayUrl,
  phoneLabel: modelName ?? 'Phone',
  secrets: secretStore,
  photoFiles: photoFileStore,
  pushGateway: createPushGateway(),
  notifier: createNotifier(),
  microphone,
  sharing: photoSharing,
  openSystemSettings: openSettings,
});
