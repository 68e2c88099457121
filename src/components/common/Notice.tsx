import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  title: string;
  message: string;
  tone?: 'warning' | 'error';
  testID?: string;
  /** An action, usually a link Button. */
  children?: ReactNode;
}

export function Notice({ title, message, tone = 'warning', testID, children }: NoticeProps): ReactElement {
  const isError = tone === 'error';
  return (
    <View role="alert" testID={testID} style={[styles.notice, isError && styles.error]}>
      <Icon glyph={TriangleAlert} color={isError ? 'danger' : 'accent'} />
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
        {children !== undefined && <View style={styles.action}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentSurface,
  },
  error: { backgroundColor: colors.dangerSurface },
  text: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginLeft: -spacing.xs, marginBottom: -spacing.sm },
});
