import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { useSize } from '@/components/common/useSize';
import { spacing } from '@/components/theme';
import { selectSound } from '@/session/sessionState';
import { useSession } from '@/session/useSession';
import { useIsVisible } from '@/session/useTelemetry';

import { getPresetRowHeight, PresetRow, type PresetRowHandlers } from './PresetRow';

interface PresetListProps extends PresetRowHandlers {
  ids: string[];
  /** Fixed for the life of the list. */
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
  const isVisible = useIsVisible();
  const loadedId = useSession((state) => selectSound(state).presetId);
  const listRef = useRef<LegendListRef>(null);
  const [isReady, setIsReady] = useState(false);
  // The mini keyboard appears just after the screen does, and shortens the list.
  const [{ height }, handleLayout] = useSize();

  const scrollToPreset = useEffectEvent((id: string) => {
    const index = ids.indexOf(id);
    if (index >= 0) void listRef.current?.scrollIndexIntoView({ index, animated: false });
  });
  useEffect(() => {
    // A header explains a failure, and stays in view.
    if (isReady && isVisible && loadedId !== null && header === null) scrollToPreset(loadedId);
  }, [isReady, isVisible, loadedId, header, height]);

  return (
    <View style={styles.frame} onLayout={handleLayout}>
      <LegendList
        ref={listRef}
        testID="preset-list"
        data={ids}
        extraData={rowHandlers.onLoad}
        keyExtractor={String}
        renderItem={({ item }) => <PresetRow id={item} {...rowHandlers} />}
        numColumns={columnCount}
        estimatedItemSize={getPresetRowHeight(isShort)}
        recycleItems
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header && <View style={styles.listEnd}>{header}</View>}
        ListFooterComponent={footer && <View style={styles.listEnd}>{footer}</View>}
        style={styles.list}
        onLoad={() => setIsReady(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: spacing.sm },
  list: { flex: 1 },
  listEnd: { padding: spacing.sm },
});
