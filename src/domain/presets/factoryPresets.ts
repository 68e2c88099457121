import { ARP_PRESETS } from './factory/arps';
import { BASS_PRESETS } from './factory/basses';
import { BELL_PRESETS } from './factory/bells';
import { KEYS_PRESETS } from './factory/keys';
import { LEAD_PRESETS } from './factory/leads';
import { PAD_PRESETS } from './factory/pads';
import { PLUCK_PRESETS } from './factory/plucks';
import { TEXTURE_PRESETS } from './factory/textures';
import type { Preset } from './preset';

/** Hosts refer to a factory preset by its index, so this list is append-only. The first one opens on first launch. */
export const FACTORY_PRESETS: readonly Preset[] = [
  ...PAD_PRESETS,
  ...KEYS_PRESETS,
  ...PLUCK_PRESETS,
  ...BELL_PRESETS,
  ...BASS_PRESETS,
  ...LEAD_PRESETS,
  ...ARP_PRESETS,
  ...TEXTURE_PRESETS,
];
