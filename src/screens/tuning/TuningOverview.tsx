import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useSize } from '@/components/common/useSize';
import { useHeldSteps } from '@/components/keyboard/useHeldSteps';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { spacing } from '@/components/theme';
import { listTuningFacts } from '@/domain/tuning/guide/facts';
import { isSameVersion, type Tuning } from '@/domain/tuning/tuning';
import { selectAudibleTuning } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

interface TuningOverviewProps {
  tuning: Tuning;
  /** Without room for a labeled wheel, the overview is compact: a small wheel, and two columns of facts. */
  availableHeight?: number;
  /** Highlighted unless the user is holding notes in this tuning. */
  activeSteps?: readonly number[];
}

const COMPACT_WHEEL_SIZE = 84;
const MIN_LABELED_WHEEL_SIZE = 168;
const MAX_WHEEL_SIZE = 300;
const MIN_HEIGHT_FOR_LARGE_FACTS = 270;

/** The wheel beside the step count, step size, period and root frequency. The wheel yields width to the facts. */
export function TuningOverview({
  tuning,
  availableHeight = 0,
  activeSteps,
}: TuningOverviewProps): ReactElement {
  const referencePitchHz = useSession((state) => state.referencePitchHz);
  const isAudible = useSession((state) => isSameVersion(selectAudibleTuning(state), tuning));
  const [heldSteps, setHeldSteps] = useState<number[]>([]);
  useHeldSteps(tuning, setHeldSteps);
  const [wheelFrame, handleWheelLayout] = useSize();
  const isCompact = availableHeight < MIN_LABELED_WHEEL_SIZE;
  const maxWheelSize = isCompact ? COMPACT_WHEEL_SIZE : Math.min(availableHeight, MAX_WHEEL_SIZE);
  return (
    <View style={styles.overview}>
      <View style={[styles.wheel, { width: maxWheelSize }]} onLayout={handleWheelLayout}>
        {wheelFrame.width > 0 && (
          <PitchWheel
            tuning={tuning}
            size={wheelFrame.width}
            activeSteps={isAudible && heldSteps.length > 0 ? heldSteps : activeSteps}
            isDetailed={!isCompact}
          />
        )}
      </View>
      <View style={isCompact ? styles.compactFacts : styles.facts}>
        {listTuningFacts(tuning, referencePitchHz).map(({ id, label, value }) => (
          <View key={id} accessible style={isCompact && styles.compactFact}>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
            <Text
              variant={availableHeight < MIN_HEIGHT_FOR_LARGE_FACTS ? 'heading' : 'title'}
              testID={`fact-${id}`}
            >
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  wheel: { flexShrink: 1, aspectRatio: 1 },
  facts: { maxWidth: '50%', rowGap: spacing.xs },
  compactFacts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  compactFact: { minWidth: '50%' },
});
