const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With the template's `singleTask`, coming back from a bank's app closes Google Play's payment sheet
 * and cancels the purchase.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$['android:launchMode'] = 'singleTop';
    return manifest;
  });
