import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { Text } from './Text';

interface SettingRowProps {
  label: string;
  description?: string;
  /** The control at the end of the row. */
  children: ReactNode;
}

export function SettingRow({ label, description, children }: SettingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
