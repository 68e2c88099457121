import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RepeatButton } from '@/components/common/RepeatButton';
import { TextField } from '@/components/common/TextField';
import { spacing } from '@/components/theme';
import { clamp } from '@/domain/math';

interface CountFieldProps {
  label: string;
  value: string;
  max: number;
  error: string | null;
  testID: string;
  onChange: (text: string) => void;
}

/** A whole number from 1 to `max` that can be typed or stepped. */
export function CountField({ label, value, max, error, testID, onChange }: CountFieldProps): ReactElement {
  const changeBy = (delta: number): void =>
    onChange(String(clamp((Number.parseInt(value, 10) || 0) + delta, 1, max)));
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={label}
          value={value}
          error={error}
          isNoteAbove
          inputMode="numeric"
          selectTextOnFocus
          testID={testID}
          onChangeText={onChange}
        />
      </View>
      <RepeatButton
        label={`Decrease ${label}`}
        icon={Minus}
        hasBackground
        testID={`${testID}-decrease`}
        onStep={() => changeBy(-1)}
      />
      <RepeatButton
        label={`Increase ${label}`}
        icon={Plus}
        hasBackground
        testID={`${testID}-increase`}
        onStep={() => changeBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
});
