/* global beforeAll, describe, expect, test */
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { createOutputDirectory, runCommand } = require('./expoCli');

/** Returns the paths of the modules in the bundle whose source map is in `directory`. */
function listBundledModules(directory) {
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')).sources;
}

describe('the app bundles', () => {
  let outputDirectory;

  beforeAll(() => {
    outputDirectory = createOutputDirectory('app-bundles');
    // The Hermes compiler has no build for Linux on Arm.
    const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runCommand([
      ...['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
      ...['--output-dir', outputDirectory, ...bytecodeFlags],
    ]);
  });

  test.each(['ios', 'android'])('%s has the phone services and nothing from dev/', (platform) => {
    const modulePaths = listBundledModules(path.join(outputDirectory, '_expo/static/js', platform));
    expect(modulePaths).toContain('/src/platform/phone/createPhoneServices.ts');
    expect(modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'))).toEqual([]);
  });
});
