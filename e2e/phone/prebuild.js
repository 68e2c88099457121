const { cpSync, symlinkSync } = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, createOutputDirectory, runCommand } = require('./expoCli');

const INPUT_PATHS = ['app.json', 'package.json', 'index.ts', 'assets', 'config-plugins', 'targets'];

/**
 * Generates the native project of `platform` in a copy of the app, so that a developer's own ios/
 * and android/ stay untouched, and returns its directory. The second run applies the config
 * plugins to their own output, as a build after a change of settings does.
 */
function generateNativeProject(platform) {
  const directory = createOutputDirectory(`prebuild-${platform}`);
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(PROJECT_ROOT, inputPath), path.join(directory, inputPath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));

  const commandArguments = ['npx', 'expo', 'prebuild', '--no-install', '--platform', platform];
  runCommand(commandArguments, { directory });
  runCommand([...commandArguments, '--no-clean'], { directory });
  return path.join(directory, platform);
}

module.exports = { generateNativeProject };
