import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';
import type { Take } from '@/domain/take/take';
import { useRecorderState, useTakeControllers } from '@/session/useTakes';

import { TakeCard } from './TakeCard';
import { TAKE_ROW_HEIGHT, TakeRow } from './TakeRow';

function UnsavedNotice(): ReactElement | null {
  const { recorder } = useTakeControllers();
  const unsavedCount = useRecorderState((state) => state.unsavedRecordings.length);
  if (unsavedCount === 0) return null;
  return (
    <Notice
      title={unsavedCount === 1 ? 'A take isn’t saved yet' : `${unsavedCount} takes aren’t saved yet`}
      message="Keep the app open, free some storage, then try again."
      testID="unsaved-takes"
    >
      <Button label="Try again" variant="link" testID="save-takes" onPress={recorder.saveRecordings} />
    </Notice>
  );
}

interface TakeListProps {
  takes: readonly Take[];
  selectedTake: Take;
  lengthSeconds: number;
  onSelect: (takeId: string) => void;
  /** Content between the selected take and the rows. */
  children: ReactNode;
}

/** The selected take, and a row for each take if there is a choice. */
export function TakeList({
  takes,
  selectedTake,
  lengthSeconds,
  onSelect,
  children,
}: TakeListProps): ReactElement {
  const listRef = useRef<LegendListRef>(null);
  const hasRows = takes.length > 1;
  const selectTake = (takeId: string): void => {
    onSelect(takeId);
    void listRef.current?.scrollToOffset({ offset: 0 });
  };

  return (
    <LegendList
      ref={listRef}
      data={hasRows ? takes : []}
      extraData={selectedTake.id}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TakeRow take={item} isSelected={item.id === selectedTake.id} onPress={() => selectTake(item.id)} />
      )}
      getFixedItemSize={() => TAKE_ROW_HEIGHT}
      recycleItems
      ListHeaderComponent={
        <View style={styles.header}>
          <UnsavedNotice />
          <TakeCard take={selectedTake} lengthSeconds={lengthSeconds} />
          {children}
          {hasRows && (
            <Text role="heading" variant="overline" color="textTertiary" style={styles.title}>
              All takes
            </Text>
          )}
        </View>
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md },
  title: { marginVertical: spacing.xs },
});
