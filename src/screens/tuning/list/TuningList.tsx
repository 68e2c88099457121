import { LegendList } from '@legendapp/list/react-native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useScrollToSelection } from '@/components/common/useScrollToSelection';
import { spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import type { Tuning } from '@/domain/tuning/tuning';
import { EQUAL_DIVISIONS_GROUP_ID, groupTunings, type TuningGroup } from '@/domain/tuning/tuningGroups';
import { useSession } from '@/session/useSession';

import { ListHeader } from './ListHeader';
import { TUNING_ROW_HEIGHT, TuningRow } from './TuningRow';
import { pageStyles } from '../pageStyles';

type ListItem = TuningGroup | Tuning;

interface TuningListProps {
  userTunings: readonly Tuning[];
  isActiveTuningListed: boolean;
  onSelect: (tuning: Tuning) => void;
  onOpenGuide: (tuning: Tuning) => void;
  onOpenDivisions: () => void;
  onCreate: () => void;
}

function getItemType(item: ListItem): string {
  return 'tunings' in item ? 'group' : 'tuning';
}

function getItemKey(item: ListItem): string {
  return `${getItemType(item)}:${item.id}`;
}

function NoResults({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <View testID="tuning-no-results" style={styles.noResults}>
      <Text role="heading" variant="title">
        No tunings found
      </Text>
      <Text color="textSecondary" style={styles.noResultsMessage}>
        Try a name, a word from the description or a number of steps.
      </Text>
      <Button label="Show all tunings" testID="tuning-show-all" onPress={onClear} />
    </View>
  );
}

export function TuningList({
  userTunings,
  onSelect,
  onOpenGuide,
  onOpenDivisions,
  ...headerProps
}: TuningListProps): ReactElement {
  const [query, setQuery] = useState('');
  const items = useMemo(
    () => groupTunings(userTunings, query).flatMap((group): ListItem[] => [group, ...group.tunings]),
    [userTunings, query],
  );
  const activeKey = useSession((state) => getItemKey(state.tuning));
  const { onFrameLayout, listProps } = useScrollToSelection(items.map(getItemKey), activeKey);

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    if (!('tunings' in item))
      return <TuningRow tuning={item} onSelect={onSelect} onOpenGuide={onOpenGuide} />;
    return (
      <View style={styles.groupTitle}>
        <Text role="heading" variant="overline" color="textTertiary" style={pageStyles.fill}>
          {item.title}
        </Text>
        {item.id === EQUAL_DIVISIONS_GROUP_ID && (
          <Button label="19, 24 or 31?" variant="link" testID="open-divisions" onPress={onOpenDivisions} />
        )}
      </View>
    );
  };

  return (
    <View style={pageStyles.fill} onLayout={onFrameLayout}>
      <LegendList
        {...listProps}
        testID="tuning-list"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        estimatedItemSize={TUNING_ROW_HEIGHT}
        recycleItems
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={<ListHeader query={query} onChangeQuery={setQuery} {...headerProps} />}
        ListEmptyComponent={<NoResults onClear={() => setQuery('')} />}
        style={pageStyles.fill}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  groupTitle: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  noResults: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  noResultsMessage: { marginBottom: spacing.sm, textAlign: 'center' },
});
