import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { SheetChoice } from './SheetContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  /** The row's test id is `menu-${id}`. */
  id: string;
  label: string;
  description?: string;
  icon?: IconGlyph;
  /** Set on every item to make the menu a choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'testID'> {
  items: readonly MenuItem[];
  hasTwoColumns?: boolean;
  /** Content above the items. */
  children?: ReactNode;
}

/** A sheet of actions or choices. A tap calls onClose, then the item's onPress. */
export function MenuSheet({
  items,
  hasTwoColumns = false,
  children,
  ...sheetProps
}: MenuSheetProps): ReactElement {
  const handlePress = (item: MenuItem): void => {
    sheetProps.onClose();
    item.onPress();
  };
  return (
    <Sheet {...sheetProps}>
      {children}
      <View style={styles.items}>
        {items.map((item) => (
          <SheetChoice
            key={item.id}
            isSelected={item.isSelected === true}
            style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}
          >
            <MenuRow {...item} isInColumn={hasTwoColumns} onPress={() => handlePress(item)} />
          </SheetChoice>
        ))}
      </View>
    </Sheet>
  );
}

export function MenuRow({
  id,
  label,
  description,
  icon,
  isSelected,
  isDestructive,
  isDisabled,
  isInColumn = false,
  onPress,
}: MenuItem & { isInColumn?: boolean }): ReactElement {
  const labelColor = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      testID={`menu-${id}`}
      style={styles.row}
      onPress={onPress}
    >
      {icon && <Icon glyph={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={isInColumn ? styles.columnText : styles.text}>
        <Text color={isDestructive ? 'danger' : labelColor}>{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon glyph={Check} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap' },
  fullWidth: { width: '100%' },
  halfWidth: { width: '50%' },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  // The check mark follows the label, since at the row's end it would seem to belong to the next column.
  columnText: { flexShrink: 1 },
});
