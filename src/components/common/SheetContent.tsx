import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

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

/** The scrolling part of a Sheet. Its bottom edge fades while more content lies below. */
export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const [viewport, handleLayout] = useSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollY, setScrollY] = useState(0);
  const hiddenHeight = contentHeight - viewport.height - scrollY;
  return (
    <View style={styles.frame}>
      <ScrollView
        testID="sheet-content"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollY(Math.max(0, nativeEvent.contentOffset.y))}
      >
        {children}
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
