// Renders keys or a MIDI file to a WAV file with the app's own modules. docs/tools.md lists the options.
import { closeSync, openSync, readFileSync, writeSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { DEFAULT_ENGINE_SETTINGS, type EngineSettings } from '@/domain/engine/messages';
import { Limit, QUALITY_MODES } from '@/domain/engine/protocol';
import { createChordEvents, createSetupEvents, encodeScript, type ScriptEvent } from '@/domain/engine/script';
import { getMpeSettings } from '@/domain/midi/expressionSettings';
import { isParameterId, PARAMETER_BY_ID } from '@/domain/patch/parameters';
import { getOptionValue } from '@/domain/patch/parameterValue';
import { createPatch, type Patch } from '@/domain/patch/patch';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import type { Preset } from '@/domain/presets/preset';
import { BUILT_IN_TUNINGS, DEFAULT_TUNING } from '@/domain/tuning/builtInTunings';
import {
  clampReferencePitchHz,
  computeTuningTable,
  DEFAULT_REFERENCE_PITCH_HZ,
  findKeyStep,
} from '@/domain/tuning/pitch';
import type { Tuning } from '@/domain/tuning/tuning';
import type { RenderRequest } from '@/services/synthEngine';

import { readMidiFileEvents } from './midiFile';
import { readTuningFiles } from './tuningFiles';
import { loadWasmModule } from '../engine/nodeEngine';
import { renderWavChunks } from '../engine/offlineRender';

const DEFAULT_LENGTH_SECONDS = 2;
const MIN_LENGTH_SECONDS = 0.001;

function parseOptions() {
  return parseArgs({
    options: {
      output: { type: 'string' },
      preset: { type: 'string' },
      set: { type: 'string', multiple: true, default: [] },
      tuning: { type: 'string' },
      scl: { type: 'string' },
      kbm: { type: 'string' },
      'reference-hz': { type: 'string' },
      keys: { type: 'string' },
      midi: { type: 'string' },
      mpe: { type: 'boolean', default: false },
      'length-seconds': { type: 'string', default: String(DEFAULT_LENGTH_SECONDS) },
      'tail-seconds': { type: 'string', default: '0' },
      quality: { type: 'string', default: DEFAULT_ENGINE_SETTINGS.qualityMode },
      'max-voices': { type: 'string', default: String(Limit.maxVoiceCount) },
      'list-presets': { type: 'boolean' },
    },
  }).values;
}

type Options = ReturnType<typeof parseOptions>;

function parseNumber(name: string, text: string, min: number, max: number): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (!(value >= min && value <= max))
    throw new RangeError(`${name}=${text} is not a number in [${min}, ${max}]`);
  return value;
}

function parseInteger(name: string, text: string, min: number, max: number): number {
  const value = parseNumber(name, text, min, max);
  if (!Number.isInteger(value)) throw new RangeError(`${name}=${text} is not an integer`);
  return value;
}

function findByName<Item>(
  optionName: string,
  text: string,
  items: readonly Item[],
  getName: (item: Item) => string,
): Item {
  const item = items.find((candidate) => getName(candidate).toLowerCase() === text.toLowerCase());
  if (item === undefined)
    throw new RangeError(`${optionName}=${text} is not one of [${items.map(getName).join(', ')}]`);
  return item;
}

function applyAssignment(patch: Patch, assignment: string): Patch {
  const [id, text = ''] = assignment.split('=');
  if (!isParameterId(id)) throw new RangeError(`--set id=${id} is not a parameter`);
  const { kind, min, max } = PARAMETER_BY_ID[id];
  const isOptionId = kind === 'choice' && !/^\d+$/.test(text);
  const parseValue = kind === 'continuous' ? parseNumber : parseInteger;
  const value = isOptionId ? getOptionValue(id, text) : parseValue(id, text, min, max);
  return { ...patch, params: { ...patch.params, [id]: value } };
}

function getTuning(options: Options, preset: Preset | undefined): Tuning {
  if (options.scl === undefined) {
    if (options.kbm !== undefined) throw new Error('--kbm requires --scl');
    return findByName(
      '--tuning',
      options.tuning ?? preset?.tuning?.id ?? DEFAULT_TUNING.id,
      BUILT_IN_TUNINGS,
      ({ id }) => id,
    );
  }
  if (options.tuning !== undefined) throw new Error('--tuning and --scl exclude each other');
  const { tuning, error } = readTuningFiles(options.scl, options.kbm);
  if (error) throw new Error(`${options[error.format]}: ${error.code} at line ${error.lineNumber}`);
  return tuning;
}

function getNoteEvents(options: Options, tuning: Tuning, lengthSeconds: number): ScriptEvent[] {
  if (options.midi !== undefined) {
    if (options.keys !== undefined) throw new Error('--keys and --midi exclude each other');
    return readMidiFileEvents(readFileSync(options.midi));
  }
  const keys = (options.keys ?? '48')
    .split(',')
    .map((text) => parseInteger('--keys', text, 0, Limit.midiKeyCount - 1));
  return createChordEvents(
    keys.flatMap((key) => findKeyStep(tuning, key) ?? []),
    lengthSeconds,
  );
}

function createRequest(options: Options): RenderRequest {
  const preset =
    options.preset === undefined
      ? undefined
      : findByName('--preset', options.preset, FACTORY_PRESETS, ({ name }) => name);
  const patch = options.set.reduce(applyAssignment, preset?.patch ?? createPatch());
  const tuning = getTuning(options, preset);
  const referenceText =
    options['reference-hz'] ?? String(preset?.tuning?.referencePitchHz ?? DEFAULT_REFERENCE_PITCH_HZ);
  const tuningTable = computeTuningTable(
    tuning,
    clampReferencePitchHz(parseNumber('--reference-hz', referenceText, 0, Infinity)),
  );
  const settings: EngineSettings = {
    ...DEFAULT_ENGINE_SETTINGS,
    ...getMpeSettings(options.mpe),
    qualityMode: findByName('--quality', options.quality, QUALITY_MODES, String),
    maxVoices: parseInteger('--max-voices', options['max-voices'], 1, Limit.maxVoiceCount),
  };
  const lengthSeconds = parseNumber(
    '--length-seconds',
    options['length-seconds'],
    MIN_LENGTH_SECONDS,
    Limit.maxTakeSeconds,
  );
  const tailSeconds = parseNumber('--tail-seconds', options['tail-seconds'], 0, Limit.maxTailSeconds);
  const script = encodeScript([
    ...createSetupEvents(patch, tuningTable, settings),
    ...getNoteEvents(options, tuning, lengthSeconds),
  ]);
  return { script, quality: settings.qualityMode, lengthSeconds, tailSeconds };
}

function run(options: Options): void {
  if (options['list-presets']) {
    console.log(FACTORY_PRESETS.map(({ name }) => name).join('\n'));
    return;
  }
  if (options.output === undefined) throw new Error('--output FILE.wav is required');
  const request = createRequest(options);
  const descriptor = openSync(options.output, 'w');
  for (const { bytes } of renderWavChunks(loadWasmModule(), request)) writeSync(descriptor, bytes);
  closeSync(descriptor);
}

try {
  run(parseOptions());
} catch (error) {
  console.error(`render-audio: ${(error as Error).message}`);
  process.exitCode = 1;
}
