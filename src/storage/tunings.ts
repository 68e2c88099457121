import { and, eq, type SQL } from 'drizzle-orm';

import { restoreTuning, toTuningSource } from '@/domain/presets/storedTuning';
import type { Tuning, TuningSource } from '@/domain/tuning/tuning';
import type { Database } from '@/services/services';

import { renamePresetTunings } from './presets';
import { tunings } from './schema';

const isUserTuning = eq(tunings.isBuiltIn, false);

function selectTunings(database: Database, condition: SQL | undefined): Tuning[] {
  const rows = database.select().from(tunings).where(condition).orderBy(tunings.name).all();
  return rows.flatMap((row) => restoreTuning(toTuningSource(row)) ?? []);
}

export function listUserTunings(database: Database): Tuning[] {
  return selectTunings(database, isUserTuning);
}

export function findTuning(database: Database, id: string): Tuning | null {
  return selectTunings(database, eq(tunings.id, id))[0] ?? null;
}

export function insertTuning(database: Database, tuning: TuningSource): void {
  database
    .insert(tunings)
    .values({ ...toTuningSource(tuning), isBuiltIn: false })
    .run();
}

export function updateTuning(database: Database, tuning: TuningSource): void {
  database
    .update(tunings)
    .set(toTuningSource(tuning))
    .where(and(eq(tunings.id, tuning.id), isUserTuning))
    .run();
  renamePresetTunings(database, tuning.id, tuning.name);
}

/** Presets hold their own copy of a tuning, so they are unaffected. */
export function deleteTuning(database: Database, id: string): void {
  database
    .delete(tunings)
    .where(and(eq(tunings.id, id), isUserTuning))
    .run();
}
