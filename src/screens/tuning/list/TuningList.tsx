import { LegendList } from '@legendapp/list/react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { renderScrollView } from '@/components/common/renderScrollView';
import { Text } from '@/components/common/Text';
import { useScrollToSelection } from '@/components/common/useScrollToSelection';
import { spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import type { Tuning } from '@/domain/tuning/tuning';
import { EQUAL_DIVISIONS_GROUP_ID, groupTunings, type TuningGroup } from '@/domain/tuning/tuningGroups';
import { useSession } from '@/session/useSession';

import { ListToolbar } from './ListToolbar';
import { TUNING_ROW_HEIGHT, TuningRow } from './TuningRow';
import { UnlistedTuningCard } from './UnlistedTuningCard';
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

function getItemHeight(item: ListItem): number {
  return 'tunings' in item ? TOUCH_TARGET_SIZE : TUNING_ROW_HEIGHT;
}

function getItemKey(item: ListItem): string {
  return `${getItemType(item)}:${item.id}`;
}

function NoResults({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      isTopAligned
      title="No tunings found"
      message="Try a name, a word from the description or a number of steps."
      testID="tuning-no-results"
    >
      <Button label="Show all tunings" testID="tuning-show-all" onPress={onClear} />
    </EmptyState>
  );
}

export function TuningList({
  userTunings,
  isActiveTuningListed,
  onSelect,
  onOpenGuide,
  onOpenDivisions,
  onCreate,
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
    <View style={pageStyles.fill}>
      <ListToolbar query={query} onChangeQuery={setQuery} onCreate={onCreate} />
      {items.length === 0 ? (
        <NoResults onClear={() => setQuery('')} />
      ) : (
        <View style={pageStyles.fill} onLayout={onFrameLayout}>
          <LegendList
            {...listProps}
            data={items}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            renderItem={renderItem}
            getFixedItemSize={getItemHeight}
            recycleItems
            renderScrollComponent={renderScrollView}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListHeaderComponent={isActiveTuningListed || query !== '' ? null : <UnlistedTuningCard />}
            style={pageStyles.fill}
            contentContainerStyle={styles.content}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  groupTitle: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});
