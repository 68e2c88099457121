import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { MultitouchContext } from '@/components/common/Touchable';
import { useSize } from '@/components/common/useSize';
import { Keyboard } from '@/components/keyboard/Keyboard';
import { spacing } from '@/components/theme';

import { GestureHints } from './GestureHints';
import { PlayControls } from './PlayControls';

export function PlayScreen(): ReactElement {
  const [size, handleLayout] = useSize();
  const { isShort, isTablet } = useLayoutClass();
  return (
    <View testID="play-screen" style={styles.screen} onLayout={handleLayout}>
      {size.width > 0 && (
        <>
          <View style={[styles.controls, isShort && styles.shortControls]}>
            <MultitouchContext value>
              <PlayControls {...size} />
            </MultitouchContext>
          </View>
          <View style={[styles.keyboardArea, isTablet && styles.tabletKeyboardArea]}>
            <Keyboard testID="keyboard" style={styles.keyboard} />
            <GestureHints />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  shortControls: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingTop: 2 },
  keyboardArea: { flex: 1, marginHorizontal: spacing.sm, marginBottom: spacing.xs },
  tabletKeyboardArea: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  keyboard: { flex: 1 },
});
