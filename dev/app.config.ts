import type { ExpoConfig } from 'expo/config';

/** Metro reads only these fields here. Native projects are generated from the root's config. */
export default {
  name: 'Sunpost',
  slug: 'sunpost',
  scheme: 'sunpost',
  version: require('../package.json').version,
  userInterfaceStyle: 'dark',
  web: { output: 'single', favicon: '../assets/brand/icon.png' },
  platforms: ['ios', 'android', 'web'],
} satisfies ExpoConfig;
