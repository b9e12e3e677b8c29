import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { withPlugins } from 'expo/config-plugins';

import { dependencies } from '../package.json';
import withNotifee from './with-notifee';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_RELAY_URL: 'https://relay.example.com',
    },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

const applyGradleMod = async (contents) => {
  const { mods } = withPlugins({ _internal: { projectRoot: process.cwd() } }, [
    [withNotifee, {}],
  ]);
  const { modResults } = await mods.android.projectBuildGradle({
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
};

/** Gradle merges these into the app's manifest. */
const listLibraryPermissions = () =>
  Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(
      (path) =>
        readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? [],
    );

test('declares the foreground service as special use, with its subtype', () => {
  expect(manifest.application[0].service).toEqual([
    {
      $: {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'specialUse',
        'tools:replace': 'android:foregroundServiceType',
      },
      property: [
        {
          $: expect.objectContaining({
            'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
          }),
        },
      ],
    },
  ]);
});

test('requests only the Android permissions that the app uses', () => {
  const permissions = new Set([
    ...manifest['uses-permission'].map(({ $ }) => $['android:name']),
    ...listLibraryPermissions(),
  ]);
  config.android.blockedPermissions.forEach((name) => permissions.delete(name));

  expect(
    [...permissions]
      .map((name) => name.replace('android.permission.', ''))
      .sort(),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test("explains the iOS permissions in the owner's words, and no others", () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining(
      'where the camera stands',
    ),
    NSMicrophoneUsageDescription: expect.stringContaining(
      'hold the talk button',
    ),
  });
});

test('declares no iOS background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test("raises AsyncStorage's size limit on Android", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test("adds Notifee's Maven repository once", async () => {
  const contents = await applyGradleMod(await applyGradleMod(''));

  expect(contents.match(/@notifee\/react-native\/android\/libs/g)).toHaveLength(
    1,
  );
});

test('refuses to bundle a release for a plain HTTP relay', () => {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_PUBLIC_RELAY_URL: 'http://relay.example.com',
  };

  expect(() =>
    execFileSync('node', ['metro.config.js'], { env, stdio: 'pipe' }),
  ).toThrow('must be an HTTPS origin');
});
