// Runs Expo's command line on the preview, with no account, download or telemetry.
// It makes one bundle, as for a phone, so that the page needs no request after it has loaded.
import { spawnSync } from 'node:child_process';

const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  cwd: 'dev',
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_BUNDLE_SPLITTING: '1',
    EXPO_NO_METRO_LAZY: '1',
  },
});
process.exitCode = status ?? 1;
