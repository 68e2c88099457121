/* global expect, test */
const path = require('node:path');

const { createOutputDirectory, listModules, runCommand } = require('./expoCli');

// As in a release build, which leaves minification to the Hermes compiler.
const RELEASE_FLAGS = ['--dev', 'false', '--minify', 'false'];

// The Hermes compiler is slow, so it checks one bundle. It has no build for Linux on Arm.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch === 'arm64' ? [] : ['--bytecode'];

test.each([
  ['ios', []],
  ['android', BYTECODE_FLAGS],
])('the %s bundle has the phone services and nothing from dev/', (platform, extraFlags) => {
  const bundlePath = path.join(createOutputDirectory(`bundle-${platform}`), 'main.jsbundle');
  runCommand([
    ...['npx', 'expo', 'export:embed', '--platform', platform, '--entry-file', 'index.ts'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ...RELEASE_FLAGS,
    ...extraFlags,
  ]);
  const modulePaths = listModules(`${bundlePath}.map`);
  expect(modulePaths).toContain('src/platform/phone/createPhoneServices.ts');
  expect(modulePaths.filter((modulePath) => modulePath.startsWith('dev/'))).toEqual([]);
});
