import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';

interface SettingsSectionProps {
  title: string;
  /** Content below the card. */
  footer?: ReactNode;
  /** For a section on a sheet, which has the card's color and its own margins. */
  isFlat?: boolean;
  children: ReactNode;
}

export function SettingsSection({
  title,
  footer,
  isFlat = false,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textTertiary">
        {title}
      </Text>
      <Card style={[styles.card, isFlat && styles.flatCard]}>{children}</Card>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  flatCard: { paddingHorizontal: 0, paddingVertical: 0 },
});
