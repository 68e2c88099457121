/* global beforeAll, expect, test */
const { readdirSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, XML } = require('expo/config-plugins');

const { runAutolinking } = require('./expoCli');
const { generateNativeProject } = require('./prebuild');

let sourceDirectory;
let mainManifest;
let releaseManifest;

const readXml = (relativePath) => XML.readXMLAsync({ path: path.join(sourceDirectory, relativePath) });

beforeAll(async () => {
  sourceDirectory = path.join(generateNativeProject('android'), 'app/src');
  mainManifest = await readXml('main/AndroidManifest.xml');
  releaseManifest = await readXml('release/AndroidManifest.xml');
});

/** Returns the attributes of each uses-permission element by the permission's short name. */
function getPermissions({ manifest }) {
  return Object.fromEntries(
    manifest['uses-permission'].map(({ $: { 'android:name': name, ...attributes } }) => [
      name.split('.').at(-1),
      attributes,
    ]),
  );
}

test('a release build keeps only the Bluetooth and vibration permissions', () => {
  const releasePermissions = getPermissions(releaseManifest);
  const keptNames = Object.keys(getPermissions(mainManifest)).filter(
    (name) => releasePermissions[name]?.['tools:node'] !== 'remove',
  );
  expect(keptNames.sort()).toEqual([
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'VIBRATE',
  ]);
});

test('a debug build can reach Metro', () => {
  expect(getPermissions(mainManifest).INTERNET).toEqual({});
});

test('from Android 12, Bluetooth needs no location permission', () => {
  expect(getPermissions(mainManifest)).toMatchObject({
    BLUETOOTH_SCAN: { 'android:usesPermissionFlags': 'neverForLocation' },
    ACCESS_FINE_LOCATION: { 'android:maxSdkVersion': '30' },
  });
});

test('cloud backup is off', () => {
  expect(AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest).$['android:allowBackup']).toBe(
    'false',
  );
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all files of the app', async (section) => {
  const resource =
    AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest).$['android:dataExtractionRules'];
  const rules = (await readXml(`main/res/${resource.slice(1)}.xml`))['data-extraction-rules'];
  expect(rules[section][0].exclude.map(({ $ }) => $)).toEqual(
    expect.arrayContaining(['root', 'file', 'database'].map((domain) => ({ domain, path: '.' }))),
  );
});

test('the app opens .scl, .kbm and JSON files', () => {
  const filters = AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest)['intent-filter'];
  const contentData = filters
    .flatMap(({ data = [] }) => data)
    .filter(({ $ }) => $['android:scheme'] === 'content');
  expect(contentData.map(({ $ }) => $['android:pathPattern'] ?? $['android:mimeType'])).toEqual([
    'application/json',
    'application/octet-stream',
    String.raw`.*\\.scl`,
    String.raw`.*\\.kbm`,
  ]);
});

test('the app follows the orientation of the device', () => {
  expect(AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest).$['android:screenOrientation']).toBe(
    'unspecified',
  );
});

test('the fonts are embedded under their family names', () => {
  expect(readdirSync(path.join(sourceDirectory, 'main/assets/fonts'))).toEqual(
    ['Bold', 'Medium', 'Regular', 'SemiBold'].map((weight) => `Inter-${weight}.ttf`),
  );
});

test('autolinking adds the synthesizer module once, as an Expo module', () => {
  expect(runAutolinking('resolve', 'android').modules.map(({ packageName }) => packageName)).toContain(
    'synth',
  );
  expect(runAutolinking('react-native-config', 'android').dependencies).not.toHaveProperty('synth');
});
