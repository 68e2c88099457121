import { eq } from 'drizzle-orm';

import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { toTuningSource } from '@/domain/presets/storedTuning';
import { BUILT_IN_TUNINGS } from '@/domain/tuning/builtInTunings';
import type { Database } from '@/services/services';

import { insertPreset } from './presets';
import { readProperty, writeProperty } from './properties';
import { presets, tunings } from './schema';

/** Replaces the read-only rows if they differ from this release's. */
export function seed(transaction: Database): void {
  const storedTunings = BUILT_IN_TUNINGS.map(toTuningSource);
  const seedText = JSON.stringify([FACTORY_PRESETS, storedTunings]);
  if (readProperty(transaction, 'seed') === seedText) return;

  transaction.delete(presets).where(eq(presets.isFactory, true)).run();
  for (const preset of FACTORY_PRESETS) insertPreset(transaction, preset, 0);
  transaction.delete(tunings).where(eq(tunings.isBuiltIn, true)).run();
  transaction
    .insert(tunings)
    .values(storedTunings.map((tuning) => ({ ...tuning, isBuiltIn: true })))
    .run();
  writeProperty(transaction, 'seed', seedText);
}
