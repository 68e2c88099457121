import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { Text } from '@/components/common/Text';
import { colors, radius, spacing } from '@/components/theme';
import { useSession, useSessionActions } from '@/session/useSession';
import { useIsVisible } from '@/session/useTelemetry';

export const HINT_DURATION_MS = 3500;

export const HINTS = [
  { icon: ArrowDownToLine, text: 'Touch a key lower down to play louder' },
  { icon: MoveHorizontal, text: 'Drag sideways to glide between notes' },
  { icon: MoveVertical, text: 'Drag up for slide, down for pressure' },
  { icon: RotateCcw, text: 'Double-tap a knob to reset it' },
  { icon: Pointer, text: 'In Edit, hold a knob to give it to a macro' },
];

function Hint({ icon, text }: (typeof HINTS)[number]): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon glyph={icon} size={16} color="accent" />
      <Text variant="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function GestureList(): ReactElement {
  return (
    <View style={styles.list}>
      {HINTS.map((hint) => (
        <Hint key={hint.text} {...hint} />
      ))}
    </View>
  );
}

/** Covers its parent with one hint after another on first launch. `isCompact` omits the heading. */
export function GestureHints({ isCompact = false }: { isCompact?: boolean }): ReactElement | null {
  const hasSeenHints = useSession((state) => state.keyboard.hasSeenGestureHints);
  const { isTablet } = useLayoutClass();
  const { updateKeyboard } = useSessionActions();
  const [hintIndex, setHintIndex] = useState(0);
  const isShown = useIsVisible() && !hasSeenHints;

  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => {
      if (hintIndex + 1 < HINTS.length) setHintIndex(hintIndex + 1);
      else updateKeyboard({ hasSeenGestureHints: true });
    }, HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isShown, hintIndex, updateKeyboard]);

  if (!isShown) return null;
  return (
    <View testID="gesture-hints" style={[styles.overlay, isCompact && styles.compactOverlay]}>
      <View aria-live="polite" style={styles.content}>
        {isCompact ? (
          <Hint {...HINTS[hintIndex]} />
        ) : (
          <>
            <Text
              variant={isTablet ? 'button' : 'caption'}
              color="accent"
              isNumeric
            >{`Tip ${hintIndex + 1} of ${HINTS.length}`}</Text>
            <Text variant={isTablet ? 'title' : 'secondary'}>{HINTS[hintIndex].text}</Text>
          </>
        )}
      </View>
      <IconButton
        label="Skip the tips"
        icon={X}
        testID="skip-hints"
        onPress={() => updateKeyboard({ hasSeenGestureHints: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  hint: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  compactOverlay: { paddingLeft: spacing.sm, borderRadius: radius.button },
  content: { flex: 1, gap: 2 },
});
