import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { PageTitle } from '@/components/common/PageTitle';
import type { LibraryPreset, PresetFilter } from '@/domain/presets/preset';
import { searchPresetIds } from '@/session/presetBrowsing';
import { useLibrary, useLibrarySelector } from '@/session/useLibrary';
import { useSessionActions } from '@/session/useSession';

import { EmptyLibrary } from './EmptyLibrary';
import { LibraryNotice } from './LibraryNotice';
import { LibraryToolbar } from './LibraryToolbar';
import { EmptyTrashButton } from './ListActions';
import { PresetList } from './PresetList';
import { PresetSheets, type OpenPresetSheet } from './PresetSheets';
import { useCurrentPreset } from './useCurrentPreset';
import { useScreenNavigation, type TabParams } from '../navigation';

const MIN_COLUMN_WIDTH = 340;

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

  const closePicker = useCallback((): void => {
    navigation.setParams({ isPicker: false });
    navigation.goBack();
  }, [navigation]);
  const handleLoad = useCallback(
    (preset: LibraryPreset): void => {
      loadPreset(preset);
      if (isPicker) closePicker();
    },
    [loadPreset, isPicker, closePicker],
  );
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const isEmpty = ids.length === 0;

  return (
    <View testID="library-screen" style={styles.screen}>
      {isPicker && !isShort && <PageTitle title="Choose a sound" onBack={closePicker} />}
      <LibraryToolbar filter={filter} query={query} onChangeFilter={setFilter} onChangeQuery={setQuery} />
      {isEmpty && status === 'ready' ? (
        <EmptyLibrary filter={filter} query={query} onClearQuery={() => setQuery('')} />
      ) : (
        <PresetList
          key={`${filter}-${columnCount}-${isShort}`}
          ids={ids}
          columnCount={columnCount}
          header={status === 'ready' ? null : <LibraryNotice />}
          footer={filter === 'trash' && !isEmpty ? <EmptyTrashButton /> : null}
          onLoad={handleLoad}
          onOpenMenu={(preset) => setSheet({ kind: 'menu', preset })}
        />
      )}
      {sheet && <PresetSheets sheet={sheet} onChange={setSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
