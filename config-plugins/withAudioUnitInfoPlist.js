const path = require('node:path');

const plist = require('@expo/plist').default;

const { BLUETOOTH_USAGE, EXTENSION_NAME, FONT_PATHS, getAppGroup } = require('./settings');
const withGeneratedFile = require('./withGeneratedFile');

const PRODUCT_NAME = 'Microtonal Synthesizer';
const PRINCIPAL_CLASS = 'AudioUnitViewController';

/** Hosts find the plug-in of a saved project by these codes, so they are permanent. */
const COMPONENT_CODES = { type: 'aumu', subtype: 'mtsy', manufacturer: 'Mctn' };

/** Hosts rescan a component when this number changes. 1.2.3 becomes 0x010203. */
function encodeVersion(version) {
  const [major, minor = 0, patch = 0] = version.split('.').map(Number);
  return (major << 16) | (minor << 8) | patch;
}

function createInfoPlist(config) {
  const component = {
    ...COMPONENT_CODES,
    name: `${config.name}: ${PRODUCT_NAME}`,
    description: PRODUCT_NAME,
    version: encodeVersion(config.version),
    factoryFunction: PRINCIPAL_CLASS,
    sandboxSafe: true,
    tags: ['Synthesizer'],
  };
  return {
    AppGroupIdentifier: getAppGroup(config),
    CADisableMinimumFrameDurationOnPhone: true,
    CFBundleDevelopmentRegion: '$(DEVELOPMENT_LANGUAGE)',
    CFBundleDisplayName: PRODUCT_NAME,
    CFBundleExecutable: '$(EXECUTABLE_NAME)',
    CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
    CFBundleInfoDictionaryVersion: '6.0',
    CFBundleName: '$(PRODUCT_NAME)',
    CFBundlePackageType: 'XPC!',
    // The App Store requires both versions to equal the app's.
    CFBundleShortVersionString: config.version,
    CFBundleVersion: config.ios.buildNumber,
    // The extension never uses Bluetooth, but links the pod that does.
    NSBluetoothAlwaysUsageDescription: BLUETOOTH_USAGE,
    NSExtension: {
      NSExtensionPointIdentifier: 'com.apple.AudioUnit-UI',
      NSExtensionPrincipalClass: PRINCIPAL_CLASS,
      NSExtensionAttributes: { AudioComponents: [component] },
    },
    UIAppFonts: FONT_PATHS.map((fontPath) => path.basename(fontPath)),
  };
}

/** Declares the extension as an AUv3 instrument. */
module.exports = function withAudioUnitInfoPlist(config) {
  return withGeneratedFile(
    config,
    'ios',
    `${EXTENSION_NAME}/Info.plist`,
    plist.build(createInfoPlist(config)),
  );
};
