// After a change, run `npx drizzle-kit generate` to add a migration. Times are Unix milliseconds.
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Patch } from '@/domain/patch/patch';
import type { PresetTuning } from '@/domain/presets/preset';

import { scriptColumn } from './scriptColumn';

export const presets = sqliteTable(
  'presets',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    /** The folded name, then the folded keywords: both the sort key and the text that search matches. */
    searchText: text('search_text').notNull(),
    isFactory: integer('is_factory', { mode: 'boolean' }).notNull(),
    tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    trashedAt: integer('trashed_at'),
    tuning: text('tuning', { mode: 'json' }).$type<PresetTuning>(),
    patch: text('patch', { mode: 'json' }).$type<Patch>().notNull(),
  },
  // Covers the list query, so that listing and searching read no patch.
  (table) => [index('presets_list').on(table.searchText, table.id, table.isFactory, table.trashedAt)],
);

/** Separate from presets, because an update replaces the factory rows. */
export const favorites = sqliteTable('favorites', { presetId: text('preset_id').primaryKey() });

export const tunings = sqliteTable('tunings', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  isBuiltIn: integer('is_built_in', { mode: 'boolean' }).notNull(),
  sclText: text('scl_text').notNull(),
  kbmText: text('kbm_text'),
  sourceFile: text('source_file'),
});

export const takes = sqliteTable('takes', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  createdAt: integer('created_at').notNull(),
  durationSeconds: real('duration_seconds').notNull(),
  /** JSON: what the list shows without reading the script. */
  summary: text('summary').notNull(),
  /** The events after the take's last batch. */
  script: scriptColumn('script').notNull(),
});

/** The start of a long take's script, in parts, so that a checkpoint writes only the new events. */
export const takeBatches = sqliteTable(
  'take_batches',
  {
    takeId: text('take_id').notNull(),
    batchIndex: integer('batch_index').notNull(),
    script: scriptColumn('script').notNull(),
  },
  (table) => [primaryKey({ columns: [table.takeId, table.batchIndex] })],
);

export const properties = sqliteTable('properties', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
