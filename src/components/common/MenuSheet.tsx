import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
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
          <View key={item.id} style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}>
            <MenuRow {...item} onPress={() => handlePress(item)} />
          </View>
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
  onPress,
}: MenuItem): ReactElement {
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
      <View style={styles.text}>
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
  items: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  fullWidth: { width: '100%' },
  halfWidth: { width: '48%' },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
