import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession, useSessionActions } from '@/session/useSession';

import { Icon } from '../common/Icon';
import { useLayoutClass } from '../common/LayoutRoot';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { Keyboard } from './Keyboard';

const PHONE_HEIGHT = 74;
const TABLET_HEIGHT = 180;
const MIN_VIEW_HEIGHT_FOR_TABLET_KEYS = 700;
const HANDLE_HEIGHT = 14;
const COLLAPSED_HANDLE_HEIGHT = 28;

/** The collapsible keyboard below the other tabs. */
export function MiniKeyboard(): ReactElement {
  const { isTablet, height } = useLayoutClass();
  const hasTabletKeys = isTablet && height >= MIN_VIEW_HEIGHT_FOR_TABLET_KEYS;
  const isCollapsed = useSession((state) => state.keyboard.isMiniKeyboardCollapsed);
  const { updateKeyboard } = useSessionActions();
  const handleHeight = isCollapsed ? COLLAPSED_HANDLE_HEIGHT : HANDLE_HEIGHT;

  return (
    <View style={styles.panel}>
      <Touchable
        label={isCollapsed ? 'Show keyboard' : 'Hide keyboard'}
        aria-expanded={!isCollapsed}
        testID="mini-keyboard-toggle"
        // The target extends upward, so that it is thumb-sized and takes no room from the keys.
        style={[styles.target, { marginTop: handleHeight - TOUCH_TARGET_SIZE }]}
        onPress={() => updateKeyboard({ isMiniKeyboardCollapsed: !isCollapsed })}
      >
        <View style={[styles.handle, { height: handleHeight }]}>
          {isCollapsed ? (
            <>
              <Icon glyph={ChevronUp} size={16} color="textSecondary" />
              <Text variant="label" color="textSecondary">
                Keyboard
              </Text>
            </>
          ) : (
            <View style={styles.grip} />
          )}
        </View>
      </Touchable>
      {!isCollapsed && (
        <Keyboard
          isMini
          testID="mini-keyboard"
          style={[
            styles.keyboard,
            isTablet && styles.tabletKeyboard,
            { height: hasTabletKeys ? TABLET_HEIGHT : PHONE_HEIGHT },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.background },
  target: { alignSelf: 'center', justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  handle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grip: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.textDisabled },
  keyboard: { marginHorizontal: spacing.sm, marginBottom: spacing.xs },
  tabletKeyboard: { marginHorizontal: spacing.lg },
});
