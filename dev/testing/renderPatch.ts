import type { EngineSettings } from '@/domain/engine/messages';
import { createChordEvents, createSetupEvents, encodeScript, type ScriptEvent } from '@/domain/engine/script';
import type { Patch } from '@/domain/patch/patch';
import { DEFAULT_TUNING } from '@/domain/tuning/builtInTunings';
import { computeTuningTable, DEFAULT_REFERENCE_PITCH_HZ } from '@/domain/tuning/pitch';
import type { Tuning } from '@/domain/tuning/tuning';
import type { StereoAudio } from '@/services/synthEngine';

import { renderAudio } from '../engine/offlineRender';
import type { WasmModule } from '../engine/wasmModule';

export interface RenderOptions {
  steps?: readonly number[];
  velocity?: number;
  tuning?: Tuning;
  referencePitchHz?: number;
  settings?: EngineSettings;
  lengthSeconds?: number;
  tailSeconds?: number;
  /** Further events, such as expression. Note ids are indices into `steps`. */
  events?: readonly ScriptEvent[];
}

/** Renders held notes with the real engine at 48 kHz. */
export function renderPatch(wasm: WasmModule, patch: Patch, options: RenderOptions = {}): StereoAudio {
  const {
    steps = [0],
    tuning = DEFAULT_TUNING,
    referencePitchHz = DEFAULT_REFERENCE_PITCH_HZ,
    lengthSeconds = 1,
    tailSeconds = 0,
  } = options;
  const script = encodeScript([
    ...createSetupEvents(patch, computeTuningTable(tuning, referencePitchHz), options.settings),
    ...createChordEvents(steps, lengthSeconds, options.velocity),
    ...(options.events ?? []),
  ]);
  return renderAudio(wasm, {
    script,
    quality: options.settings?.qualityMode ?? 'liveSafe',
    lengthSeconds,
    tailSeconds,
  });
}
