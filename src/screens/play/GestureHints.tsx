import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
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

/** Shows one hint after another at the top of its parent on first launch. Touches pass through it. */
export function GestureHints(): ReactElement | null {
  const hasSeenHints = useSession((state) => state.keyboard.hasSeenGestureHints);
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
    <View style={styles.overlay}>
      <View testID="gesture-hints" aria-live="polite" style={styles.card}>
        <Hint {...HINTS[hintIndex]} />
        <Text variant="caption" color="textTertiary" isNumeric>
          {hintIndex + 1}/{HINTS.length}
        </Text>
      </View>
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
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
});
