const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

// Fails a release build that would otherwise crash at launch.
if (process.env.NODE_ENV === 'production') {
  const { parseRelayUrl } = tsx.require(
    './src/helpers/relay-url.ts',
    __filename,
  );
  parseRelayUrl(process.env.EXPO_PUBLIC_RELAY_URL);
}

module.exports = withNativeWind(getSentryExpoConfig(__dirname), {
  input: './src/global.css',
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
