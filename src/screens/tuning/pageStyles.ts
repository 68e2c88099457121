import { StyleSheet } from 'react-native';

import { MAX_COLUMN_WIDTH, spacing } from '@/components/theme';

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** One centered column of readable width. */
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH + 2 * spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  stack: { gap: spacing.md, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
