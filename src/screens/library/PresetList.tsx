import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { renderScrollView } from '@/components/common/renderScrollView';
import { useScrollToSelection } from '@/components/common/useScrollToSelection';
import { spacing } from '@/components/theme';
import { selectSound } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { getPresetRowHeight, PresetRow, type PresetRowHandlers } from './PresetRow';

interface PresetListProps extends PresetRowHandlers {
  ids: string[];
  /** Fixed for the life of the list, as is the height of its rows. */
  columnCount: number;
  header: ReactElement | null;
  footer: ReactElement | null;
}

/** Scrolls to the loaded sound whenever the list appears or is resized, or another sound is loaded. */
export function PresetList({
  ids,
  columnCount,
  header,
  footer,
  ...rowHandlers
}: PresetListProps): ReactElement {
  const { isShort } = useLayoutClass();
  const loadedId = useSession((state) => selectSound(state).presetId);
  // A header explains a failure, and stays in view.
  const { onFrameLayout, listProps } = useScrollToSelection(ids, header === null ? loadedId : null);

  return (
    <View style={styles.frame} onLayout={onFrameLayout}>
      <LegendList
        {...listProps}
        data={ids}
        extraData={rowHandlers.onLoad}
        keyExtractor={String}
        renderItem={({ item }) => <PresetRow id={item} {...rowHandlers} />}
        numColumns={columnCount}
        getFixedItemSize={() => getPresetRowHeight(isShort)}
        recycleItems
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header && <View style={styles.listEnd}>{header}</View>}
        ListFooterComponent={footer && <View style={styles.listEnd}>{footer}</View>}
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: spacing.sm },
  list: { flex: 1 },
  listEnd: { padding: spacing.sm },
});
