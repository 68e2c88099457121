import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { spacing } from '@/components/theme';
import { listTuningFacts } from '@/domain/tuning/guide/facts';
import type { Tuning } from '@/domain/tuning/tuning';
import { useSession } from '@/session/useSession';

interface TuningOverviewProps {
  tuning: Tuning;
  wheelSize: number;
  activeSteps?: readonly number[];
}

/** Below this size the facts are set in two columns, so that they are no taller than the wheel. */
const MIN_SINGLE_COLUMN_SIZE = 180;
const MIN_DETAILED_WHEEL_SIZE = 150;

/** The wheel beside the step count, step size, period and root frequency. */
export function TuningOverview({ tuning, wheelSize, activeSteps }: TuningOverviewProps): ReactElement {
  const referencePitchHz = useSession((state) => state.referencePitchHz);
  const isCompact = wheelSize < MIN_SINGLE_COLUMN_SIZE;
  return (
    <View style={styles.overview}>
      <PitchWheel
        tuning={tuning}
        size={wheelSize}
        activeSteps={activeSteps}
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
  facts: { flex: 1, rowGap: spacing.xs },
  compactFacts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  compactFact: { width: '50%' },
});
