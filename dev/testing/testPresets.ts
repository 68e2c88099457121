import { createPatch } from '@/domain/patch/patch';
import type { Preset } from '@/domain/presets/preset';
import type { TuningSource } from '@/domain/tuning/tuning';

export function createUserPreset(name: string, fields: Partial<Preset> = {}): Preset {
  return {
    id: `user-${name}`,
    name,
    isFactory: false,
    tags: [],
    patch: createPatch(),
    tuning: null,
    ...fields,
  };
}

export const USER_TUNING: TuningSource = {
  id: 'user-triad',
  name: 'Triad',
  sclText: 'Major triad\n3\n5/4\n3/2\n2/1\n',
  kbmText: null,
  sourceFile: 'triad.scl',
};
