const withGeneratedFile = require('./withGeneratedFile');

/** The project template and libraries request these. */
const PERMISSIONS = ['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];

const removals = PERMISSIONS.map(
  (name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`,
).join('\n');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${removals}
</manifest>
`;

/** `blockedPermissions` would apply to debug builds too, which need the network to reach Metro. */
module.exports = function withoutReleasePermissions(config) {
  return withGeneratedFile(config, 'android', 'app/src/release/AndroidManifest.xml', MANIFEST);
};
