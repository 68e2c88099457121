import { and, eq, type SQL } from 'drizzle-orm';

import { restoreTuning, toTuningSource } from '@/domain/presets/storedTuning';
import { isSameVersion, type Tuning, type TuningSource } from '@/domain/tuning/tuning';
import type { Database } from '@/services/services';

import { renamePresetTunings } from './presets';
import { tunings } from './schema';

const isUserTuning = eq(tunings.isBuiltIn, false);

function selectSources(database: Database, condition: SQL): TuningSource[] {
  return database.select().from(tunings).where(condition).orderBy(tunings.name).all();
}

function selectTunings(database: Database, condition: SQL): Tuning[] {
  return selectSources(database, condition).flatMap((source) => restoreTuning(source) ?? []);
}

export function listUserTunings(database: Database): Tuning[] {
  return selectTunings(database, isUserTuning);
}

/** Returns a listUserTunings that parses only the rows that changed since its previous call. */
export function createUserTuningsQuery(): (database: Database) => Tuning[] {
  let tuningsById = new Map<string, Tuning>();
  return (database) => {
    const userTunings = selectSources(database, isUserTuning).flatMap((source) => {
      const cached = tuningsById.get(source.id);
      const isCurrent = cached?.name === source.name && isSameVersion(cached, source);
      return isCurrent ? cached : (restoreTuning(source) ?? []);
    });
    tuningsById = new Map(userTunings.map((tuning) => [tuning.id, tuning]));
    return userTunings;
  };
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
