import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { desc, eq } from 'drizzle-orm';

import type { Script } from '@/domain/engine/script';
import { createTakeName, type Recording, type Take, type TakeSummary } from '@/domain/take/take';
import type { Database } from '@/services/services';

import { takes } from './schema';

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
  const [row] = database.select({ script: takes.script }).from(takes).where(eq(takes.id, id)).all();
  return row ? new Float64Array(fromBase64(row.script, { format: 'arraybuffer' })) : null;
}

/** Inserts `recording`, or replaces the content of its checkpoint. Returns the take's name. */
export function saveTake(database: Database, recording: Recording): string {
  const { id, createdAt, durationSeconds, summary, script } = recording;
  const rows = database.select({ id: takes.id, name: takes.name }).from(takes).all();
  const name = rows.find((row) => row.id === id)?.name ?? createTakeName(rows.map((row) => row.name));
  // Every supported processor is little-endian.
  const scriptBytes = new Uint8Array(script.buffer, script.byteOffset, script.byteLength);
  deleteTake(database, id);
  database
    .insert(takes)
    .values({
      id,
      name,
      createdAt,
      durationSeconds,
      summary: JSON.stringify(summary),
      script: toBase64(scriptBytes),
    })
    .run();
  return name;
}

export function renameTake(database: Database, id: string, name: string): void {
  database.update(takes).set({ name }).where(eq(takes.id, id)).run();
}

export function deleteTake(database: Database, id: string): void {
  database.delete(takes).where(eq(takes.id, id)).run();
}
