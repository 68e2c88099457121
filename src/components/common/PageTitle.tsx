import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsVisible } from '@/session/useTelemetry';

import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

interface PageTitleProps {
  title: string;
  /** Also handles Android's back button. Omitted for a page that is shown beside its list. */
  onBack?: () => void;
  /** Content at the end of the row. */
  children?: ReactNode;
}

/** The title row of a page. It spans the screen's full width. */
export function PageTitle({ title, onBack, children }: PageTitleProps): ReactElement {
  const isVisible = useIsVisible();
  useBackButton(() => onBack?.(), isVisible && onBack !== undefined);
  return (
    <View style={[styles.row, onBack && styles.rowWithBack]}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} testID="page-back" onPress={onBack} />}
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  rowWithBack: { paddingLeft: spacing.xs },
  title: { flex: 1 },
});
