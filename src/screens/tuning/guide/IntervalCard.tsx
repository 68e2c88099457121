import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';
import { formatCentsOffset } from '@/domain/tuning/cents';
import { compareInterval, type IntervalComparison, type PureRatio } from '@/domain/tuning/guide/intervals';
import type { Tuning } from '@/domain/tuning/tuning';

import { PlayableRow, TableHeader } from './PlayableRow';
import { useAudition } from '../useAudition';

const VERSIONS = [
  { value: 'tunedCents', label: 'This tuning' },
  { value: 'pureCents', label: 'Pure' },
  { value: 'equalTemperedCents', label: '12-TET' },
] as const;
type Version = (typeof VERSIONS)[number]['value'];

const MAX_COLUMN_TITLE_LENGTH = 7;

interface IntervalCardProps {
  tuning: Tuning;
  ratios: readonly PureRatio[];
  onPlay: (steps: number[]) => void;
}

/** Each interval's distance from pure, playable as tuned, pure or in 12-TET. */
export function IntervalCard({ tuning, ratios, onPlay }: IntervalCardProps): ReactElement {
  const { playInterval } = useAudition();
  const [selection, setSelection] = useState<{ ratio: PureRatio | null; version: Version }>({
    ratio: null,
    version: 'tunedCents',
  });

  const playVersion = (ratio: PureRatio, version: Version): void => {
    const interval = compareInterval(tuning, ratio);
    setSelection({ ratio, version });
    playInterval(tuning, interval[version]);
    onPlay([0, interval.step]);
  };

  const renderRow = ({
    ratio,
    name,
    pureCents,
    tunedCents,
    equalTemperedCents,
  }: IntervalComparison): ReactElement => {
    const values = [
      formatCentsOffset(tunedCents - pureCents),
      formatCentsOffset(equalTemperedCents - pureCents),
    ] as const;
    return (
      <PlayableRow
        key={ratio}
        title={name}
        detail={ratio}
        values={values}
        label={`Play ${name} ${ratio}, ${values[0]} from pure, ${values[1]} in 12-TET`}
        isActive={ratio === selection.ratio}
        testID={`interval-${ratio}`}
        onPress={() => playVersion(ratio, selection.version)}
      />
    );
  };

  const isNameShort = tuning.name.length <= MAX_COLUMN_TITLE_LENGTH && tuning.name !== '12-TET';
  return (
    <Card testID="interval-card">
      <TableHeader title="Distance from pure" columnTitles={[isNameShort ? tuning.name : 'Here', '12-TET']} />
      {ratios.map((ratio) => renderRow(compareInterval(tuning, ratio)))}
      <Segmented
        label="Version to hear"
        options={VERSIONS}
        value={selection.version}
        testID="interval-version"
        onChange={(version) => playVersion(selection.ratio ?? ratios[0], version)}
      />
      <Text variant="secondary" color="textTertiary" style={styles.note}>
        Tap an interval, then compare the three. The further from pure, the faster it beats. A half step is
        100¢.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
