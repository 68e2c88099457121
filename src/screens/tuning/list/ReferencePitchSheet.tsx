import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PromptSheet } from '@/components/common/PromptSheet';
import { Text } from '@/components/common/Text';
import { useToast } from '@/components/common/Toast';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/components/theme';
import { clampReferencePitchHz, REFERENCE_PITCH_RANGE_HZ } from '@/domain/tuning/pitch';
import { parseReferencePitchHz, REFERENCE_PITCH_PRESETS } from '@/domain/tuning/referencePitch';
import { useSession, useSessionActions } from '@/session/useSession';

export function ReferencePitchSheet({ onClose }: { onClose: () => void }): ReactElement {
  const referencePitchHz = useSession((state) => state.referencePitchHz);
  const { setReferencePitch } = useSessionActions();
  const showToast = useToast();
  const { min, max } = REFERENCE_PITCH_RANGE_HZ;

  const submitText = (text: string): string | null => {
    const typedHz = parseReferencePitchHz(text);
    if (typedHz === null) return 'Enter a frequency, such as 440 or 415.3.';
    setReferencePitch(typedHz);
    if (typedHz < min || typedHz > max) {
      showToast({
        message: `Set to ${clampReferencePitchHz(typedHz)} Hz. The range is ${min} to ${max} Hz.`,
      });
    }
    return null;
  };
  const choosePreset = (frequencyHz: number): void => {
    setReferencePitch(frequencyHz);
    onClose();
  };

  return (
    <PromptSheet
      title="Reference pitch"
      label="Frequency of A4 in Hz"
      hint={`From ${min} to ${max} Hz`}
      initialValue={referencePitchHz.toFixed(1)}
      inputMode="decimal"
      confirmLabel="Set"
      testID="reference-pitch-sheet"
      onSubmit={submitText}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Common reference pitches" style={styles.presets}>
        {REFERENCE_PITCH_PRESETS.map(({ frequencyHz, name }) => (
          <Touchable
            key={frequencyHz}
            role="radio"
            label={`${frequencyHz} Hz, ${name}`}
            aria-checked={frequencyHz === referencePitchHz}
            testID={`reference-preset-${frequencyHz}`}
            style={styles.preset}
            onPress={() => choosePreset(frequencyHz)}
          >
            <Text variant="heading" color={frequencyHz === referencePitchHz ? 'accent' : 'text'}>
              {frequencyHz}
            </Text>
            <Text variant="caption" color="textSecondary">
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
    </PromptSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.control,
  },
});
