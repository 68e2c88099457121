// Renders the factory presets with the WebAssembly build of the engine. docs/presets.md explains the figures.
import { loadWasmModule } from '@dev/engine/nodeEngine';
import {
  computeSpectralDistance,
  computeSpectrogram,
  measurePeakDb,
  renderPresetChord,
  TARGET_LOUDNESS_LUFS,
} from '@dev/testing/presetMeasurement';

import { FACTORY_PRESETS } from './factoryPresets';
import { measureMaxMomentaryLufs } from '../audio/loudness';
import { encodeParameter } from '../engine/messages';
import { MessageType } from '../engine/protocol';
import { MACRO_IDS } from '../patch/patch';

const MIN_SPECTRAL_DISTANCE = 0.15;
const MIN_DISTANCE_BETWEEN_PRESETS = 0.4;
const MAX_LOUDNESS_CHANGE_LU = 4;
const CHORD_NOTE_IDS = [0, 1, 2];

const wasm = loadWasmModule();

function renderShortChord(preset, { messages = [], ...options } = {}) {
  const events = messages.map((message) => ({ timeSeconds: 0, message }));
  return renderPresetChord(wasm, preset, { lengthSeconds: 0.8, tailSeconds: 0.3, events, ...options });
}

function withParams(preset, params) {
  return { ...preset, patch: { ...preset.patch, params: { ...preset.patch.params, ...params } } };
}

function encodeExpression(messageType, value) {
  return CHORD_NOTE_IDS.map((noteId) => [messageType, noteId, value, 0]);
}

function measureSpectralDistance(first, second) {
  return computeSpectralDistance(computeSpectrogram(first), computeSpectrogram(second));
}

/** Returns one copy of `patch` per matrix slot and macro target, in which that route's amount is 0. */
function listPatchesWithoutOneRoute(patch) {
  const withoutSlot = patch.modSlots
    .filter(({ destination }) => destination !== null)
    .map((slot) => ({
      routeName: `${slot.source} -> ${slot.destination}`,
      patch: {
        ...patch,
        modSlots: patch.modSlots.map((other) => (other === slot ? { ...slot, amount: 0 } : other)),
      },
    }));
  const withoutTarget = patch.macros.flatMap(({ name, targets }) =>
    targets.map((target) => ({
      routeName: `${name} -> ${target.paramId}`,
      patch: {
        ...patch,
        macros: patch.macros.map((macro) => ({
          ...macro,
          targets: macro.targets.map((other) => (other === target ? { ...target, min: 0, max: 0 } : other)),
        })),
      },
    })),
  );
  return [...withoutSlot, ...withoutTarget];
}

function areSamplesEqual(first, second, tolerance) {
  return first.every(
    (sample, index) => sample - second[index] < tolerance && second[index] - sample < tolerance,
  );
}

describe.each(FACTORY_PRESETS)('$name', (preset) => {
  let neutralChord;
  let neutralLufs;

  beforeAll(() => {
    neutralChord = renderShortChord(preset);
    neutralLufs = measureMaxMomentaryLufs(neutralChord);
  });

  test('is within 1 LU of the common loudness', () => {
    const loudnessLufs = measureMaxMomentaryLufs(renderPresetChord(wasm, preset));
    expect(Math.abs(loudnessLufs - TARGET_LOUDNESS_LUFS)).toBeLessThanOrEqual(1);
  });

  test('peaks at least 2 dB below the limiter at full velocity', () => {
    const peakDb = measurePeakDb(renderPresetChord(wasm, preset, { velocity: 1 }));
    expect(peakDb).toBeLessThan(preset.patch.params.limiterCeilingDb - 2);
  });

  test('is quieter at a low velocity', () => {
    expect(measureMaxMomentaryLufs(renderShortChord(preset, { velocity: 0.2 }))).toBeLessThan(
      neutralLufs - 1,
    );
  });

  describe.each(['noteSlide', 'notePressure'])('%s', (messageName) => {
    let chord;

    beforeAll(() => {
      chord = renderShortChord(preset, { messages: encodeExpression(MessageType[messageName], 1) });
    });

    test('changes the spectrum', () => {
      expect(measureSpectralDistance(neutralChord, chord)).toBeGreaterThan(MIN_SPECTRAL_DISTANCE);
    });

    test('keeps the loudness within 4 LU', () => {
      expect(Math.abs(measureMaxMomentaryLufs(chord) - neutralLufs)).toBeLessThanOrEqual(
        MAX_LOUDNESS_CHANGE_LU,
      );
    });
  });

  describe.each(MACRO_IDS)('%s', (macroId) => {
    let extremeChords;

    beforeAll(() => {
      extremeChords = [0, 1].map((value) => renderShortChord(withParams(preset, { [macroId]: value })));
    });

    test('changes the spectrum', () => {
      expect(measureSpectralDistance(...extremeChords)).toBeGreaterThan(MIN_SPECTRAL_DISTANCE);
    });

    test('keeps the loudness within 4 LU', () => {
      const changesLu = extremeChords.map((chord) => Math.abs(measureMaxMomentaryLufs(chord) - neutralLufs));
      expect(Math.max(...changesLu)).toBeLessThanOrEqual(MAX_LOUDNESS_CHANGE_LU);
    });
  });

  test('has no route without an effect on the output', () => {
    // Every source is raised a little: enough to act, and too little to clamp a shared destination.
    const messages = [
      ...encodeExpression(MessageType.noteSlide, 0.2),
      ...encodeExpression(MessageType.notePressure, 0.2),
      [MessageType.modWheel, 0.2, 0, 0],
      ...MACRO_IDS.map((id) => encodeParameter(id, preset.patch.params[id] + 0.2)),
    ];
    // The tail contains the second echo of the longest delay, which the feedback controls.
    const options = { messages, lengthSeconds: 0.4, tailSeconds: 1.2 };
    const { left } = renderShortChord(preset, options);

    const ineffectiveRoutes = listPatchesWithoutOneRoute(preset.patch).filter(({ patch }) =>
      areSamplesEqual(left, renderShortChord({ ...preset, patch }, options).left, 1e-4),
    );
    expect(ineffectiveRoutes.map(({ routeName }) => routeName)).toEqual([]);
  });
});

test('no two presets sound alike', () => {
  const spectrograms = FACTORY_PRESETS.map((preset) =>
    computeSpectrogram(renderShortChord({ ...preset, tuning: null })),
  );
  const similarPairs = spectrograms.flatMap((spectrogram, index) =>
    FACTORY_PRESETS.slice(0, index)
      .filter(
        (_, otherIndex) =>
          computeSpectralDistance(spectrogram, spectrograms[otherIndex]) < MIN_DISTANCE_BETWEEN_PRESETS,
      )
      .map(({ name }) => [name, FACTORY_PRESETS[index].name]),
  );
  expect(similarPairs).toEqual([]);
});
