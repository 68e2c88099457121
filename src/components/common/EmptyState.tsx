import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { findBuiltInTuning } from '@/domain/tuning/builtInTunings';

import { PitchWheel } from '../pitch/PitchWheel';
import { spacing } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useSize } from './useSize';

const PICTURE_SIZE = 132;
const MIN_HEIGHT_FOR_PICTURE = 300;
const PICTURE_TUNING = findBuiltInTuning('19-edo')!;

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  testID?: string;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

/** Fills the space of a list that has no rows. */
export function EmptyState({ icon, title, message, testID, children }: EmptyStateProps): ReactElement {
  const [{ height }, handleLayout] = useSize();
  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
    >
      {height >= MIN_HEIGHT_FOR_PICTURE && (
        <View aria-hidden style={styles.picture}>
          <PitchWheel tuning={PICTURE_TUNING} size={PICTURE_SIZE} />
          <View style={[StyleSheet.absoluteFill, styles.icon]}>
            <Icon glyph={icon} size={40} color="textSecondary" />
          </View>
        </View>
      )}
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {children !== undefined && <View style={styles.action}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  picture: { marginBottom: spacing.md },
  icon: { alignItems: 'center', justifyContent: 'center' },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: spacing.sm },
});
