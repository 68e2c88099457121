/* global beforeEach, by, device, element, expect, test, waitFor, __dirname */
// The acceptance checks that are visible on a device. This suite has never been run.
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const TIMEOUT_MS = 30000;
const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/domain/tuning/fixtures');

const findById = (testId) => element(by.id(testId)).atIndex(0);
const waitUntilVisible = (matcher) =>
  waitFor(element(matcher).atIndex(0)).toBeVisible().withTimeout(TIMEOUT_MS);

async function tap(...testIds) {
  for (const testId of testIds) {
    await waitFor(findById(testId)).toExist().withTimeout(TIMEOUT_MS);
    await findById(testId).tap();
  }
}

async function submitPrompt(text, inputId = 'prompt-input') {
  await waitUntilVisible(by.id(inputId));
  await findById(inputId).replaceText(text);
  await tap('sheet-confirm');
}

async function saveSoundWithCutoff(name, cutoffText) {
  await tap('tab-edit', 'chip-filter', 'knob-filterCutoffHz-value');
  await submitPrompt(cutoffText, 'value-input');
  await tap('save');
  await submitPrompt(name);
}

function openScalaFile(fileName) {
  return device.openURL({ url: pathToFileURL(path.join(FIXTURE_DIRECTORY, fileName)).href });
}

beforeEach(async () => {
  // The meters redraw on every frame, so the app is never idle.
  await device.launchApp({ delete: true, launchArgs: { detoxEnableSynchronization: 0 } });
  await waitUntilVisible(by.id('sound-name'));
});

test('acceptance check 1: a fresh install has factory presets and no user presets', async () => {
  await tap('tab-library');
  await waitUntilVisible(by.id('preset-row'));
  await tap('filter-user');
  await waitUntilVisible(by.text('Save your first sound'));
});

test('acceptance check 2: saving a changed factory preset creates a user preset and keeps the original', async () => {
  await saveSoundWithCutoff('Mine', '777');
  await expect(findById('sound-name')).toHaveText('Mine');
  await tap('tab-library', 'filter-factory');
  await findById('preset-search').replaceText('Glass Lantern');
  await tap('preset-load', 'tab-edit');
  await expect(findById('knob-filterCutoffHz-value')).not.toHaveText('777 Hz');
});

test('acceptance check 3: a preset restored from the trash is back in User, unchanged', async () => {
  await saveSoundWithCutoff('Mine', '777');
  await tap('header-menu', 'menu-new-sound', 'tab-library', 'filter-user', 'preset-menu', 'menu-delete');
  await tap('filter-trash', 'preset-restore', 'filter-user', 'preset-load', 'tab-edit');
  await waitUntilVisible(by.text('777 Hz'));
});

test('acceptance check 5: a reference of 470 clamps to 466', async () => {
  await tap('tab-tuning', 'reference-pitch');
  await submitPrompt('470');
  await waitUntilVisible(by.text('A = 466.0 Hz'));
});

test('acceptance check 6: an imported 19-step scale is named in the header', async () => {
  await openScalaFile('edo19.scl');
  await waitUntilVisible(by.text('edo19').withAncestor(by.id('tuning-button')));
});

test('acceptance check 7: a scale with too few pitches is refused with both counts', async () => {
  await openScalaFile('count_5_with_4_pitches.scl');
  await waitUntilVisible(by.text(/.*5 notes.*lists 4.*/));
  await expect(element(by.text('31-EDO').withAncestor(by.id('tuning-button')))).toBeVisible();
});

test('acceptance check 8: with unison 7 and 14 voices, three notes use 14 voices', async () => {
  await tap('header-menu', 'menu-new-sound', 'header-menu', 'menu-settings');
  await findById('settings-scroll').scrollTo('bottom');
  await tap('settings-max-voices-decrease', 'settings-max-voices-decrease', 'page-back');
  await tap('tab-edit', 'chip-unison', ...Array(6).fill('stepper-unisonVoiceCount-increase'));
  await tap('tab-play', 'hold', 'keyboard-key-0', 'keyboard-key-10', 'keyboard-key-18');
  await waitUntilVisible(by.text('14/14'));
});

test('acceptance check 11: an export opens the share sheet', async () => {
  await tap('record', 'keyboard-key-0', 'record', 'header-menu', 'menu-export', 'export-start');
  await waitUntilVisible(by.id('ActivityListView'));
});
