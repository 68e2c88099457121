import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { colors, radius, spacing } from '@/components/theme';
import { formatReferenceLabel } from '@/domain/tuning/pitch';
import { selectAudibleTuning } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

/** Like the sound's name beside it, its text keeps its size, since scaling would only truncate it. */
export function TuningButton({ onPress }: { onPress: () => void }): ReactElement {
  const tuning = useSession(selectAudibleTuning);
  const referenceLabel = useSession((state) =>
    formatReferenceLabel(selectAudibleTuning(state), state.referencePitchHz),
  );
  return (
    <Touchable
      label={`${tuning.name}, ${referenceLabel}. Choose a tuning`}
      testID="tuning-button"
      style={styles.button}
      onPress={onPress}
    >
      <View style={styles.pill}>
        <View style={styles.wheel}>
          <PitchWheel tuning={tuning} size={22} />
        </View>
        <Text variant="button" allowFontScaling={false} numberOfLines={1} style={styles.name}>
          {tuning.name}
        </Text>
        <Text
          variant="button"
          allowFontScaling={false}
          style={styles.reference}
        >{`\u00a0· ${referenceLabel}`}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // In a row with the sound's name, these bounds keep either long name from truncating a short one.
  button: { flexShrink: 1, minWidth: 152, maxWidth: 240 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  wheel: { marginRight: spacing.sm },
  name: { flexShrink: 1 },
  reference: { flexShrink: 0 },
});
