const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, rmSync } = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = process.cwd();

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Returns the command's output, and throws with its error output if it fails. */
function runCommand([command, ...commandArguments], { directory = PROJECT_ROOT, environment = {} } = {}) {
  // Jest sets NODE_ENV to "test", which would change how Babel compiles the bundles.
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment, NODE_ENV: undefined };
  return execFileSync(command, commandArguments, { cwd: directory, env, encoding: 'utf8', stdio: 'pipe' });
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runCommand(['npx', 'expo-modules-autolinking', command, '--platform', platform, '--json']),
  );
}

/** Returns an empty directory that Git ignores. */
function createOutputDirectory(name) {
  const directory = path.join(PROJECT_ROOT, 'build/phone', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Returns the path of each bundled module, relative to the project root. */
function listModules(sourceMapPath) {
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map((source) =>
    source.replace(PROJECT_ROOT, '').replace(/^\//, ''),
  );
}

module.exports = { PROJECT_ROOT, createOutputDirectory, listModules, runAutolinking, runCommand };
