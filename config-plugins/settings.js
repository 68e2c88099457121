// Values that several config plugins share.

/** Also the extension's product and Swift module name, by which Expo finds its modules. */
const EXTENSION_NAME = 'MicrotonalAudioUnit';

/** Relative to the project root. Each file's name is its font family. */
const FONT_PATHS = ['Regular', 'Medium', 'SemiBold', 'Bold'].map(
  (weight) => `assets/fonts/Inter-${weight}.ttf`,
);

const BLUETOOTH_USAGE = 'Microtonal uses Bluetooth only to connect to your MIDI controllers.';

function getAppGroup(config) {
  return `group.${config.ios.bundleIdentifier}`;
}

function getExtensionBundleIdentifier(config) {
  return `${config.ios.bundleIdentifier}.audio-unit`;
}

module.exports = { BLUETOOTH_USAGE, EXTENSION_NAME, FONT_PATHS, getAppGroup, getExtensionBundleIdentifier };
