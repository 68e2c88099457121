import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ParameterKnob } from '@/components/knob/ParameterKnob';
import { MACRO_IDS } from '@/domain/patch/patch';

interface MacroKnobsProps {
  size: number;
  isHorizontal?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MacroKnobs({ style, ...knobProps }: MacroKnobsProps): ReactElement {
  return (
    <View role="group" aria-label="Macros" style={[styles.row, style]}>
      {MACRO_IDS.map((id) => (
        <ParameterKnob
          key={id}
          id={id}
          color="macro"
          style={knobProps.isHorizontal ? styles.horizontalKnob : styles.knob}
          {...knobProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  knob: { flex: 1 },
  // A short name leaves its spare width to the longer ones, as does the blank edge of a dial.
  horizontalKnob: { flexGrow: 1, flexShrink: 1, marginLeft: -4 },
});
