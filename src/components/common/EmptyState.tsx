import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';

import { PitchWheel } from '../pitch/PitchWheel';
import { spacing } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { useLayoutClass } from './LayoutRoot';
import { Text } from './Text';
import { useSize } from './useSize';

const MIN_PICTURE_SIZE = 72;
const MAX_PICTURE_SIZE = 132;
/** The height of the title, a message of two lines, the action and their gaps. */
const TEXT_HEIGHT = 188;
/** From this width, a view that is too low for the picture above the text has it beside the text. */
const MIN_ROW_WIDTH = 500;
const ICON_SIZE_RATIO = 0.3;
const PICTURE_TUNING = getBuiltInTuning('19-edo');

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** For a search, whose software keyboard would cover centered content. */
  isTopAligned?: boolean;
  testID?: string;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

/** Fills the space of a list that has no rows. */
export function EmptyState({
  icon,
  title,
  message,
  isTopAligned,
  testID,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useLayoutClass();
  const [{ width, height }, handleLayout] = useSize();
  const isRow = (isShort || height - TEXT_HEIGHT < MIN_PICTURE_SIZE) && width >= MIN_ROW_WIDTH;
  const pictureSize = Math.min(height - (isRow ? 2 * spacing.lg : TEXT_HEIGHT), MAX_PICTURE_SIZE);
  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.content, isTopAligned && styles.topAligned, isRow && styles.row]}
      onLayout={handleLayout}
    >
      {pictureSize >= MIN_PICTURE_SIZE && (
        <View aria-hidden>
          <PitchWheel tuning={PICTURE_TUNING} size={pictureSize} />
          <View style={[StyleSheet.absoluteFill, styles.icon]}>
            <Icon glyph={icon} size={ICON_SIZE_RATIO * pictureSize} color="textSecondary" />
          </View>
        </View>
      )}
      <View style={[styles.texts, isRow && styles.rowTexts]}>
        <Text role="heading" variant="title" style={!isRow && styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={!isRow && styles.centered}>
          {message}
        </Text>
        {children !== undefined && <View style={styles.action}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  topAligned: { justifyContent: 'flex-start' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  icon: { alignItems: 'center', justifyContent: 'center' },
  texts: { maxWidth: 340, alignItems: 'center', gap: spacing.sm },
  rowTexts: { flexShrink: 1, alignItems: 'flex-start' },
  centered: { textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: spacing.sm },
});
