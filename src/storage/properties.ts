import { eq } from 'drizzle-orm';

import type { Database } from '@/services/services';

import { properties } from './schema';

type PropertyKey = 'session' | 'seed';

export function readProperty(database: Database, key: PropertyKey): string | null {
  const [row] = database.select().from(properties).where(eq(properties.key, key)).all();
  return row?.value ?? null;
}

export function writeProperty(database: Database, key: PropertyKey, value: string): void {
  database
    .insert(properties)
    .values({ key, value })
    .onConflictDoUpdate({ target: properties.key, set: { value } })
    .run();
}
