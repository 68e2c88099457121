import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/components/theme';

import type { EditTarget } from '../navigation';
import { CARD_GAP, findRowIndex, getTargetCard, type CardId, type CardLayout } from './cardLayout';

/** The card at the top of the view, or as near to it as the page can scroll. */
interface Anchor {
  cardId: CardId;
  /** The view scrolls to a pinned card whenever that card moves. Scrolling by the user unpins it. */
  isPinned: boolean;
  isAnimated?: boolean;
  /** Set for "Go to control", which also scrolls the outlined control into view. */
  target?: EditTarget;
}

interface ScrollMetrics {
  offsetY: number;
  viewportHeight: number;
  contentHeight: number;
}

export interface CardScrolling {
  topCardId: CardId;
  scrollToCard: (cardId: CardId) => void;
  setCardHeight: (cardId: CardId, height: number) => void;
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  outlineRef: RefObject<View | null>;
  scrollViewProps: ScrollViewProps;
}

/** Platforms round offsets to pixels. */
function isSameOffset(firstY: number, secondY: number): boolean {
  return Math.abs(firstY - secondY) < 1;
}

/** A rotation resizes the viewport, pins a card and then resizes the content. Each resize can emit a scroll event. */
function isUserScroll(previous: ScrollMetrics, current: ScrollMetrics, isPinned: boolean): boolean {
  const isResized =
    current.viewportHeight !== previous.viewportHeight ||
    (isPinned && current.contentHeight !== previous.contentHeight);
  return !isResized && current.offsetY !== previous.offsetY;
}

/** Tracks the card at the top of the view, keeps it there when `layout` changes, and scrolls to `target`. */
export function useCardScrolling(layout: CardLayout, target: EditTarget | undefined): CardScrolling {
  const { rows, cardSize, viewportHeight } = layout;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const outlineRef = useRef<View>(null);
  const latestMetrics = useRef<ScrollMetrics | null>(null);
  /** The destination of a programmatic scroll that is in progress. */
  const destinationY = useRef<number | null>(null);
  const isReducedMotion = useReducedMotion();
  const [cardHeights, setCardHeights] = useState<Partial<Record<CardId, number>>>({});
  const [anchor, setAnchor] = useState<Anchor>({ cardId: rows[0][0], isPinned: false });

  // These values determine the height of the cards.
  const layoutKey = `${cardSize.cardWidth} ${cardSize.minGraphHeight} ${cardSize.isCompact}`;
  const [appliedLayoutKey, setAppliedLayoutKey] = useState(layoutKey);
  if (layoutKey !== appliedLayoutKey) {
    setAppliedLayoutKey(layoutKey);
    setAnchor({ ...anchor, isPinned: true, isAnimated: false });
  }
  const [appliedTarget, setAppliedTarget] = useState<EditTarget>();
  if (target !== appliedTarget) {
    setAppliedTarget(target);
    if (target) setAnchor({ cardId: getTargetCard(target), isPinned: true, target });
  }

  // A row that is not measured yet makes its height, and the position of each later row, NaN.
  const rowHeights = rows.map(([cardId]) => (cardHeights[cardId] ?? NaN) + CARD_GAP);
  const getRowY = (rowIndex: number): number =>
    rowHeights.slice(0, rowIndex).reduce((sum, height) => sum + height, 0);
  const contentHeight = getRowY(rows.length);
  const maxOffsetY = Number.isNaN(contentHeight) ? Infinity : Math.max(0, contentHeight - viewportHeight);
  const anchorY = Math.min(getRowY(rows.findIndex((row) => row.includes(anchor.cardId))), maxOffsetY);
  // The scroll view cannot reach a row until enough content lies below it.
  const isReachable =
    rows.some((_, rowIndex) => getRowY(rowIndex + 1) >= anchorY + viewportHeight) ||
    !Number.isNaN(contentHeight);

  const getOffsetY = (): number => latestMetrics.current?.offsetY ?? 0;
  const scrollToAnchor = useEffectEvent(() => {
    if (!anchor.isPinned || !isReachable) return;
    const scrollTo = (y: number): void => {
      destinationY.current = isSameOffset(y, getOffsetY()) ? null : y;
      scrollViewRef.current?.scrollTo({ y, animated: !isReducedMotion && anchor.isAnimated === true });
    };
    scrollTo(anchorY);
    if (anchor.target && contentRef.current) {
      outlineRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        scrollTo(Math.max(anchorY, y + height + spacing.sm - viewportHeight)),
      );
    }
  });
  useEffect(() => scrollToAnchor(), [anchor, anchorY, isReachable]);

  const followOffset = (): void => {
    // The last rows cannot reach the top, so the end of the page selects the last one.
    const isAtEnd = getOffsetY() > maxOffsetY - 1;
    const row = rows[isAtEnd ? rows.length - 1 : findRowIndex(rowHeights, getOffsetY() + viewportHeight / 4)];
    const cardId = row.includes(anchor.cardId) ? anchor.cardId : row[0];
    if (anchor.isPinned || cardId !== anchor.cardId) setAnchor({ cardId, isPinned: false });
  };
  const clearDestination = (): void => {
    destinationY.current = null;
  };
  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const metrics = {
      offsetY: nativeEvent.contentOffset.y,
      viewportHeight: nativeEvent.layoutMeasurement.height,
      contentHeight: nativeEvent.contentSize.height,
    };
    const previousMetrics = latestMetrics.current;
    latestMetrics.current = metrics;
    if (destinationY.current === null) {
      if (previousMetrics === null || isUserScroll(previousMetrics, metrics, anchor.isPinned)) followOffset();
    } else if (isSameOffset(metrics.offsetY, destinationY.current)) clearDestination();
  };

  return {
    topCardId: anchor.cardId,
    scrollToCard: (cardId) => setAnchor({ cardId, isPinned: true, isAnimated: true }),
    // A hidden tab measures 0.
    setCardHeight: (cardId, height) =>
      setCardHeights((previous) =>
        height === 0 || previous[cardId] === height ? previous : { ...previous, [cardId]: height },
      ),
    scrollViewRef,
    contentRef,
    outlineRef,
    scrollViewProps: {
      scrollEventThrottle: 32,
      onScroll: handleScroll,
      onTouchStart: clearDestination,
      onScrollBeginDrag: clearDestination,
    },
  };
}
