import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLOR = '#0a0a0a';
const APPLICATION_ID = 'app.sunpost';

export default {
  name: 'Sunpost',
  slug: 'sunpost',
  scheme: 'sunpost',
  version,
  // Full-screen video and photos rotate; the root layout locks the rest to portrait.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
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
      backgroundColor: BACKGROUND_COLOR,
    },
    // Declared by libraries for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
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
        backgroundColor: BACKGROUND_COLOR,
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
