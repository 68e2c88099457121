// Drizzle's own migrator reads the version before it takes the write lock, which fails when the
// app and the plug-in start together. This one runs inside the caller's immediate transaction.
import { sql } from 'drizzle-orm';

import type { Database } from '@/services/services';

import migrationBundle from './migrations/migrations';

const MIGRATIONS: string[] = Object.values(migrationBundle.migrations);
const STATEMENT_SEPARATOR = '--> statement-breakpoint';

export const SCHEMA_VERSION = MIGRATIONS.length;

export function readSchemaVersion(database: Database): number {
  return database.values<[number]>(sql`pragma user_version`)[0][0];
}

export function migrate(transaction: Database): void {
  const version = readSchemaVersion(transaction);
  if (version >= SCHEMA_VERSION) return;
  const statements = MIGRATIONS.slice(version).flatMap((migration) => migration.split(STATEMENT_SEPARATOR));
  for (const statement of statements) transaction.run(sql.raw(statement));
  transaction.run(sql.raw(`pragma user_version = ${SCHEMA_VERSION}`));
}
