// Prints the loudness, peak and Offline HQ export speed of each factory preset. See docs/presets.md.
import { measureMaxMomentaryLufs } from '@/domain/audio/loudness';
import { DEFAULT_ENGINE_SETTINGS, type EngineSettings } from '@/domain/engine/messages';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import type { Preset } from '@/domain/presets/preset';

import { loadWasmModule } from '../engine/nodeEngine';
import { measurePeakDb, renderPresetChord } from '../testing/presetMeasurement';

const EXPORT_LENGTH_SECONDS = 5;
const EXPORT_SETTINGS: EngineSettings = { ...DEFAULT_ENGINE_SETTINGS, qualityMode: 'offlineHQ' };
const EVERY_VOICE_STEPS = Array.from({ length: EXPORT_SETTINGS.maxVoices }, (_, step) => step);

const wasm = loadWasmModule();

/** Returns seconds of audio per second of CPU time, for the reference chord unless `steps` replaces it. */
function measureExportSpeed(preset: Preset, options: { steps?: number[] } = {}): number {
  const startUsage = process.cpuUsage();
  renderPresetChord(wasm, preset, {
    settings: EXPORT_SETTINGS,
    lengthSeconds: EXPORT_LENGTH_SECONDS,
    ...options,
  });
  const { user, system } = process.cpuUsage(startUsage);
  return Math.round(EXPORT_LENGTH_SECONDS / ((user + system) / 1e6));
}

function measurePreset(preset: Preset): Record<string, number> {
  return {
    loudnessLufs: Number(measureMaxMomentaryLufs(renderPresetChord(wasm, preset)).toFixed(1)),
    peakDb: Number(measurePeakDb(renderPresetChord(wasm, preset, { velocity: 1 })).toFixed(1)),
    chordSpeed: measureExportSpeed(preset),
    everyVoiceSpeed: measureExportSpeed(preset, { steps: EVERY_VOICE_STEPS }),
  };
}

// The first pass lets V8 finish its optimizing compilation, which would count as CPU time.
FACTORY_PRESETS.forEach((preset) => measureExportSpeed(preset));
console.table(Object.fromEntries(FACTORY_PRESETS.map((preset) => [preset.name, measurePreset(preset)])));
