const { withPlugins } = require('expo/config-plugins');

const { FONT_PATHS } = require('./settings');

/** Embeds the fonts in the app. The extension's plugins embed the same list. */
module.exports = function withFonts(config) {
  return withPlugins(config, [['expo-font', { fonts: FONT_PATHS }]]);
};
