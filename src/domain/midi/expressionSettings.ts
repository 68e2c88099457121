import type { EngineSettings } from '../engine/messages';
import type { KeyMapping } from '../engine/protocol';

const MPE_BEND_RANGE_SEMITONES = 48;
const WHEEL_BEND_RANGE_SEMITONES = 2;

/** Returns the settings that change when MPE is switched: the bend range takes that mode's standard value. */
export function getMpeSettings(
  mpeEnabled: boolean,
): Pick<EngineSettings, 'mpeEnabled' | 'bendRangeSemitones'> {
  return {
    mpeEnabled,
    bendRangeSemitones: mpeEnabled ? MPE_BEND_RANGE_SEMITONES : WHEEL_BEND_RANGE_SEMITONES,
  };
}

/** MPE spends the channels on notes, so they cannot select periods. */
export function isKeyMappingAvailable(keyMapping: KeyMapping, mpeEnabled: boolean): boolean {
  return !(mpeEnabled && keyMapping === 'channelPerPeriod');
}

/** The mapping that the engine uses. The stored one returns when MPE is switched off. */
export function getEffectiveKeyMapping({ keyMapping, mpeEnabled }: EngineSettings): KeyMapping {
  return isKeyMappingAvailable(keyMapping, mpeEnabled) ? keyMapping : 'stepPerKey';
}
