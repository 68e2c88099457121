import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { useSize } from '@/components/common/useSize';
import { Keyboard } from '@/components/keyboard/Keyboard';
import { spacing } from '@/components/theme';

import { PlayControls } from './PlayControls';

export function PlayScreen(): ReactElement {
  const [size, handleLayout] = useSize();
  const { isShort, isTablet } = useLayoutClass();
  return (
    <View testID="play-screen" style={styles.screen} onLayout={handleLayout}>
      {size.width > 0 && (
        <>
          <View style={[styles.controls, isShort && styles.shortControls]}>
            <PlayControls {...size} />
          </View>
          <Keyboard testID="keyboard" style={[styles.keyboard, isTablet && styles.tabletKeyboard]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  shortControls: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingTop: 2 },
  keyboard: { flex: 1, marginHorizontal: spacing.sm, marginBottom: spacing.xs },
  tabletKeyboard: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
