import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { OctaveStepper } from '@/components/keyboard/OctaveStepper';
import { RecordButton } from '@/components/RecordButton';
import { spacing } from '@/components/theme';
import { useServices } from '@/session/instrument';
import { useParameter, useSession, useSessionActions } from '@/session/useSession';

import { KeyboardOptionsSheet } from './KeyboardOptionsSheet';

interface SwitchButtonProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID: string;
}

function SwitchButton({ isOn, onChange, ...props }: SwitchButtonProps): ReactElement {
  const { haptics } = useServices();
  const { isShort } = useLayoutClass();
  const handlePress = (): void => {
    haptics.playDetent();
    onChange(!isOn);
  };
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'primary' : 'secondary'}
      style={[styles.switch, isShort && styles.narrowSwitch]}
      onPress={handlePress}
      {...props}
    />
  );
}

/** The row above the keyboard. `children` fill the space between its two groups of buttons. */
export function PlayToolbar({ children }: { children?: ReactNode }): ReactElement {
  const { standalone } = useServices();
  const { isShort } = useLayoutClass();
  const isHoldEnabled = useSession((state) => state.isHoldEnabled);
  const isArpEnabled = useParameter('arpEnabled') === 1;
  const { setHold, setParameter } = useSessionActions();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  return (
    <View style={[styles.toolbar, isShort && styles.denseToolbar]}>
      <SwitchButton label="Hold" isOn={isHoldEnabled} testID="hold" onChange={setHold} />
      <SwitchButton
        label="Arp"
        isOn={isArpEnabled}
        testID="arp"
        onChange={(isOn) => setParameter('arpEnabled', Number(isOn))}
      />
      {standalone && <RecordButton testID="record" />}
      <View style={styles.middle}>{children}</View>
      <OctaveStepper testID="octave" />
      <IconButton
        label="Keyboard options"
        icon={KeyboardIcon}
        hasBackground
        testID="keyboard-options"
        onPress={() => setAreOptionsOpen(true)}
      />
      {areOptionsOpen && <KeyboardOptionsSheet onClose={() => setAreOptionsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  denseToolbar: { gap: 3 },
  switch: { flexBasis: 58, flexShrink: 1, paddingHorizontal: 0 },
  narrowSwitch: { flexBasis: 'auto', flexShrink: 0, paddingHorizontal: spacing.xs },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
