import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/components/theme';

export const VALUE_COLUMN_WIDTH = 60;

interface PlayableRowProps {
  title: string;
  /** Secondary text after the title. */
  detail?: string;
  /** The row's own value and the one that it is compared with, if any. */
  values: readonly string[];
  /** What a screen reader announces. */
  label: string;
  isActive: boolean;
  testID: string;
  onPress: () => void;
}

/** A table row that sounds when it is tapped. */
export function PlayableRow({ title, detail, values, isActive, ...props }: PlayableRowProps): ReactElement {
  return (
    <Touchable style={styles.row} {...props}>
      <Icon glyph={Play} size={14} color="accent" isFilled />
      <Text color={isActive ? 'accent' : 'text'} numberOfLines={2} style={styles.title}>
        {title}
        {detail !== undefined && <Text color="textSecondary"> {detail}</Text>}
      </Text>
      <Text variant="button" isNumeric style={styles.value}>
        {values[0]}
      </Text>
      {values.length > 1 && (
        <Text variant="secondary" color="textTertiary" isNumeric style={styles.value}>
          {values[1]}
        </Text>
      )}
    </Touchable>
  );
}

interface TableHeaderProps {
  title: string;
  columnTitles: readonly string[];
  textAlign?: 'center' | 'right';
}

export function TableHeader({ title, columnTitles, textAlign = 'right' }: TableHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {columnTitles.map((columnTitle, index) => (
        <Text key={index} variant="secondary" color="textTertiary" style={[styles.value, { textAlign }]}>
          {columnTitle}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  value: { minWidth: VALUE_COLUMN_WIDTH, textAlign: 'right' },
});
