import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { useOpenSheet } from '@/components/common/Overlay';
import { RepeatButton } from '@/components/common/RepeatButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/components/theme';
import { formatKeyName } from '@/domain/tuning/labels';
import { formatFrequencyHz, REFERENCE_PITCH_RANGE_HZ } from '@/domain/tuning/pitch';
import { getReferenceStepHz } from '@/domain/tuning/referencePitch';
import { useSession, useSessionActions } from '@/session/useSession';

import { ReferencePitchSheet } from './ReferencePitchSheet';
import { pageStyles } from '../pageStyles';

export function ReferencePitchCard(): ReactElement {
  const referencePitchHz = useSession((state) => state.referencePitchHz);
  const mapping = useSession((state) => state.tuning.mapping);
  const { setReferencePitch, beginGesture, endGesture } = useSessionActions();
  const openSheet = useOpenSheet();

  const valueText = mapping
    ? `${formatKeyName(mapping.referenceKey)} = ${formatFrequencyHz(mapping.referenceFrequencyHz)}`
    : `A = ${referencePitchHz.toFixed(1)} Hz`;
  const readout = (
    <>
      <Text variant="secondary" color="textSecondary">
        Reference pitch
      </Text>
      <View style={pageStyles.row}>
        <Text variant="title" isNumeric numberOfLines={1} testID="reference-pitch-value" style={styles.value}>
          {valueText}
        </Text>
        {!mapping && <Icon glyph={Pencil} size={14} color="textTertiary" />}
      </View>
    </>
  );
  const repeatProps = { hasBackground: true, onRepeatStart: beginGesture, onRepeatEnd: endGesture };

  return (
    <Card style={styles.card}>
      <View style={pageStyles.row}>
        {mapping ? (
          <View style={pageStyles.fill}>{readout}</View>
        ) : (
          <Touchable
            label={`Reference pitch, ${valueText}`}
            testID="reference-pitch"
            style={pageStyles.fill}
            onPress={() => openSheet((close) => <ReferencePitchSheet onClose={close} />)}
          >
            {readout}
          </Touchable>
        )}
        <RepeatButton
          label="Lower reference pitch"
          icon={Minus}
          disabled={mapping !== null || referencePitchHz <= REFERENCE_PITCH_RANGE_HZ.min}
          testID="reference-pitch-decrease"
          onStep={(repeatCount) => setReferencePitch(referencePitchHz - getReferenceStepHz(repeatCount))}
          {...repeatProps}
        />
        <RepeatButton
          label="Raise reference pitch"
          icon={Plus}
          disabled={mapping !== null || referencePitchHz >= REFERENCE_PITCH_RANGE_HZ.max}
          testID="reference-pitch-increase"
          onStep={(repeatCount) => setReferencePitch(referencePitchHz + getReferenceStepHz(repeatCount))}
          {...repeatProps}
        />
      </View>
      {mapping && (
        <Text variant="secondary" color="textSecondary" testID="reference-pitch-reason">
          Set by this tuning’s .kbm mapping, which you can remove in its guide.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  value: { flexShrink: 1 },
});
