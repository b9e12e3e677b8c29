const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withProjectBuildGradle,
} = require('expo/config-plugins');

const SERVICE_NAME = 'app.notifee.core.ForegroundService';
const MAVEN_REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

/** Notifee ships `app.notifee:core` inside its npm package, where Gradle does not look. */
const withMavenRepository = (config) =>
  withProjectBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(MAVEN_REPOSITORY)) {
      modConfig.modResults.contents += MAVEN_REPOSITORY;
    }
    return modConfig;
  });

/** Notifee declares its service as `shortService`, which Android ends after 3 minutes. */
const withLongRunningService = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(
      modConfig.modResults,
    );
    const application =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(
        (service) => service.$['android:name'] !== SERVICE_NAME,
      ),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:foregroundServiceType': 'specialUse',
          'tools:replace': 'android:foregroundServiceType',
        },
        property: [
          {
            $: {
              'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
              'android:value':
                'Keeps the connection that delivers security camera alerts',
            },
          },
        ],
      },
    ];
    return modConfig;
  });

const withServicePermissions = (config) =>
  AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  ]);

const withSmallIcon = (config, { smallIcon }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, smallIcon),
        path.join(
          platformProjectRoot,
          'app/src/main/res/drawable-xxxhdpi/notification_icon.png',
        ),
      );
      return modConfig;
    },
  ]);

module.exports = (config, options) =>
  withPlugins(config, [
    withMavenRepository,
    withLongRunningService,
    withServicePermissions,
    [withSmallIcon, options],
  ]);
