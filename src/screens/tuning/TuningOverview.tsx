import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useHeldSteps } from '@/components/keyboard/useHeldSteps';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { spacing } from '@/components/theme';
import { listTuningFacts } from '@/domain/tuning/guide/facts';
import { isSameVersion, type Tuning } from '@/domain/tuning/tuning';
import { selectAudibleTuning } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

interface TuningOverviewProps {
  tuning: Tuning;
  wheelSize: number;
  /** Highlighted unless the user is holding notes in this tuning. */
  activeSteps?: readonly number[];
}

/** Below this size the facts are smaller, and form two columns where those fit. */
const MIN_SINGLE_COLUMN_SIZE = 205;
const MIN_DETAILED_WHEEL_SIZE = 150;

/** The wheel beside the step count, step size, period and root frequency. */
export function TuningOverview({ tuning, wheelSize, activeSteps }: TuningOverviewProps): ReactElement {
  const referencePitchHz = useSession((state) => state.referencePitchHz);
  const isAudible = useSession((state) => isSameVersion(selectAudibleTuning(state), tuning));
  const [heldSteps, setHeldSteps] = useState<number[]>([]);
  useHeldSteps(tuning, setHeldSteps);
  const isCompact = wheelSize < MIN_SINGLE_COLUMN_SIZE;
  return (
    <View style={styles.overview}>
      <PitchWheel
        tuning={tuning}
        size={wheelSize}
        activeSteps={isAudible && heldSteps.length > 0 ? heldSteps : activeSteps}
        isDetailed={wheelSize >= MIN_DETAILED_WHEEL_SIZE}
      />
      <View style={[styles.facts, isCompact && styles.compactFacts]}>
        {listTuningFacts(tuning, referencePitchHz).map(({ id, label, value }) => (
          <View key={id} accessible style={isCompact && styles.compactFact}>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
            <Text variant={isCompact ? 'heading' : 'title'} testID={`fact-${id}`}>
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
  facts: { flex: 1, rowGap: spacing.sm },
  compactFacts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  compactFact: { flexBasis: '50%', flexGrow: 1, minWidth: 88 },
});
