import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { FixedFontScale, useLayoutClass } from '@/components/common/LayoutRoot';
import { useOpenSheet } from '@/components/common/Overlay';
import { OctaveStepper } from '@/components/keyboard/OctaveStepper';
import { RecordButton } from '@/components/RecordButton';
import { spacing } from '@/components/theme';
import { useServices } from '@/session/instrument';
import { useParameter, useSession, useSessionActions } from '@/session/useSession';

import { GestureHints } from './GestureHints';
import { KeyboardOptionsSheet } from './KeyboardOptionsSheet';

const MAX_DENSE_WIDTH = 960;

/** True where the toolbar also holds the macros or the chord, and has little width for them. */
function useIsDense(): boolean {
  const { isShort, width } = useLayoutClass();
  return isShort && width <= MAX_DENSE_WIDTH;
}

interface SwitchButtonProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID: string;
}

function SwitchButton({ isOn, onChange, ...props }: SwitchButtonProps): ReactElement {
  const { haptics } = useServices();
  const isDense = useIsDense();
  const handlePress = (): void => {
    haptics.playDetent();
    onChange(!isOn);
  };
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'primary' : 'secondary'}
      style={[styles.switch, isDense && styles.narrowSwitch]}
      onPress={handlePress}
      {...props}
    />
  );
}

/** The row above the keyboard. `children` fill the space between its two groups of buttons. */
export function PlayToolbar({ children }: { children?: ReactNode }): ReactElement {
  const { standalone } = useServices();
  const { isShort } = useLayoutClass();
  const isDense = useIsDense();
  const isHoldEnabled = useSession((state) => state.isHoldEnabled);
  const isArpEnabled = useParameter('arpEnabled') === 1;
  const { setHold, setParameter } = useSessionActions();
  const openSheet = useOpenSheet();

  return (
    <View style={[styles.toolbar, isDense && styles.denseToolbar]}>
      <SwitchButton label="Hold" isOn={isHoldEnabled} testID="hold" onChange={setHold} />
      <SwitchButton
        label="Arp"
        isOn={isArpEnabled}
        testID="arp"
        onChange={(isOn) => setParameter('arpEnabled', Number(isOn))}
      />
      {standalone && <RecordButton testID="record" />}
      <View testID="toolbar-content" style={styles.middle}>
        <FixedFontScale>
          {children}
          {isShort && <GestureHints isCompact />}
        </FixedFontScale>
      </View>
      <OctaveStepper testID="octave" />
      <IconButton
        label="Keyboard options"
        icon={KeyboardIcon}
        hasBackground
        testID="keyboard-options"
        onPress={() => openSheet((close) => <KeyboardOptionsSheet onClose={close} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  denseToolbar: { gap: 3 },
  switch: { flexBasis: 58, flexShrink: 1, paddingHorizontal: 0 },
  narrowSwitch: { flexBasis: 'auto', flexShrink: 0, paddingHorizontal: spacing.xs },
  middle: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
