const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

function dropPushEntitlement(entitlements) {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
}

function keepFirebaseAsleep(manifest) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const application = getMainApplicationOrThrow(manifest.modResults);
  addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
  return manifest;
}

/**
 * expo-notifications sets a project up for push, which a local reminder does not need.
 * Plugins run from last to first, so list this one before it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withPlugins(config, [
    [withEntitlementsPlist, dropPushEntitlement],
    [withAndroidManifest, keepFirebaseAsleep],
  ]);
