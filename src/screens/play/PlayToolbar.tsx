import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Stepper } from '@/components/common/Stepper';
import { spacing } from '@/components/theme';
import { clampPeriodShift, computeFirstStep, computeMaxPeriodShift } from '@/domain/keyboard/periodShift';
import { formatStepName } from '@/domain/tuning/labels';
import { useServices } from '@/session/instrument';
import { selectAudibleTuning } from '@/session/sessionState';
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
  const handlePress = (): void => {
    haptics.playDetent();
    onChange(!isOn);
  };
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'primary' : 'secondary'}
      style={styles.switch}
      onPress={handlePress}
      {...props}
    />
  );
}

function OctaveStepper(): ReactElement {
  const tuning = useSession(selectAudibleTuning);
  const periodShift = useSession((state) => state.keyboard.periodShift);
  const { updateKeyboard } = useSessionActions();
  const maxPeriodShift = computeMaxPeriodShift(tuning);
  return (
    <Stepper
      label="Octave"
      value={clampPeriodShift(tuning, periodShift)}
      valueText={formatStepName(tuning, computeFirstStep(tuning, periodShift))}
      min={-maxPeriodShift}
      max={maxPeriodShift}
      testID="octave"
      onChange={(value) => updateKeyboard({ periodShift: value })}
    />
  );
}

/** The row above the keyboard. `children` fill the space between its two groups of buttons. */
export function PlayToolbar({ children }: { children?: ReactNode }): ReactElement {
  const isHoldEnabled = useSession((state) => state.isHoldEnabled);
  const isArpEnabled = useParameter('arpEnabled') === 1;
  const { setHold, setParameter } = useSessionActions();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  return (
    <View style={styles.toolbar}>
      <SwitchButton label="Hold" isOn={isHoldEnabled} testID="hold" onChange={setHold} />
      <SwitchButton
        label="Arp"
        isOn={isArpEnabled}
        testID="arp"
        onChange={(isOn) => setParameter('arpEnabled', Number(isOn))}
      />
      <View style={styles.middle}>{children}</View>
      <OctaveStepper />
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
  switch: { flexBasis: 58, flexShrink: 1, paddingHorizontal: spacing.xs },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
