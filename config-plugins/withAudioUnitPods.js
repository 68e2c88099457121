const { CodeGenerator, withPodfile } = require('expo/config-plugins');

const { EXTENSION_NAME } = require('./settings');

/** These need UIApplication or an app delegate. index.plugin.ts must import none of them. */
const EXCLUDED_EXPO_MODULES = [
  'expo-dev-client',
  'expo-dev-launcher',
  'expo-dev-menu',
  'expo-dev-menu-interface',
  'expo-document-picker',
  'expo-keep-awake',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
];

// Every other React Native library is linked, used or not: both targets share one generated
// component table, which fails at start-up if one of its classes is missing.
const TARGET = `target '${EXTENSION_NAME}' do
  use_expo_modules!(exclude: %w[${EXCLUDED_EXPO_MODULES.join(' ')}])

  config = use_native_modules!([
    'node', '--no-warnings', '--eval', "require('expo/bin/autolinking')",
    'expo-modules-autolinking', 'react-native-config', '--json', '--platform', 'ios'
  ])

  use_react_native!(
    :path => config[:reactNativePath],
    :app_path => "#{Pod::Config.instance.installation_root}/..",
  )
end
`;

// React Native and Expo mention UIApplication, which an extension-only build would reject.
const POST_INSTALL = `    installer.pods_project.targets.flat_map(&:build_configurations).each do |configuration|
      configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'NO'
    end`;

function insertBlock(podfile, tag, block, anchor, offset) {
  return CodeGenerator.mergeContents({ src: podfile, tag, newSrc: block, anchor, offset, comment: '#' })
    .contents;
}

/** Links React Native and the Expo modules that work in an extension. */
module.exports = function withAudioUnitPods(config) {
  return withPodfile(config, (modConfig) => {
    const podfile = modConfig.modResults;
    podfile.contents = insertBlock(
      podfile.contents,
      'audio-unit-target',
      TARGET,
      /^prepare_react_native_project!/,
      2,
    );
    podfile.contents = insertBlock(
      podfile.contents,
      'audio-unit-api',
      POST_INSTALL,
      /post_install do \|installer\|/,
      1,
    );
    return modConfig;
  });
};

module.exports.EXCLUDED_EXPO_MODULES = EXCLUDED_EXPO_MODULES;
