import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { FixedFontScale, useLayoutClass } from './LayoutRoot';
import { Text } from './Text';

const CONFIRMATION_DURATION_MS = 2500;
const READING_DURATION_MS = 6000;

export interface ToastRequest {
  message: string;
  isError?: boolean;
  icon?: IconGlyph;
  action?: { label: string; onPress: () => void };
}

/** The edge of the view at which toasts appear, and their distance from it. */
interface ToastPosition {
  edge: 'top' | 'bottom';
  offset: number;
  /** For a toast on a row of buttons: it has the row's height and only the width of its content. */
  isCompact?: boolean;
}

interface ToastControls {
  showToast: (request: ToastRequest) => void;
  setPosition: (position: ToastPosition) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

function useToastControls(): ToastControls {
  const controls = use(ToastContext);
  if (controls === null) throw new Error('A toast requires a ToastHost ancestor');
  return controls;
}

export function useToast(): ToastControls['showToast'] {
  return useToastControls().showToast;
}

/** For the shell, which knows where the keys are. A visible toast moves too. */
export function useToastPosition({ edge, offset, isCompact }: ToastPosition): void {
  const { setPosition } = useToastControls();
  useEffect(() => setPosition({ edge, offset, isCompact }), [setPosition, edge, offset, isCompact]);
}

function ToastCard({
  props: { message, isError, icon, action, isCompact },
  hide,
  isVisible,
}: ToastConfigParams<ToastRequest & Pick<ToastPosition, 'isCompact'>>): ReactElement | null {
  const { isShort } = useLayoutClass();
  if (!isVisible) return null;
  const handleAction = (): void => {
    hide();
    action?.onPress();
  };
  const card = (
    <View
      testID="toast"
      style={[
        styles.card,
        (isShort || isCompact) && styles.shortCard,
        isCompact && styles.compactCard,
        isCompact && action && styles.compactActionCard,
        action === undefined && styles.passive,
      ]}
    >
      <Icon
        glyph={icon ?? (isError ? TriangleAlert : CircleCheck)}
        color={isError ? 'danger' : 'textSecondary'}
      />
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        style={isCompact ? styles.compactMessage : styles.message}
      >
        {message}
      </Text>
      {action && <Button label={action.label} variant="link" testID="toast-action" onPress={handleAction} />}
    </View>
  );
  if (!isCompact) return card;
  return (
    <View testID="compact-toast" style={styles.compactFrame}>
      <FixedFontScale>{card}</FixedFontScale>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: (params) => <ToastCard {...params} /> };

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [{ key, request }, setToast] = useState({ key: 0, request: null as ToastRequest | null });
  const [position, setPosition] = useState<ToastPosition>({ edge: 'top', offset: 0 });
  const controls = useMemo((): ToastControls => {
    const showToast = (newRequest: ToastRequest): void => {
      setToast((previous) => ({ key: previous.key + 1, request: newRequest }));
      AccessibilityInfo.announceForAccessibility(newRequest.message);
    };
    return { showToast, setPosition };
  }, []);

  useEffect(() => {
    if (request === null) return;
    ToastMessage.show({
      props: { ...request, isCompact: position.isCompact },
      position: position.edge,
      topOffset: position.offset,
      bottomOffset: position.offset,
      visibilityTime: request.isError || request.action ? READING_DURATION_MS : CONFIRMATION_DURATION_MS,
      onHide: () => setToast((previous) => ({ ...previous, request: null })),
    });
  }, [request, position]);

  // The library shows a toast in the component that mounted last. A new key for each call of show()
  // makes that this instance's component when several plug-in views share the runtime.
  return (
    <ToastContext value={controls}>
      {children}
      {request && <ToastMessage key={`${key}-${JSON.stringify(position)}`} config={TOAST_CONFIG} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 480,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.line,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  shortCard: { minHeight: TOUCH_TARGET_SIZE, borderRadius: radius.button },
  compactFrame: { width: '92%', flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  compactCard: { width: 'auto', flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  // A toast with an action takes touches, so it stays between the buttons at the ends of the row.
  compactActionCard: { maxWidth: 320 },
  compactMessage: { flexShrink: 1, paddingVertical: spacing.xs },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm, fontSize: 14 },
});
