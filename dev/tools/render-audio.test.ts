import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeMidi } from 'midi-file';
import { WaveFile } from 'wavefile';

import { measurePitchHz } from '../testing/audioAnalysis';

const FIXTURES = 'src/domain/tuning/fixtures';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'render-audio-'));
const outputPath = path.join(outputDirectory, 'output.wav');

beforeEach(() => rmSync(outputPath, { force: true }));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

// The npm script would also build the engine, which `npm test` has already done.
function runRenderAudio(...args) {
  const command = ['--import', 'tsx', 'dev/tools/render-audio.ts', '--output', outputPath, ...args];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

function renderWav(...args) {
  expect(runRenderAudio(...args)).toMatchObject({ status: 0 });
  return new WaveFile(readFileSync(outputPath));
}

const getLeftSamples = (wav) => Float32Array.from(wav.getSamples()[0], (sample: number) => sample / 2 ** 23);

test('writes the length and the tail as 48 kHz, 24-bit stereo', () => {
  const wav = renderWav('--length-seconds', '0.5', '--tail-seconds', '0.25');
  expect(wav.fmt).toMatchObject({ sampleRate: 48000, bitsPerSample: 24, numChannels: 2 });
  expect(getLeftSamples(wav)).toHaveLength(36000);
});

test('plays a key of a mapped scale, transposed by --set', () => {
  const tuningOptions = ['--scl', `${FIXTURES}/ji12.scl`, '--kbm', `${FIXTURES}/c_256.kbm`];
  const wav = renderWav(...tuningOptions, '--keys', '60', '--set', 'osc1Octave=-1');
  expect(measurePitchHz(getLeftSamples(wav))).toBeCloseTo(128, 1);
});

test('--mpe gives the member channels of a MIDI file a bend range of 48 semitones', () => {
  const midiPath = path.join(outputDirectory, 'input.mid');
  const track = [
    { type: 'pitchBend', deltaTime: 0, channel: 1, value: -2048 },
    { type: 'noteOn', deltaTime: 0, channel: 1, noteNumber: 69, velocity: 100 },
  ] as const;
  const header = { format: 0, numTracks: 1, ticksPerBeat: 480 } as const;
  writeFileSync(midiPath, Uint8Array.from(writeMidi({ header, tracks: [[...track]] })));
  expect(measurePitchHz(getLeftSamples(renderWav('--midi', midiPath, '--mpe')))).toBeCloseTo(220, 1);
});

test('a value outside its range is refused by name, and no file is written', () => {
  expect(runRenderAudio('--set', 'filterCutoffHz=5')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('filterCutoffHz=5 is not a number in [20, 20000]'),
  });
  expect(existsSync(outputPath)).toBe(false);
});
