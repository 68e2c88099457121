import type { Section } from './parameterDefinition';
import { MACRO_IDS, type Macro, type ModulationSource } from './patch';

export const SECTION_LABELS: Record<Section, string> = {
  osc1: 'Oscillator 1',
  osc2: 'Oscillator 2',
  noise: 'Noise',
  unison: 'Unison',
  fm: 'FM, ring, sync',
  filter: 'Filter',
  env1: 'Amp envelope',
  env2: 'Filter envelope',
  env3: 'Mod envelope',
  lfo1: 'LFO 1',
  lfo2: 'LFO 2',
  drive: 'Drive',
  phaser: 'Phaser',
  chorus: 'Chorus',
  delay: 'Delay',
  reverb: 'Reverb',
  compressor: 'Compressor',
  limiter: 'Limiter',
  arp: 'Arpeggiator',
  macros: 'Macros',
  output: 'Voice and output',
};

/** Sources of one kind share a color. */
export type SourceKind = 'envelope' | 'lfo' | 'macro' | 'touch';

export const SOURCE_DESCRIPTIONS: Record<ModulationSource, { label: string; kind: SourceKind }> = {
  env1: { label: 'Env 1', kind: 'envelope' },
  env2: { label: 'Env 2', kind: 'envelope' },
  env3: { label: 'Env 3', kind: 'envelope' },
  lfo1: { label: 'LFO 1', kind: 'lfo' },
  lfo2: { label: 'LFO 2', kind: 'lfo' },
  velocity: { label: 'Velocity', kind: 'touch' },
  modwheel: { label: 'Mod wheel', kind: 'touch' },
  pressure: { label: 'Pressure', kind: 'touch' },
  slide: { label: 'Slide', kind: 'touch' },
  macro1: { label: 'Macro 1', kind: 'macro' },
  macro2: { label: 'Macro 2', kind: 'macro' },
  macro3: { label: 'Macro 3', kind: 'macro' },
  macro4: { label: 'Macro 4', kind: 'macro' },
};

/** A macro is labeled with the name that it has in `macros`. */
export function getSourceLabel(source: ModulationSource, macros: readonly Macro[]): string {
  const macroIndex = MACRO_IDS.findIndex((id) => id === source);
  return macroIndex < 0 ? SOURCE_DESCRIPTIONS[source].label : macros[macroIndex].name;
}
