import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {
  createContext,
  use,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { clamp } from '@/domain/math';

import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { useSize } from './useSize';

const CUE_HEIGHT = 32;
/** Less hidden content than this is only a margin. */
const MIN_HIDDEN_HEIGHT = 8;

function ScrollCue(): ReactElement {
  const gradientId = useId();
  return (
    <View testID="sheet-scroll-cue" style={styles.cue}>
      <Svg aria-hidden width="100%" height={CUE_HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.card} stopOpacity={0} />
            <Stop offset="0.7" stopColor={colors.card} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={CUE_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Icon glyph={ChevronDown} size={16} color="textSecondary" />
      </View>
    </View>
  );
}

const RevealContext = createContext<(view: View) => void>(() => undefined);

/** A View that holds one or more choices. The sheet opens scrolled to the first such View that is selected. */
export function SheetChoice({ isSelected, ...viewProps }: ViewProps & { isSelected: boolean }): ReactElement {
  const revealView = use(RevealContext);
  const viewRef = useRef<View>(null);
  const handleLayout = (): void => {
    if (isSelected && viewRef.current) revealView(viewRef.current);
  };
  return <View ref={viewRef} onLayout={handleLayout} {...viewProps} />;
}

/** The scrolling part of a Sheet. Its bottom edge fades while more content lies below. */
export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const [viewport, handleLayout] = useSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollY, setScrollY] = useState(0);
  const hiddenHeight = contentHeight - viewport.height - scrollY;

  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [selectionCenterY, setSelectionCenterY] = useState<number | null>(null);
  const revealView = (view: View): void => {
    if (contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_x, y, _width, height) =>
      setSelectionCenterY((previousY) => previousY ?? y + height / 2),
    );
  };
  useEffect(() => {
    if (selectionCenterY === null || viewport.height === 0) return;
    const y = clamp(selectionCenterY - viewport.height / 2, 0, Math.max(0, contentHeight - viewport.height));
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [selectionCenterY, viewport.height, contentHeight]);

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        testID="sheet-content"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollY(Math.max(0, nativeEvent.contentOffset.y))}
      >
        <View ref={contentRef} style={styles.content}>
          <RevealContext value={revealView}>{children}</RevealContext>
        </View>
      </ScrollView>
      {viewport.height > 0 && hiddenHeight >= MIN_HIDDEN_HEIGHT && <ScrollCue />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  cue: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: CUE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
