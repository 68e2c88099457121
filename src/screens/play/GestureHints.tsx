import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { colors, radius, spacing } from '@/components/theme';
import { useSession, useSessionActions } from '@/session/useSession';
import { useIsVisible } from '@/session/useTelemetry';

export const HINT_DURATION_MS = 9000;

const HINTS = [
  { icon: ArrowDownToLine, text: 'Touch a key lower down to play louder' },
  { icon: MoveHorizontal, text: 'Drag sideways to glide between notes' },
  { icon: MoveVertical, text: 'Drag up for slide, down for pressure' },
  { icon: RotateCcw, text: 'Double-tap a knob to reset it' },
];

export function GestureList(): ReactElement {
  return (
    <View style={styles.list}>
      {HINTS.map(({ icon, text }) => (
        <View key={text} style={styles.hint}>
          <Icon glyph={icon} size={16} color="accent" />
          <Text variant="secondary" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Lies over its parent on first launch, for HINT_DURATION_MS. Touches pass through it. */
export function GestureHints(): ReactElement | null {
  const hasSeenHints = useSession((state) => state.keyboard.hasSeenGestureHints);
  const { updateKeyboard } = useSessionActions();
  const isShown = useIsVisible() && !hasSeenHints;

  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => updateKeyboard({ hasSeenGestureHints: true }), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isShown, updateKeyboard]);

  if (!isShown) return null;
  return (
    <View style={styles.overlay}>
      <View testID="gesture-hints" style={styles.card}>
        <GestureList />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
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
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
});
