import { startTransition, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/components/theme';

import type { EditTarget } from '../navigation';
import {
  CHIP_BY_CARD,
  findRowIndex,
  getRowChip,
  getTargetCard,
  type CardId,
  type ChipLabel,
} from './cardLayout';

/** Rows that are rendered before the screen is first shown. The others follow one by one, at low priority. */
const INITIAL_ROW_COUNT = 2;

interface ScrollRequest {
  cardId: CardId;
  isAnimated?: boolean;
  /** Set for "Go to control", which also brings the outlined control into view. */
  target?: EditTarget;
}

export interface CardScrolling {
  mountedRowCount: number;
  selectedChip: ChipLabel;
  selectChip: (chip: ChipLabel) => void;
  setRowHeight: (rowIndex: number, height: number) => void;
  /** Space after the last row, so that each chip can bring its row to the top. */
  bottomPadding: number;
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  outlineRef: RefObject<View | null>;
  scrollViewProps: ScrollViewProps;
}

function findChipCard(rows: readonly CardId[][], chip: ChipLabel): CardId {
  return rows.flat().find((cardId) => CHIP_BY_CARD[cardId] === chip) ?? rows[0][0];
}

/** Keeps the chips and the scroll position in step. Starts at `initialChip`, and scrolls to `target`. */
export function useCardScrolling(
  rows: readonly CardId[][],
  viewportHeight: number,
  initialChip: ChipLabel,
  target: EditTarget | undefined,
): CardScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const outlineRef = useRef<View>(null);
  /** Where the latest request scrolls to. Until it arrives, passing rows do not select their chips. */
  const destinationY = useRef<number | null>(null);
  const isReducedMotion = useReducedMotion();

  const [rowHeights, setRowHeights] = useState<Partial<Record<number, number>>>({});
  const [loadedRowCount, setLoadedRowCount] = useState(INITIAL_ROW_COUNT);
  const [selectedChip, setSelectedChip] = useState(initialChip);
  const [request, setRequest] = useState<ScrollRequest | null>(
    initialChip === CHIP_BY_CARD[rows[0][0]] ? null : { cardId: findChipCard(rows, initialChip) },
  );
  const [appliedTarget, setAppliedTarget] = useState<EditTarget>();

  const findCardRow = (cardId: CardId): number => rows.findIndex((row) => row.includes(cardId));
  const requestScroll = (newRequest: ScrollRequest): void => {
    setRequest(newRequest);
    setSelectedChip(CHIP_BY_CARD[newRequest.cardId]);
    setLoadedRowCount(Math.max(loadedRowCount, findCardRow(newRequest.cardId) + INITIAL_ROW_COUNT + 1));
  };
  if (target !== appliedTarget) {
    setAppliedTarget(target);
    if (target) requestScroll({ cardId: getTargetCard(target), target });
  }

  useEffect(() => {
    if (loadedRowCount >= rows.length) return;
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setLoadedRowCount((count) => count + 1)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [loadedRowCount, rows.length]);

  const heights = rows.map((_, rowIndex) => rowHeights[rowIndex] ?? NaN);
  const getRowY = (rowIndex: number): number =>
    heights.slice(0, rowIndex).reduce((sum, height) => sum + height, 0);
  // The scroll view cannot reach a row until enough content lies below it.
  const requestedY = request ? getRowY(findCardRow(request.cardId)) : NaN;
  const isReachable =
    rows.some((_, rowIndex) => getRowY(rowIndex + 1) >= requestedY + viewportHeight) ||
    !Number.isNaN(getRowY(rows.length));

  const scrollToRequest = useEffectEvent(() => {
    if (request === null || !isReachable) return;
    const scrollTo = (y: number): void => {
      destinationY.current = y;
      scrollViewRef.current?.scrollTo({ y, animated: !isReducedMotion && request.isAnimated === true });
    };
    scrollTo(requestedY);
    if (request.target && contentRef.current) {
      outlineRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        scrollTo(Math.max(requestedY, y + height + spacing.sm - viewportHeight)),
      );
    }
  });
  useEffect(() => scrollToRequest(), [request, isReachable]);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    if (destinationY.current !== null) {
      if (Math.abs(contentOffset.y - destinationY.current) < 1) destinationY.current = null;
      return;
    }
    const row = rows[findRowIndex(heights, contentOffset.y + viewportHeight / 4)];
    setSelectedChip((chip) => getRowChip(row, chip));
  };
  const releaseDestination = (): void => {
    destinationY.current = null;
  };

  return {
    mountedRowCount: loadedRowCount,
    selectedChip,
    selectChip: (chip) => requestScroll({ cardId: findChipCard(rows, chip), isAnimated: true }),
    setRowHeight: (rowIndex, height) =>
      setRowHeights((previous) =>
        height === 0 || previous[rowIndex] === height ? previous : { ...previous, [rowIndex]: height },
      ),
    bottomPadding: Math.max(0, viewportHeight - (rowHeights[rows.length - 1] ?? viewportHeight)),
    scrollViewRef,
    contentRef,
    outlineRef,
    scrollViewProps: {
      scrollEventThrottle: 32,
      onScroll: handleScroll,
      onTouchStart: releaseDestination,
      onScrollBeginDrag: releaseDestination,
    },
  };
}
