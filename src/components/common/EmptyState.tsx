import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { findBuiltInTuning } from '@/domain/tuning/builtInTunings';

import { PitchWheel } from '../pitch/PitchWheel';
import { spacing } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useSize } from './useSize';

const MIN_PICTURE_SIZE = 72;
const MAX_PICTURE_SIZE = 132;
/** The height of the title, a message of two lines, the action and their gaps. */
const TEXT_HEIGHT = 188;
const ICON_SIZE_RATIO = 0.3;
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
  const pictureSize = Math.min(height - TEXT_HEIGHT, MAX_PICTURE_SIZE);
  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
    >
      {pictureSize >= MIN_PICTURE_SIZE && (
        <View aria-hidden style={styles.picture}>
          <PitchWheel tuning={PICTURE_TUNING} size={pictureSize} />
          <View style={[StyleSheet.absoluteFill, styles.icon]}>
            <Icon glyph={icon} size={ICON_SIZE_RATIO * pictureSize} color="textSecondary" />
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
