/* global beforeAll, describe, expect, test */
const { existsSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, createOutputDirectory, listModules, runCommand } = require('./expoCli');
const { EXCLUDED_EXPO_MODULES } = require('../../config-plugins/withAudioUnitPods');

describe("the extension's build phase", () => {
  let outputDirectory;
  let modulePaths;

  beforeAll(() => {
    outputDirectory = createOutputDirectory('bundle-plugin');
    mkdirSync(path.join(outputDirectory, 'extension'));
    const sourceMapPath = path.join(outputDirectory, 'plugin.map');
    // The variables that Xcode sets. Any directory directly under the project root can stand for ios/.
    const environment = {
      PROJECT_DIR: path.join(PROJECT_ROOT, 'build'),
      CONFIGURATION: 'Debug',
      CONFIGURATION_BUILD_DIR: outputDirectory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'extension',
      NODE_BINARY: process.execPath,
      USE_HERMES: 'false',
      EXTRA_PACKAGER_ARGS: `--minify false --sourcemap-output ${sourceMapPath}`,
    };
    runCommand(['bash', 'targets/audio-unit/bundle.sh'], { environment });
    modulePaths = listModules(sourceMapPath);
  });

  test('embeds a bundle of the plug-in entry', () => {
    expect(existsSync(path.join(outputDirectory, 'extension/plugin.jsbundle'))).toBe(true);
    expect(modulePaths).toContain('index.plugin.ts');
  });

  test('bundles nothing that fails in an extension, and nothing from dev/', () => {
    const forbiddenPrefixes = [
      ...[...EXCLUDED_EXPO_MODULES, 'react-native-screens'].map((name) => `node_modules/${name}/`),
      ...['src/app/standalone/', 'src/platform/phone/', 'dev/'],
    ];
    const isForbidden = (modulePath) => forbiddenPrefixes.some((prefix) => modulePath.startsWith(prefix));
    expect(modulePaths.filter(isForbidden)).toEqual([]);
  });
});
