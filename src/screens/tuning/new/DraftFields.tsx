import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { TextField } from '@/components/common/TextField';
import { spacing } from '@/components/theme';
import { Limit } from '@/domain/engine/protocol';
import { MAX_HARMONIC, type DraftError, type DraftField, type TuningDraft } from '@/domain/tuning/draft';

import { CountField } from './CountField';
import { useIsLowView } from '../useIsLowView';

const COMMON_PERIODS = [
  { label: 'Octave', notation: '2/1' },
  { label: 'Tritave', notation: '3/1' },
  { label: 'Fifth', notation: '3/2' },
];

/** iOS has a keypad with digits, point and slash. Android ignores it and shows the full keyboard. */
const PITCH_INPUT_PROPS = { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'none' } as const;

interface DraftFieldsProps {
  draft: TuningDraft;
  error: DraftError | null;
  onChange: (field: DraftField, text: string) => void;
}

/** The fields of the draft's kind. */
export function DraftFields({ draft, error, onChange }: DraftFieldsProps): ReactElement {
  const isLowView = useIsLowView();
  const getFieldProps = (field: DraftField): { value: string; error: string | null; testID: string } => ({
    value: draft[field],
    error: error?.field === field ? error.message : null,
    testID: `draft-${field}`,
  });

  switch (draft.kind) {
    case 'equal':
      return (
        <>
          <CountField
            label="Number of steps"
            max={Limit.maxStepCount}
            onChange={(text) => onChange('stepCount', text)}
            {...getFieldProps('stepCount')}
          />
          <View>
            <TextField
              label="Period to divide, as a ratio or in cents"
              isNoteAbove
              onChangeText={(text) => onChange('period', text)}
              {...PITCH_INPUT_PROPS}
              {...getFieldProps('period')}
            />
            <View role="radiogroup" aria-label="Common periods" style={styles.periods}>
              {COMMON_PERIODS.map(({ label, notation }) => (
                <Chip
                  key={notation}
                  label={label}
                  isSelected={draft.period === notation}
                  testID={`draft-period-${notation}`}
                  onPress={() => onChange('period', notation)}
                />
              ))}
            </View>
          </View>
        </>
      );
    case 'harmonics':
      return (
        <>
          <CountField
            label="First harmonic"
            max={MAX_HARMONIC}
            onChange={(text) => onChange('firstHarmonic', text)}
            {...getFieldProps('firstHarmonic')}
          />
          <CountField
            label="Last harmonic"
            max={MAX_HARMONIC + Limit.maxStepCount}
            onChange={(text) => onChange('lastHarmonic', text)}
            {...getFieldProps('lastHarmonic')}
          />
        </>
      );
    case 'typed':
      return (
        <TextField
          label="Pitches, one on each line"
          hint="Ratios (5/4), cents (386.3) or steps of an octave (7\12). The scale repeats at the last pitch."
          isNoteAbove
          multiline
          style={[styles.pitches, isLowView && styles.lowPitches]}
          onChangeText={(text) => onChange('pitches', text)}
          {...PITCH_INPUT_PROPS}
          {...getFieldProps('pitches')}
        />
      );
  }
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
  pitches: { height: 132, textAlignVertical: 'top' },
  // The field and its error fit above the software keyboard.
  lowPitches: { height: 72 },
});
