import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useHeldSteps } from '@/components/keyboard/useHeldSteps';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import { VoiceBadge } from '@/components/VoiceBadge';
import { describeChord, type ChordDescription } from '@/domain/chord/describeChord';
import type { Tuning } from '@/domain/tuning/tuning';
import { selectAudibleTuning } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { GestureHints } from './GestureHints';
import { Scope } from './Scope';

const NO_CHORD: ChordDescription = { title: 'Play a chord', detail: 'See its ratio' };
/** From this card height, the wheel has room for labels. */
const DETAILED_HEIGHT = 190;

function useHeldChord(): { tuning: Tuning; steps: number[]; chord: ChordDescription } {
  const tuning = useSession(selectAudibleTuning);
  const referencePitchHz = useSession((state) => state.referencePitchHz);
  const [steps, setSteps] = useState<number[]>([]);
  useHeldSteps(tuning, setSteps);
  const chord = useMemo(
    () => describeChord(tuning, referencePitchHz, steps) ?? NO_CHORD,
    [tuning, referencePitchHz, steps],
  );
  return { tuning, steps, chord };
}

/** The pitch wheel, chord readout, voice badge and scope. */
export function MonitorCard({ height }: { height: number }): ReactElement {
  const { tuning, steps, chord } = useHeldChord();
  const isDetailed = height >= DETAILED_HEIGHT;
  return (
    <Card style={[styles.card, isDetailed && styles.detailedCard, { height }]}>
      <PitchWheel
        tuning={tuning}
        size={height - 2 * spacing.sm}
        activeSteps={steps}
        isDetailed={isDetailed}
        testID="play-pitch-wheel"
      />
      <View style={styles.cardContent}>
        <View style={styles.titleRow}>
          <Text
            variant={isDetailed ? 'title' : 'heading'}
            color={steps.length > 0 ? 'text' : 'textSecondary'}
            numberOfLines={1}
            testID="chord-title"
            style={styles.title}
          >
            {chord.title}
          </Text>
          <VoiceBadge />
        </View>
        <Text
          variant={isDetailed ? 'body' : 'secondary'}
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          testID="chord-detail"
        >
          {chord.detail}
        </Text>
        <Scope />
        <GestureHints />
      </View>
    </Card>
  );
}

/** The pitch wheel and chord readout at the height of a button. */
export function MonitorStrip(): ReactElement {
  const { tuning, steps, chord } = useHeldChord();
  return (
    <View style={styles.strip}>
      <PitchWheel tuning={tuning} size={TOUCH_TARGET_SIZE} activeSteps={steps} testID="play-pitch-wheel" />
      <View style={styles.title}>
        <Text
          variant="button"
          color={steps.length > 0 ? 'text' : 'textSecondary'}
          numberOfLines={1}
          testID="chord-title"
        >
          {chord.title}
        </Text>
        <Text
          variant="label"
          color="textTertiary"
          numberOfLines={1}
          ellipsizeMode="middle"
          testID="chord-detail"
        >
          {chord.detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  detailedCard: { gap: spacing.md, paddingRight: spacing.lg },
  cardContent: { flex: 1, paddingVertical: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  strip: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
