import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  testID: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChange, testID, style }: SearchFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Icon glyph={Search} size={18} color="textTertiary" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        enterKeyHint="search"
        testID={testID}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon={X} testID={`${testID}-clear`} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minWidth: 0, fontSize: 15 },
});
