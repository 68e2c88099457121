import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PageTitleProps {
  title: string;
  onBack: () => void;
  /** Content at the end of the row. */
  children?: ReactNode;
}

/** The title row of a page that is reached from another one. It spans the screen's full width. */
export function PageTitle({ title, onBack, children }: PageTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton label="Back" icon={ChevronLeft} testID="page-back" onPress={onBack} />
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  title: { flex: 1 },
});
