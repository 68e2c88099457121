import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PageTitle } from '@/components/common/PageTitle';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { colors, radius, spacing } from '@/components/theme';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { formatCentsOffset } from '@/domain/tuning/cents';
import {
  DIVISION_CHOICES,
  DIVISION_INTRODUCTION,
  DIVISION_KEYBOARD_NOTE,
  DIVISION_RATIOS,
  type DivisionChoice,
} from '@/domain/tuning/guide/divisionChoices';
import { compareInterval, computeErrorCents, type PureRatio } from '@/domain/tuning/guide/intervals';

import { GuideSection } from './GuideSection';
import { TableHeader, VALUE_COLUMN_WIDTH } from './PlayableRow';
import { pageStyles } from '../pageStyles';
import { useAudition } from '../useAudition';
import { UseTuningButton } from '../UseTuningButton';

const WHEEL_SIZE = 56;
const COMPARED_TUNINGS = DIVISION_CHOICES.map(({ tuningId }) => getBuiltInTuning(tuningId));

function ChoiceCard({ tuningId, headline, advice, triadSteps }: DivisionChoice): ReactElement {
  const { playPhrase } = useAudition();
  const tuning = getBuiltInTuning(tuningId);
  return (
    <Card style={styles.card}>
      <View style={styles.cardTitle}>
        <PitchWheel tuning={tuning} size={WHEEL_SIZE} activeSteps={triadSteps} />
        <View style={pageStyles.fill}>
          <Text role="heading" variant="title">
            {tuning.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {headline}
          </Text>
        </View>
        <UseTuningButton tuning={tuning} />
      </View>
      <Text>{advice}</Text>
      <Button
        label="Hear C major"
        icon={Play}
        testID={`play-triad-${tuningId}`}
        onPress={() => playPhrase(tuning, [triadSteps])}
      />
    </Card>
  );
}

function ComparisonRow({ ratio }: { ratio: PureRatio }): ReactElement {
  const { playInterval } = useAudition();
  const intervals = COMPARED_TUNINGS.map((tuning) => compareInterval(tuning, ratio));
  const smallestErrorCents = Math.min(...intervals.map(computeErrorCents));
  return (
    <View style={pageStyles.row}>
      <Text style={pageStyles.fill}>
        {intervals[0].name} <Text color="textSecondary">{ratio}</Text>
      </Text>
      {COMPARED_TUNINGS.map((tuning, index) => {
        const interval = intervals[index];
        const offsetText = formatCentsOffset(interval.tunedCents - interval.pureCents);
        const isPurest = computeErrorCents(interval) === smallestErrorCents;
        return (
          <Touchable
            key={tuning.id}
            label={`Play ${interval.name} in ${tuning.name}, ${offsetText} from pure`}
            testID={`compare-${tuning.id}-${ratio}`}
            style={styles.cell}
            onPress={() => playInterval(tuning, interval.tunedCents)}
          >
            <Text
              variant={isPurest ? 'button' : 'secondary'}
              color={isPurest ? 'accent' : 'textSecondary'}
              isNumeric
            >
              {offsetText}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Advice on choosing among 19, 24 and 31 equal divisions. */
export function DivisionsPage({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <View testID="divisions-page" style={pageStyles.fill}>
      <PageTitle title="19, 24 or 31?" onBack={onBack} />
      <ScrollView contentContainerStyle={[pageStyles.column, pageStyles.stack]}>
        <Text color="textSecondary">{DIVISION_INTRODUCTION}</Text>
        {DIVISION_CHOICES.map((choice) => (
          <ChoiceCard key={choice.tuningId} {...choice} />
        ))}
        <Card style={styles.card}>
          <TableHeader
            title="From pure"
            textAlign="center"
            columnTitles={COMPARED_TUNINGS.map(({ name }) => name)}
          />
          {DIVISION_RATIOS.map((ratio) => (
            <ComparisonRow key={ratio} ratio={ratio} />
          ))}
          <Text variant="secondary" color="textTertiary">
            Tap a number to hear that interval. The purest of each row is in bold.
          </Text>
        </Card>
        <GuideSection title="On a MIDI keyboard" text={DIVISION_KEYBOARD_NOTE} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  cardTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: {
    minWidth: VALUE_COLUMN_WIDTH,
    alignItems: 'center',
    borderRadius: radius.inset,
    backgroundColor: colors.control,
  },
});
