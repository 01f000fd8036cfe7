const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * AsyncStorage stops writing at 6 MB on Android. A restore needs room for a whole backup
 * beside the records that it replaces.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
