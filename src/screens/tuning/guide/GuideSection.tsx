import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';

interface GuideSectionProps {
  title: string;
  text: string;
  testID?: string;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function GuideSection({ title, text, testID, children }: GuideSectionProps): ReactElement {
  return (
    <View testID={testID} style={styles.section}>
      <Text role="heading" variant="overline" color="textTertiary">
        {title}
      </Text>
      <Text>{text}</Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
