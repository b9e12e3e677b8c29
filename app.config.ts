// Expo transpiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { parseRelayUrl } from './src/helpers/relay-url';
import { colors } from './src/helpers/theme';

const APPLICATION_ID = 'app.sunpost';

// Fails a release build that would otherwise crash at launch.
if (process.env.NODE_ENV === 'production')
  parseRelayUrl(process.env.EXPO_PUBLIC_RELAY_URL);

export default {
  name: 'Sunpost',
  slug: 'sunpost',
  scheme: 'sunpost',
  version,
  // Full-screen video and photos rotate; the root layout locks the rest to portrait.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      backgroundColor: colors.background,
    },
    // Declared by libraries for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 160,
        backgroundColor: colors.background,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      {
        microphonePermission:
          'Sunpost uses the microphone while you hold the talk button, so that your voice plays from the camera.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sunpost uses your location once, to note where the camera stands. It stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      './plugins/with-notifee',
      { smallIcon: './assets/brand/notification-icon.png' },
    ],
    './plugins/with-storage-size',
    // Uploads source maps and symbols, with SENTRY_ORG, SENTRY_PROJECT and SENTRY_AUTH_TOKEN.
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN
      ? ['@sentry/react-native/expo']
      : []),
  ],
} satisfies ExpoConfig;
