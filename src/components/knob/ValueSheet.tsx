import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFineStepValue } from '@/domain/patch/adjustValue';
import { formatValue } from '@/domain/patch/formatValue';
import type { ParameterRange } from '@/domain/patch/parameterDefinition';
import { parseValue, type ParseError } from '@/domain/patch/parseValue';

import { RepeatButton } from '../common/RepeatButton';
import { Sheet } from '../common/Sheet';
import { SheetActions } from '../common/SheetActions';
import { TextField } from '../common/TextField';
import { spacing, type ColorName } from '../theme';
import { Slider } from './Slider';
import { useEditGesture } from './useEditGesture';
import type { ValueControl } from './valueControl';

interface ValueSheetProps {
  control: ValueControl;
  color?: ColorName;
  onClose: () => void;
  /** Further controls, below the slider. */
  children?: ReactNode;
}

function describeRange(range: ParameterRange): string {
  return `${formatValue(range, range.min)} to ${formatValue(range, range.max)}`;
}

function describeError(error: ParseError, range: ParameterRange): string {
  if (error === 'outOfRange') return `Enter a value from ${describeRange(range)}.`;
  return `Enter a number, such as ${formatValue(range, range.default === 0 ? range.max : range.default)}.`;
}

/** Edits a value by typing, in the smallest steps, or with a wide slider. */
export function ValueSheet({ control, color, onClose, children }: ValueSheetProps): ReactElement {
  const { name, range, value } = control;
  const editGesture = useEditGesture();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  const changeText = (text: string | null): void => {
    setTypedText(text);
    setError(null);
  };
  const changeValue = (newValue: number): void => {
    changeText(null);
    control.onChange(newValue);
  };
  const submitText = (): void => {
    if (typedText !== null) {
      const result = parseValue(range, typedText);
      if ('error' in result) return setError(describeError(result.error, range));
      control.onChange(result.value);
    }
    onClose();
  };
  const repeatProps = { hasBackground: true, onRepeatStart: editGesture.begin, onRepeatEnd: editGesture.end };

  return (
    <Sheet
      title={name}
      testID="value-sheet"
      hasTextField
      hasUnsavedInput={typedText !== null}
      onClose={onClose}
      footer={
        <SheetActions
          cancelLabel="Reset"
          confirmLabel="Done"
          onCancel={() => changeValue(range.default)}
          onConfirm={submitText}
        />
      }
    >
      <TextField
        label="Value"
        hint={describeRange(range)}
        error={error}
        value={typedText ?? formatValue(range, value)}
        testID="value-input"
        selectTextOnFocus
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        submitBehavior="submit"
        maxLength={24}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <View style={styles.row}>
        <RepeatButton
          label={`Decrease ${name}`}
          icon={Minus}
          disabled={value <= range.min}
          testID="value-decrease"
          onStep={() => changeValue(getFineStepValue(range, value, -1))}
          {...repeatProps}
        />
        <Slider control={{ ...control, onChange: changeValue }} color={color} testID="value-slider" />
        <RepeatButton
          label={`Increase ${name}`}
          icon={Plus}
          disabled={value >= range.max}
          testID="value-increase"
          onStep={() => changeValue(getFineStepValue(range, value, 1))}
          {...repeatProps}
        />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm } });
