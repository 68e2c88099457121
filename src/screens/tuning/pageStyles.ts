import { StyleSheet } from 'react-native';

import { spacing } from '@/components/theme';

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { paddingHorizontal: spacing.lg },
  stack: { gap: spacing.md, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
