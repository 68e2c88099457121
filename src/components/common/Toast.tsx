import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radius, spacing } from '../theme';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { useLayoutClass } from './LayoutRoot';
import { Text } from './Text';

const CONFIRMATION_DURATION_MS = 2500;
const READING_DURATION_MS = 6000;
/** The height of the tab bar and the mini keyboard, which a toast leaves uncovered. */
const PHONE_CLEARANCE = 150;
const TABLET_CLEARANCE = 208;

export interface ToastRequest {
  message: string;
  isError?: boolean;
  icon?: IconGlyph;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (request: ToastRequest) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastHost ancestor');
  return showToast;
}

function ToastCard({
  props: { message, isError, icon, action },
  hide,
  isVisible,
}: ToastConfigParams<ToastRequest>): ReactElement | null {
  if (!isVisible) return null;
  const handleAction = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <View testID="toast" style={[styles.card, action === undefined && styles.passive]}>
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
  const [toast, setToast] = useState<{ key: number; request: ToastRequest } | null>(null);
  const showToast = useCallback<ShowToast>(
    (request) => setToast((previous) => ({ key: (previous?.key ?? 0) + 1, request })),
    [],
  );
  const insets = useSafeAreaInsets();
  const { isShort, isTablet } = useLayoutClass();
  const clearance = isTablet ? TABLET_CLEARANCE : PHONE_CLEARANCE;

  useEffect(() => {
    if (toast === null) return;
    const { message, isError, action } = toast.request;
    ToastMessage.show({
      props: toast.request,
      visibilityTime: isError || action ? READING_DURATION_MS : CONFIRMATION_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility(message);
  }, [toast]);

  // The library shows a toast in the component that mounted last. A new key for each toast makes
  // that this instance's component when several plug-in views share the runtime.
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <ToastMessage
          key={toast.key}
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={insets.bottom + (isShort ? spacing.sm : clearance)}
        />
      )}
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
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm, fontSize: 14 },
});
