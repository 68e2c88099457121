import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useSize } from '@/components/common/useSize';
import { colors, radius, spacing, TOUCH_TARGET_SIZE, type ColorName } from '@/components/theme';
import type { Size } from '@/domain/geometry';

import type { CardSize } from './cardLayout';

export const CARD_PADDING = spacing.md;

/** Fits two columns of compact knobs at the largest text size. */
const SIDE_CONTROLS_WIDTH = 280;

export const CardSizeContext = createContext<CardSize>({
  cardWidth: 0,
  minGraphHeight: 0,
  maxGraphHeight: 0,
  isCompact: false,
  hasSideGraph: false,
  isNoticeInHeader: false,
});

export function ColorDot({ color }: { color: ColorName }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

interface SectionCardProps {
  title: string;
  /** The color of a modulation source, shown before the title. */
  sourceColor?: ColorName;
  headerControls?: ReactNode;
  /** Shown below `children`, or after the title in a short view. */
  notice?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  sourceColor,
  headerControls,
  notice,
  children,
}: SectionCardProps): ReactElement {
  const { isCompact, isNoticeInHeader } = use(CardSizeContext);
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.header}>
        {sourceColor && <ColorDot color={sourceColor} />}
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {isNoticeInHeader && notice}
        <View style={styles.headerControls}>{headerControls}</View>
      </View>
      {children}
      {!isNoticeInHeader && notice}
    </Card>
  );
}

/** Puts `graph` above `children`, or beside two compact columns of them. */
export function GraphWithControls({
  graph,
  children,
}: {
  graph: ReactNode;
  children: ReactNode;
}): ReactElement {
  const cardSize = use(CardSizeContext);
  const { hasSideGraph, isCompact } = cardSize;
  const controlsSize = useMemo(
    () =>
      hasSideGraph
        ? { ...cardSize, cardWidth: SIDE_CONTROLS_WIDTH + 2 * CARD_PADDING, isCompact: true }
        : cardSize,
    [cardSize, hasSideGraph],
  );
  return (
    <View style={hasSideGraph ? styles.sideBySide : [styles.stacked, isCompact && styles.compactStacked]}>
      {graph}
      <View style={[styles.controls, hasSideGraph && styles.sideControls]}>
        <CardSizeContext value={controlsSize}>{children}</CardSizeContext>
      </View>
    </View>
  );
}

interface GraphFrameProps {
  /** What the graph shows, for a screen reader. */
  label: string;
  /** A short fact in the corner. */
  caption?: string;
  testID: string;
  children: (size: Size) => ReactNode;
}

/** The background of a card's graph. It takes any height that a taller card in the same row leaves free. */
export function GraphFrame({ label, caption, testID, children }: GraphFrameProps): ReactElement {
  const { minGraphHeight, maxGraphHeight } = use(CardSizeContext);
  const [size, handleLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={caption ? `${label}. ${caption}` : label}
      testID={testID}
      style={[styles.graph, { minHeight: minGraphHeight, maxHeight: maxGraphHeight }]}
      onLayout={handleLayout}
    >
      <View style={StyleSheet.absoluteFill}>{size.width > 0 && children(size)}</View>
      {caption !== undefined && (
        <Text variant="caption" color="textTertiary" isNumeric numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: CARD_PADDING },
  compactCard: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  // With large text, the controls move below the title.
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  headerControls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexGrow: 1, gap: spacing.sm },
  compactStacked: { gap: spacing.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  controls: { gap: spacing.sm },
  sideControls: { width: SIDE_CONTROLS_WIDTH, gap: spacing.xs },
  title: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  graph: { flexGrow: 1, borderRadius: radius.button, backgroundColor: colors.background },
  caption: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
