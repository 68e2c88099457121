import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { colors, radius, spacing } from '@/components/theme';
import { formatReferenceLabel } from '@/domain/tuning/pitch';
import { selectAudibleTuning } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

/** A longer name is above the reference pitch. A short view's header has the sound's name in the same row. */
const MAX_INLINE_NAME_LENGTHS = { short: 6, phone: 12, tablet: 17 };

/** Like the sound's name beside it, its text keeps its size, since scaling would only truncate it. */
export function TuningButton({ onPress }: { onPress: () => void }): ReactElement {
  const { isShort, isTablet } = useLayoutClass();
  const tuning = useSession(selectAudibleTuning);
  const referenceLabel = useSession((state) =>
    formatReferenceLabel(selectAudibleTuning(state), state.referencePitchHz),
  );
  const tallMaxLength = isTablet ? MAX_INLINE_NAME_LENGTHS.tablet : MAX_INLINE_NAME_LENGTHS.phone;
  const isStacked = tuning.name.length > (isShort ? MAX_INLINE_NAME_LENGTHS.short : tallMaxLength);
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
        <View style={isStacked ? styles.stackedTexts : styles.inlineTexts}>
          <Text
            variant={isStacked ? 'label' : 'button'}
            allowFontScaling={false}
            numberOfLines={1}
            testID="tuning-name"
            style={isStacked ? styles.stackedName : styles.inlineName}
          >
            {tuning.name}
          </Text>
          <Text
            variant={isStacked ? 'caption' : 'button'}
            color={isStacked ? 'textSecondary' : 'text'}
            allowFontScaling={false}
          >
            {isStacked ? referenceLabel : `\u00a0· ${referenceLabel}`}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // In a row with the sound's name, these bounds keep either long name from truncating a short one.
  button: { flexShrink: 1, minWidth: 152, maxWidth: 240 },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  wheel: { marginRight: spacing.sm },
  inlineTexts: { flexShrink: 1, flexDirection: 'row' },
  inlineName: { flexShrink: 1 },
  stackedTexts: { flexShrink: 1, marginHorizontal: -2 },
  stackedName: { letterSpacing: -0.3 },
});
