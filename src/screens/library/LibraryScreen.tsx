import { LegendList } from '@legendapp/list/react-native';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { PageTitle } from '@/components/common/PageTitle';
import { SearchField } from '@/components/common/SearchField';
import { Segmented, type SegmentedOption } from '@/components/common/Segmented';
import { spacing } from '@/components/theme';
import type { LibraryPreset, PresetFilter } from '@/domain/presets/preset';
import { searchPresetIds } from '@/session/presetBrowsing';
import { useLibrary, useLibrarySelector } from '@/session/useLibrary';
import { useSessionActions } from '@/session/useSession';

import { EmptyLibrary } from './EmptyLibrary';
import { LibraryNotice } from './LibraryNotice';
import { EmptyTrashButton, ImportButton } from './ListActions';
import { PRESET_ROW_HEIGHT, PresetRow } from './PresetRow';
import { PresetSheets, type OpenPresetSheet } from './PresetSheets';
import { useCurrentPreset } from './useCurrentPreset';
import { useScreenNavigation, type TabParams } from '../navigation';

const MIN_COLUMN_WIDTH = 340;
const MIN_WIDTH_FOR_ONE_TOOLBAR_ROW = 540;

const FILTER_OPTIONS: SegmentedOption<PresetFilter>[] = [
  { value: 'factory', label: 'Factory' },
  { value: 'user', label: 'User' },
  { value: 'favorites', label: 'Favorites' },
  { value: 'trash', label: 'Trash' },
];

export function LibraryScreen(): ReactElement {
  const navigation = useScreenNavigation();
  const isPicker = useRoute<RouteProp<TabParams, 'Library'>>().params?.isPicker ?? false;
  const { width, isShort } = useLayoutClass();
  const { status } = useLibrary();
  const { loadPreset } = useSessionActions();
  const { preset: currentPreset } = useCurrentPreset();
  const [filter, setFilter] = useState<PresetFilter>(currentPreset?.isFactory === false ? 'user' : 'factory');
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<OpenPresetSheet | null>(null);
  const ids = useLibrarySelector(
    useCallback((library) => searchPresetIds(library, filter, query), [filter, query]),
  );

  const closePicker = (): void => {
    navigation.setParams({ isPicker: false });
    navigation.goBack();
  };
  const handleLoad = (preset: LibraryPreset): void => {
    loadPreset(preset);
    if (isPicker) closePicker();
  };
  const showUserSounds = (): void => {
    setFilter('user');
    setQuery('');
  };
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const isOneRow = width >= MIN_WIDTH_FOR_ONE_TOOLBAR_ROW;
  const isEmpty = ids.length === 0;

  return (
    <View testID="library-screen" style={styles.fill}>
      {isPicker && !isShort && <PageTitle title="Choose a sound" onBack={closePicker} />}
      <View style={[styles.toolbar, isOneRow && styles.toolbarRow]}>
        <View style={[styles.searchRow, isOneRow && styles.fill]}>
          <SearchField
            label="Search names and tags"
            value={query}
            testID="preset-search"
            style={styles.fill}
            onChange={setQuery}
          />
          <ImportButton onImported={showUserSounds} />
        </View>
        <Segmented
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          testID="filter"
          onChange={setFilter}
        />
      </View>
      {isEmpty && status === 'ready' ? (
        <EmptyLibrary filter={filter} query={query} onClearQuery={() => setQuery('')} />
      ) : (
        <View style={styles.list}>
          <LegendList
            key={`${filter}-${columnCount}`}
            testID="preset-list"
            data={ids}
            extraData={isPicker}
            keyExtractor={String}
            renderItem={({ item }) => (
              <PresetRow
                id={item}
                onLoad={handleLoad}
                onOpenMenu={(preset) => setSheet({ kind: 'menu', preset })}
              />
            )}
            numColumns={columnCount}
            estimatedItemSize={PRESET_ROW_HEIGHT}
            recycleItems
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListHeaderComponent={
              status === 'ready' ? null : (
                <View style={styles.listEnd}>
                  <LibraryNotice />
                </View>
              )
            }
            ListFooterComponent={
              filter === 'trash' && !isEmpty ? (
                <View style={styles.listEnd}>
                  <EmptyTrashButton />
                </View>
              ) : null
            }
            style={styles.fill}
          />
        </View>
      )}
      {sheet && <PresetSheets sheet={sheet} onChange={setSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  toolbarRow: { flexDirection: 'row' },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  list: { flex: 1, marginHorizontal: spacing.sm },
  listEnd: { padding: spacing.sm },
});
