import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { useLayoutClass } from './LayoutRoot';
import { MultitouchPressable } from './MultitouchPressable';
import { Overlay } from './Overlay';
import { SheetContent } from './SheetContent';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

const MAX_SHEET_WIDTH = 520;
const ENTRY_DISTANCE = 48;
const ENTRY_SPRING = { duration: 220, dampingRatio: 1 };

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** While true, a tap outside the sheet does not close it. */
  hasUnsavedInput?: boolean;
  /** A short, wide sheet then has `footer` in its title row, since the software keyboard leaves no other room. */
  hasTextField?: boolean;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its content scrolls and avoids the software keyboard. */
export function Sheet(props: SheetProps): ReactElement {
  // KeyboardAvoidingView ignores a keyboard that is already open. This runs before the content mounts.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay>
      <SheetLayer {...props} />
    </Overlay>
  );
}

function SheetLayer({
  title,
  onClose,
  hasUnsavedInput = false,
  hasTextField = false,
  footer,
  testID,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, isTablet, isShort } = useLayoutClass();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, ENTRY_SPRING)), [progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE }],
  }));
  useBackButton(onClose);

  const hasFooterInTitle = hasTextField && isShort && width >= MAX_SHEET_WIDTH;
  const minPaddingBottom = isShort ? spacing.sm : spacing.lg;
  const paddingBottom = Math.max(minPaddingBottom, isTablet ? 0 : insets.bottom);
  return (
    // The software keyboard covers the bottom inset, so the panel may overlap it by that much.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={minPaddingBottom - paddingBottom}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <MultitouchPressable
          aria-hidden
          tabIndex={-1}
          disabled={hasUnsavedInput}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </Animated.View>
      <View style={[styles.frame, isTablet && styles.centeredFrame, { paddingTop: insets.top + spacing.sm }]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          testID={testID}
          style={[styles.panel, isTablet && styles.floatingPanel, { paddingBottom }, panelStyle]}
        >
          <View style={[styles.titleRow, isShort && styles.shortTitleRow]}>
            <Text
              role="heading"
              variant={isShort ? 'heading' : 'title'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {footer !== undefined && hasFooterInTitle && <View style={styles.titleActions}>{footer}</View>}
            <IconButton label="Close" icon={X} testID="sheet-close" onPress={onClose} />
          </View>
          <SheetContent>{children}</SheetContent>
          {footer !== undefined && !hasFooterInTitle && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const PANEL_RADIUS = radius.card + spacing.sm;

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredFrame: { justifyContent: 'center', paddingBottom: spacing.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.card,
  },
  floatingPanel: { borderRadius: PANEL_RADIUS },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  shortTitleRow: { paddingVertical: 0 },
  title: { flex: 1 },
  titleActions: {
    width: 240,
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: 6,
    marginHorizontal: spacing.xs,
  },
  footer: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
