import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { useLayoutClass } from './LayoutRoot';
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
export function useToastPosition({ edge, offset }: ToastPosition): void {
  const { setPosition } = useToastControls();
  useEffect(() => setPosition({ edge, offset }), [setPosition, edge, offset]);
}

function ToastCard({
  props: { message, isError, icon, action },
  hide,
  isVisible,
}: ToastConfigParams<ToastRequest>): ReactElement | null {
  const { isShort } = useLayoutClass();
  if (!isVisible) return null;
  const handleAction = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <View
      testID="toast"
      style={[styles.card, isShort && styles.shortCard, action === undefined && styles.passive]}
    >
      <Icon
        glyph={icon ?? (isError ? TriangleAlert : CircleCheck)}
        color={isError ? 'danger' : 'textSecondary'}
      />
      <Text style={styles.message}>{message}</Text>
      {action && <Button label={action.label} variant="link" testID="toast-action" onPress={handleAction} />}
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
      props: request,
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
      {request && <ToastMessage key={`${key}-${position.edge}-${position.offset}`} config={TOAST_CONFIG} />}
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
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm, fontSize: 14 },
});
