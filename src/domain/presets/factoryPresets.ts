import { definePreset } from './factory/definePreset';
import type { Preset } from './preset';

/** Hosts refer to a factory preset by its index, so this list is append-only. The first one opens on first launch. */
export const FACTORY_PRESETS: readonly Preset[] = [
  definePreset({
    slug: 'glass-lantern',
    name: 'Glass Lantern',
    tags: ['Pad', 'wide'],
    tuningId: '31-edo',
    params: { filterCutoffHz: 1200, filterResonance: 0.3, filterEnvOctaves: 1.5, env1ReleaseSeconds: 0.8 },
    macros: [
      { name: 'Bright', targets: [{ paramId: 'filterCutoffHz', min: 0, max: 0.35 }] },
      { name: 'Motion', targets: [{ paramId: 'osc2Level', min: 0, max: 0.6 }] },
      { name: 'Space', targets: [{ paramId: 'env1ReleaseSeconds', min: 0, max: 0.2 }] },
      { name: 'Grit', targets: [{ paramId: 'filterDrive', min: 0, max: 0.7 }] },
    ],
  }),
];
