import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import { createPatch } from '@/domain/patch/patch';
import {
  getPresetSearchText,
  type LibraryPreset,
  type Preset,
  type PresetFilter,
} from '@/domain/presets/preset';
import { getSearchTerms } from '@/domain/searchText';
import type { Database } from '@/services/services';

import { favorites, presets } from './schema';

const isUserPreset = eq(presets.isFactory, false);
const isTrashed = isNotNull(presets.trashedAt);

const FILTER_CONDITIONS: Record<PresetFilter, SQL | undefined> = {
  factory: eq(presets.isFactory, true),
  user: and(isUserPreset, isNull(presets.trashedAt)),
  favorites: and(
    sql`${presets.id} in (select ${favorites.presetId} from ${favorites})`,
    isNull(presets.trashedAt),
  ),
  trash: isTrashed,
};

function matchUserPreset(id: string): SQL | undefined {
  return and(eq(presets.id, id), isUserPreset);
}

function selectPresets(database: Database, condition: SQL | undefined): LibraryPreset[] {
  const rows = database
    .select()
    .from(presets)
    .leftJoin(favorites, eq(favorites.presetId, presets.id))
    .where(condition)
    .all();
  return rows.map(({ presets: { searchText: _, patch, ...preset }, favorites: favorite }) => ({
    ...preset,
    patch: createPatch(patch),
    isFavorite: favorite !== null,
  }));
}

/** Returns the ids of the matching presets, sorted by name. */
export function listPresetIds(database: Database, filter: PresetFilter, query: string = ''): string[] {
  const termConditions = getSearchTerms(query).map((term) => sql`instr(${presets.searchText}, ${term}) > 0`);
  const rows = database
    .select({ id: presets.id })
    .from(presets)
    .where(and(FILTER_CONDITIONS[filter], ...termConditions))
    .orderBy(presets.searchText, presets.id)
    .values() as [string][];
  return rows.map((row) => row[0]);
}

export function findPreset(database: Database, id: string): LibraryPreset | null {
  return selectPresets(database, eq(presets.id, id))[0] ?? null;
}

export function hasPresetNamed(database: Database, name: string): boolean {
  const condition = and(eq(presets.name, name), isNull(presets.trashedAt));
  return database.select({ id: presets.id }).from(presets).where(condition).limit(1).all().length > 0;
}

/** Includes the presets in the trash. */
export function listUserPresets(database: Database): LibraryPreset[] {
  return selectPresets(database, isUserPreset);
}

export function listFavoriteIds(database: Database): string[] {
  return database
    .select()
    .from(favorites)
    .all()
    .map((row) => row.presetId);
}

/** A preset that has its own times keeps them. */
export function insertPreset(
  database: Database,
  preset: Preset & Partial<LibraryPreset>,
  timeMs: number,
): void {
  database
    .insert(presets)
    .values({ createdAt: timeMs, updatedAt: timeMs, ...preset, searchText: getPresetSearchText(preset) })
    .run();
}

export type PresetChanges = Partial<Pick<LibraryPreset, 'name' | 'tags' | 'patch' | 'tuning' | 'trashedAt'>>;

export function updatePreset(database: Database, id: string, changes: PresetChanges, timeMs: number): void {
  const preset = findPreset(database, id);
  if (preset === null || preset.isFactory) throw new Error(`id=${id} is not a user preset`);
  const searchText = getPresetSearchText({ ...preset, ...changes });
  database
    .update(presets)
    .set({ ...changes, searchText, updatedAt: timeMs })
    .where(eq(presets.id, id))
    .run();
}

/** Updates the tuning's name in each user preset that holds a copy of it. */
export function renamePresetTunings(database: Database, tuningId: string, name: string): void {
  const condition = and(isUserPreset, sql`json_extract(${presets.tuning}, '$.id') = ${tuningId}`);
  for (const { id, tuning, updatedAt } of selectPresets(database, condition)) {
    updatePreset(database, id, { tuning: tuning && { ...tuning, name } }, updatedAt);
  }
}

export function setFavorite(database: Database, presetId: string, isFavorite: boolean): void {
  if (isFavorite) database.insert(favorites).values({ presetId }).onConflictDoNothing().run();
  else database.delete(favorites).where(eq(favorites.presetId, presetId)).run();
}

/** `timeMs` = null restores the preset. */
export function setTrashedAt(database: Database, id: string, timeMs: number | null): void {
  database.update(presets).set({ trashedAt: timeMs }).where(matchUserPreset(id)).run();
}

function deletePresets(database: Database, condition: SQL | undefined): void {
  const ids = database.select({ id: presets.id }).from(presets).where(condition);
  database.delete(favorites).where(inArray(favorites.presetId, ids)).run();
  database.delete(presets).where(condition).run();
}

export function deleteTrashedPreset(database: Database, id: string): void {
  deletePresets(database, and(matchUserPreset(id), isTrashed));
}

export function emptyTrash(database: Database): void {
  deletePresets(database, isTrashed);
}
