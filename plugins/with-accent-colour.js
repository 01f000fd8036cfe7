const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const name = 'colorAccent';

const defineColour = (value) => (colours) => {
  colours.modResults = AndroidConfig.Colors.assignColorValue(colours.modResults, { name, value });
  return colours;
};

function applyToTheme(styles) {
  styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name,
    value: `@color/${name}`,
  });
  return styles;
}

/**
 * Android's date picker and text handles take the theme's accent, which is teal unless it is set.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, defineColour(light)],
    [withAndroidColorsNight, defineColour(dark)],
    [withAndroidStyles, applyToTheme],
  ]);
