// The graphs repeat the engine's formulas in TypeScript. These tests compare them with its audio.
import { loadWasmModule } from '@dev/engine/nodeEngine';
import { renderPatch } from '@dev/testing/renderPatch';

import {
  computeCompressorOutputDb,
  computeDriveOutput,
  computeEchoGains,
  computePhaserGain,
} from './effects';
import { computeEnvelopeLayout, createEnvelopePath, getEnvelopeValues } from './envelope';
import { createFilterResponse, getFilterValues } from './filter';
import { computeLfoLevel } from './lfo';
import { createSourceMix } from './oscillator';
import { FILTER_TYPE_OPTIONS, WAVEFORM_OPTIONS } from '../patch/parameterOptions';
import { createPatch } from '../patch/patch';

const SAMPLE_RATE_HZ = 48000;
/** A2, in steps of 12-TET from C3. A window of 0.1 s holds a whole number of its cycles. */
const NOTE = { step: -3, frequencyHz: 110, windowFrameCount: 4800 };
const HARMONICS = [1, 2, 3, 5, 7, 9, 10, 14, 19, 27];
const wasm = loadWasmModule();

const convertToDecibels = (gain) => 20 * Math.log10(gain);
const findPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** Returns the peak of the millisecond around `seconds`. */
function measureLevel(samples, seconds) {
  const frame = seconds * SAMPLE_RATE_HZ;
  return findPeak(samples.subarray(Math.max(0, frame - 24), frame + 24));
}

function renderSettledNote(params) {
  const { left } = renderPatch(wasm, createPatch({ params }), {
    steps: [NOTE.step],
    velocity: 1,
    lengthSeconds: 0.5,
  });
  return left.subarray(-2 * NOTE.windowFrameCount, -NOTE.windowFrameCount);
}

function measureHarmonic(samples, harmonic) {
  const radiansPerFrame = (2 * Math.PI * harmonic * NOTE.frequencyHz) / SAMPLE_RATE_HZ;
  const correlate = (wave) =>
    samples.reduce((sum, sample, index) => sum + sample * wave(radiansPerFrame * index), 0);
  return (2 * Math.hypot(correlate(Math.cos), correlate(Math.sin))) / samples.length;
}

/** Returns the largest difference in decibels between a gain curve and the effect of `params` on a sawtooth. */
function measureResponseErrorDb(params, getGain) {
  const plainSamples = renderSettledNote({ osc1Level: 0.1 });
  const samples = renderSettledNote({ osc1Level: 0.1, ...params });
  const visibleHarmonics = HARMONICS.filter((harmonic) => getGain(harmonic * NOTE.frequencyHz) > 0.05);
  return findPeak(
    visibleHarmonics.map((harmonic) =>
      convertToDecibels(
        measureHarmonic(samples, harmonic) /
          measureHarmonic(plainSamples, harmonic) /
          getGain(harmonic * NOTE.frequencyHz),
      ),
    ),
  );
}

/** Returns the largest difference between the harmonics of the drawn and the rendered waveform, where a full sine is 1. */
function measureWaveformError(params) {
  const sineAmplitude = measureHarmonic(renderSettledNote({ osc1Waveform: 'sine', osc1Level: 1 }), 1);
  const samples = renderSettledNote(params);
  const waveform = createSourceMix(createPatch({ params }).params);
  const drawnSamples = samples.map((_, index) => waveform((index * NOTE.frequencyHz) / SAMPLE_RATE_HZ));
  return findPeak(
    HARMONICS.map(
      (harmonic) =>
        measureHarmonic(samples, harmonic) / sineAmplitude - measureHarmonic(drawnSamples, harmonic),
    ),
  );
}

describe.each([0, 0.7])('at resonance %d', (filterResonance) => {
  test.each(FILTER_TYPE_OPTIONS.map(({ id }) => id))(
    'the %s curve is within 0.5 dB of the audio',
    (filterType) => {
      const params = { filterType, filterCutoffHz: 1000, filterResonance };
      const values = getFilterValues(createPatch({ params }).params);
      expect(measureResponseErrorDb(params, createFilterResponse(values))).toBeLessThan(0.5);
    },
  );
});

test.each(WAVEFORM_OPTIONS.map(({ id }) => id))(
  'the %s waveform has the harmonics of the audio',
  (osc1Waveform) => {
    expect(measureWaveformError({ osc1Waveform, osc1Position: 0.4 })).toBeLessThan(0.01);
  },
);

test.each([
  ['FM', { osc1Waveform: 'sine', osc2Waveform: 'sine', osc2Octave: 1, fmAmount: 0.4 }],
  ['ring modulation', { osc2Waveform: 'sine', osc2Octave: 1, ringAmount: 0.7 }],
  ['hard sync', { osc1Level: 0, osc2Level: 1, osc2Semitones: 16, syncEnabled: 1 }],
])('the waveform with %s has the harmonics of the audio', (_, params) => {
  expect(measureWaveformError(params)).toBeLessThan(0.02);
});

test('each point of the envelope curve is within 2% of the level of the audio', () => {
  const params = {
    osc1Waveform: 'sine',
    env1AttackSeconds: 0.3,
    env1DecaySeconds: 0.5,
    env1SustainLevel: 0.4,
    env1ReleaseSeconds: 0.6,
  };
  const patch = createPatch({ params });
  const { left } = renderPatch(wasm, patch, { steps: [48], lengthSeconds: 1, tailSeconds: 0.7 });
  const peakLevel = findPeak(left);

  const size = { width: 1000, height: 1000 };
  const values = getEnvelopeValues(patch.params, 'env1');
  const { start, peak, sustainStart, releaseStart, end } = computeEnvelopeLayout(values, size);
  const corners = [
    [start.x, 0],
    [peak.x, 0.3],
    [sustainStart.x, 0.8],
    [releaseStart.x, 1],
    [end.x + 0.1, 1.6],
  ];
  const getSeconds = (x) => {
    const index = corners.findIndex(([cornerX]) => cornerX > x);
    const [[startX, startSeconds], [endX, endSeconds]] = corners.slice(index - 1);
    return startSeconds + ((endSeconds - startSeconds) * (x - startX)) / (endX - startX);
  };
  const points = createEnvelopePath(values, size)
    .slice(1)
    .split('L')
    .map((point) => point.split(' ').map(Number));

  expect(
    findPeak(
      points.map(
        ([x, y]) => (start.y - y) / (start.y - peak.y) - measureLevel(left, getSeconds(x)) / peakLevel,
      ),
    ),
  ).toBeLessThan(0.02);
});

test.each(['sine', 'triangle', 'rampUp', 'rampDown', 'square'])(
  'the %s LFO curve follows the level that it modulates',
  (lfo1Waveform) => {
    const patch = createPatch({
      params: { osc1Waveform: 'sine', osc1Level: 0.5, lfo1Waveform, lfo1RateHz: 1 },
      modSlots: [{ source: 'lfo1', destination: 'osc1Level', amount: 0.5 }],
    });
    const { left } = renderPatch(wasm, patch, { steps: [48], velocity: 1 });
    const fullLevel = findPeak(renderSettledNote({ osc1Waveform: 'sine', osc1Level: 1 }));
    const errors = [0.1, 0.25, 0.4, 0.6, 0.75, 0.9].map(
      (seconds) =>
        (2 * measureLevel(left, seconds)) / fullLevel -
        1 -
        computeLfoLevel(patch.params.lfo1Waveform, seconds),
    );
    expect(findPeak(errors)).toBeLessThan(0.02);
  },
);

test.each([0, 1])('with delayPingPong=%d, the echoes have the gains of the audio', (delayPingPong) => {
  const options = { steps: [12], lengthSeconds: 0.1, tailSeconds: 0.8 };
  const dryParams = { osc1Waveform: 'sine', env1ReleaseSeconds: 0.01 };
  const params = {
    ...dryParams,
    ...{
      delayEnabled: 1,
      delayTimeSeconds: 0.25,
      delayFeedback: 0.6,
      delayTone: 1,
      delayMix: 0.4,
      delayPingPong,
    },
  };
  const dryLevel = findPeak(renderPatch(wasm, createPatch({ params: dryParams }), options).left);
  const { left, right } = renderPatch(wasm, createPatch({ params }), options);
  const errors = [0, 1, 2].flatMap((echoIndex) => {
    const startFrame = (echoIndex + 1) * 0.25 * SAMPLE_RATE_HZ;
    return [left, right].map(
      (samples, channel) =>
        findPeak(samples.subarray(startFrame, startFrame + 0.1 * SAMPLE_RATE_HZ)) / dryLevel -
        computeEchoGains(params, echoIndex)[channel],
    );
  });
  expect(findPeak(errors)).toBeLessThan(0.01);
});

test('the phaser curve is within 1 dB of the audio', () => {
  const params = { phaserEnabled: 1, phaserDepth: 0, phaserFeedback: 0.3, phaserMix: 0.3 };
  expect(
    measureResponseErrorDb(params, (frequencyHz) => computePhaserGain(params, 800, frequencyHz)),
  ).toBeLessThan(1);
});

test('the driven sine has the third harmonic of the audio', () => {
  const params = { osc1Waveform: 'sine', driveEnabled: 1, driveAmount: 0.6, driveTone: 1, driveMix: 1 };
  const drawnSamples = renderSettledNote({ osc1Waveform: 'sine' }).map((sample) =>
    computeDriveOutput(params, sample),
  );
  expect(measureHarmonic(renderSettledNote(params), 3) / measureHarmonic(drawnSamples, 3)).toBeCloseTo(1, 1);
});

test('the compressor curve is within 0.5 dB of the settled audio', () => {
  const params = {
    osc1Waveform: 'sine',
    compressorEnabled: 1,
    compressorThresholdDb: -36,
    compressorRatio: 4,
  };
  const inputDb = convertToDecibels(findPeak(renderSettledNote({ osc1Waveform: 'sine' })));
  expect(convertToDecibels(findPeak(renderSettledNote(params)))).toBeCloseTo(
    computeCompressorOutputDb(params, inputDb),
    0,
  );
});
