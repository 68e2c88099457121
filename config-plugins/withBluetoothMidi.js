const { withAndroidManifest } = require('expo/config-plugins');

const { BLUETOOTH_USAGE } = require('./settings');

const UP_TO_ANDROID_11 = { 'android:maxSdkVersion': '30' };

const ATTRIBUTES_BY_PERMISSION = {
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
  'android.permission.BLUETOOTH_CONNECT': {},
  'android.permission.BLUETOOTH': UP_TO_ANDROID_11,
  'android.permission.BLUETOOTH_ADMIN': UP_TO_ANDROID_11,
  'android.permission.ACCESS_FINE_LOCATION': UP_TO_ANDROID_11,
};

/** Declares what pairing a Bluetooth MIDI controller needs on each system version. */
module.exports = function withBluetoothMidi(config) {
  config.ios.infoPlist = { ...config.ios.infoPlist, NSBluetoothAlwaysUsageDescription: BLUETOOTH_USAGE };

  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !(permission.$['android:name'] in ATTRIBUTES_BY_PERMISSION),
    );
    const bluetoothPermissions = Object.entries(ATTRIBUTES_BY_PERMISSION).map(([name, attributes]) => ({
      $: { 'android:name': name, ...attributes },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...bluetoothPermissions];
    return modConfig;
  });
};
