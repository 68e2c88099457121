const { execFileSync } = require('node:child_process');
const { mkdirSync, rmSync } = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = process.cwd();

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs a command of an installed package and returns its output. */
function runCommand(commandArguments, workingDirectory = PROJECT_ROOT) {
  // Jest sets NODE_ENV to "test", which would change how Babel compiles the bundles.
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, NODE_ENV: undefined };
  return execFileSync('npx', commandArguments, { cwd: workingDirectory, env, encoding: 'utf8' });
}

function runAutolinking(command, platform) {
  return JSON.parse(runCommand(['expo-modules-autolinking', command, '--platform', platform, '--json']));
}

/** Returns an empty directory that Git ignores. */
function createOutputDirectory(name) {
  const directory = path.join(PROJECT_ROOT, 'build/phone', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

module.exports = { PROJECT_ROOT, createOutputDirectory, runAutolinking, runCommand };
