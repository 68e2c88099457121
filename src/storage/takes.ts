import { count, desc, eq } from 'drizzle-orm';

import { joinScripts, type Script } from '@/domain/engine/script';
import { createTakeName, type Recording, type Take, type TakeSummary } from '@/domain/take/take';
import type { Database } from '@/services/services';

import { takeBatches, takes } from './schema';

/** Newest first. Reads no script. */
export function listTakes(database: Database): Take[] {
  const { id, name, createdAt, durationSeconds, summary } = takes;
  return database
    .select({ id, name, createdAt, durationSeconds, summary })
    .from(takes)
    .orderBy(desc(createdAt))
    .all()
    .map((row) => ({ ...row, summary: JSON.parse(row.summary) as TakeSummary }));
}

export function readTakeScript(database: Database, id: string): Script | null {
  const takeRows = database.select({ script: takes.script }).from(takes).where(eq(takes.id, id)).all();
  if (takeRows.length === 0) return null;
  const batchRows = database
    .select({ script: takeBatches.script })
    .from(takeBatches)
    .where(eq(takeBatches.takeId, id))
    .orderBy(takeBatches.batchIndex)
    .all();
  return joinScripts([...batchRows, ...takeRows].map(({ script }) => script));
}

function insertNewBatches(database: Database, { id, scriptBatches }: Recording): void {
  const [{ storedCount }] = database
    .select({ storedCount: count() })
    .from(takeBatches)
    .where(eq(takeBatches.takeId, id))
    .all();
  for (let batchIndex = storedCount; batchIndex < scriptBatches.length; batchIndex++) {
    database.insert(takeBatches).values({ takeId: id, batchIndex, script: scriptBatches[batchIndex] }).run();
  }
}

/** Inserts `recording`, or extends its checkpoint. Returns the take's name. */
export function saveTake(database: Database, recording: Recording): string {
  const { id, createdAt, durationSeconds, summary, scriptEnd } = recording;
  const rows = database.select({ id: takes.id, name: takes.name }).from(takes).all();
  const name = rows.find((row) => row.id === id)?.name ?? createTakeName(rows.map((row) => row.name));
  const content = { durationSeconds, summary: JSON.stringify(summary), script: scriptEnd };
  database
    .insert(takes)
    .values({ id, name, createdAt, ...content })
    .onConflictDoUpdate({ target: takes.id, set: content })
    .run();
  insertNewBatches(database, recording);
  return name;
}

export function renameTake(database: Database, id: string, name: string): void {
  database.update(takes).set({ name }).where(eq(takes.id, id)).run();
}

export function deleteTake(database: Database, id: string): void {
  database.delete(takeBatches).where(eq(takeBatches.takeId, id)).run();
  database.delete(takes).where(eq(takes.id, id)).run();
}
