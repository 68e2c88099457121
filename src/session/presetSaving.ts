import { appendNameSuffix, type Preset, type PresetTuning } from '@/domain/presets/preset';
import { toTuningSource } from '@/domain/presets/storedTuning';
import { hasPresetNamed, insertPreset, updatePreset } from '@/storage/presets';

import type { Instrument } from './instrument';
import type { Library } from './library';
import { selectPatch, type SessionState } from './sessionState';

function getPresetTuning({ tuning, referencePitchHz }: SessionState): PresetTuning {
  return { ...toTuningSource(tuning), referencePitchHz };
}

/** Returns `name`, with the lowest number that makes it unique if a preset already has it. */
export function suggestPresetName(library: Library, name: string): string {
  const baseName = name.replace(/ \d{1,2}$/, '');
  return library.read((database) => {
    let candidate = name;
    for (let number = 2; hasPresetNamed(database, candidate); number++)
      candidate = appendNameSuffix(baseName, ` ${number}`);
    return candidate;
  }, name);
}

/** Saves the active sound as a new user preset. Returns false if the write failed. */
export function saveNewPreset(
  { library, services, session }: Instrument,
  { name, tags }: Pick<Preset, 'name' | 'tags'>,
  includesTuning: boolean,
): boolean {
  const state = session.store.getState();
  const tuning = includesTuning ? getPresetTuning(state) : null;
  const preset: Preset = {
    id: services.createUuid(),
    name,
    tags,
    isFactory: false,
    patch: selectPatch(state),
    tuning,
  };
  const isSaved = library.write((database) => insertPreset(database, preset, Date.now()));
  if (isSaved) session.actions.markSaved(preset);
  return isSaved;
}

/** Saves the active sound over `preset`, with the tuning if the preset has one. Returns false if the write failed. */
export function overwritePreset({ library, session }: Instrument, preset: Preset): boolean {
  const state = session.store.getState();
  const changes = { patch: selectPatch(state), tuning: preset.tuning && getPresetTuning(state) };
  const isSaved = library.write((database) => updatePreset(database, preset.id, changes, Date.now()));
  if (isSaved) session.actions.markSaved({ ...preset, ...changes });
  return isSaved;
}
