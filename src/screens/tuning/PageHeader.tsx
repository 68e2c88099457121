import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageTitle } from '@/components/common/PageTitle';
import { Text } from '@/components/common/Text';
import { useBackButton } from '@/components/common/useBackButton';
import { spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import { useIsVisible } from '@/session/useTelemetry';

interface PageHeaderProps {
  title: string;
  /** Omitted for the page that a wide screen shows by default. */
  onBack?: () => void;
  children?: ReactNode;
}

/** The title row of a page inside the Tuning tab. It also handles Android's back button. */
export function PageHeader({ title, onBack, children }: PageHeaderProps): ReactElement {
  const isVisible = useIsVisible();
  useBackButton(() => onBack?.(), isVisible && onBack !== undefined);

  if (onBack) {
    return (
      <PageTitle title={title} onBack={onBack}>
        {children}
      </PageTitle>
    );
  }
  return (
    <View style={styles.row}>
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
  title: { flex: 1 },
});
