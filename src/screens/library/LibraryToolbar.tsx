import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/Overlay';
import { SearchField } from '@/components/common/SearchField';
import { Segmented } from '@/components/common/Segmented';
import { spacing } from '@/components/theme';
import { PRESET_FILTERS, type PresetFilter } from '@/domain/presets/preset';

import { ImportButton } from './ListActions';

const MIN_WIDTH_FOR_ONE_ROW = 660;

const FILTER_LABELS: Record<PresetFilter, string> = {
  factory: 'Factory',
  user: 'User',
  favorites: 'Favorites',
  trash: 'Trash',
};
const FILTER_OPTIONS = PRESET_FILTERS.map((value) => ({ value, label: FILTER_LABELS[value] }));

interface FilterProps {
  filter: PresetFilter;
  onChangeFilter: (filter: PresetFilter) => void;
}

/** For a view that has no room for the four filters in either direction. */
function FilterMenu({ filter, onChangeFilter }: FilterProps): ReactElement {
  const openSheet = useOpenSheet();
  const items = FILTER_OPTIONS.map(({ value, label }) => ({
    id: `filter-${value}`,
    label,
    isSelected: value === filter,
    onPress: () => onChangeFilter(value),
  }));
  return (
    <Button
      label={FILTER_LABELS[filter]}
      icon={ChevronDown}
      testID="filter-menu"
      style={styles.menuButton}
      onPress={() => openSheet((close) => <MenuSheet title="Show" items={items} onClose={close} />)}
    />
  );
}

interface LibraryToolbarProps extends FilterProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function LibraryToolbar({
  filter,
  query,
  onChangeFilter,
  onChangeQuery,
}: LibraryToolbarProps): ReactElement {
  const { width, isShort } = useLayoutClass();
  const isOneRow = width >= MIN_WIDTH_FOR_ONE_ROW;
  const hasFilterMenu = isShort && !isOneRow;
  const showUserSounds = (): void => {
    onChangeFilter('user');
    onChangeQuery('');
  };

  return (
    <View style={[styles.toolbar, isShort && styles.shortToolbar, isOneRow && styles.row]}>
      <View style={[styles.row, isOneRow && styles.fill]}>
        <SearchField
          label={hasFilterMenu ? 'Search' : 'Search names and tags'}
          value={query}
          testID="preset-search"
          style={styles.fill}
          onChange={onChangeQuery}
        />
        {hasFilterMenu && <FilterMenu filter={filter} onChangeFilter={onChangeFilter} />}
        <ImportButton onImported={showUserSounds} />
      </View>
      {!hasFilterMenu && (
        <Segmented
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          testID="filter"
          onChange={onChangeFilter}
        />
      )}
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
  shortToolbar: { paddingTop: 0, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  menuButton: { flexDirection: 'row-reverse', gap: spacing.xs, paddingHorizontal: spacing.md },
});
