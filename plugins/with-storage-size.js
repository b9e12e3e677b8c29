const { AndroidConfig } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB by default; 10 cameras with 4,200 passages each need about 20 MB. */
const DATABASE_SIZE_MB = 200;

module.exports =
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [
      {
        propName: 'AsyncStorage_db_size_in_MB',
        propValueGetter: () => String(DATABASE_SIZE_MB),
      },
    ],
    'withStorageSize',
  );
