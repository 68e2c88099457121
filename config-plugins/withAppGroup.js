const plist = require('@expo/plist').default;

const { EXTENSION_NAME, getAppGroup, getExtensionBundleIdentifier } = require('./settings');
const withGeneratedFile = require('./withGeneratedFile');

/** Gives the app and the extension one container for the library, and tells EAS Build to sign both for it. */
module.exports = function withAppGroup(config) {
  const appGroup = getAppGroup(config);
  const entitlements = { 'com.apple.security.application-groups': [appGroup] };

  config.ios.entitlements = { ...config.ios.entitlements, ...entitlements };
  config.ios.infoPlist = { ...config.ios.infoPlist, AppGroupIdentifier: appGroup };

  const appExtensions = [
    { targetName: EXTENSION_NAME, bundleIdentifier: getExtensionBundleIdentifier(config), entitlements },
  ];
  config.extra = {
    ...config.extra,
    eas: { ...config.extra?.eas, build: { experimental: { ios: { appExtensions } } } },
  };

  const entitlementsPath = `${EXTENSION_NAME}/${EXTENSION_NAME}.entitlements`;
  return withGeneratedFile(config, 'ios', entitlementsPath, plist.build(entitlements));
};
