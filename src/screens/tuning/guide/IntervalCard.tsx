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

  const hasComparison = tuning.id !== '12-tet';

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
    const tunedOffset = formatCentsOffset(tunedCents - pureCents);
    const equalTemperedOffset = formatCentsOffset(equalTemperedCents - pureCents);
    const label = `Play ${name} ${ratio}, ${tunedOffset} from pure`;
    return (
      <PlayableRow
        key={ratio}
        title={name}
        detail={ratio}
        values={hasComparison ? [tunedOffset, equalTemperedOffset] : [tunedOffset]}
        label={hasComparison ? `${label}, ${equalTemperedOffset} in 12-TET` : label}
        isActive={ratio === selection.ratio}
        testID={`interval-${ratio}`}
        onPress={() => playVersion(ratio, selection.version)}
      />
    );
  };

  const columnTitle = tuning.name.length <= MAX_COLUMN_TITLE_LENGTH ? tuning.name : 'Here';
  return (
    <Card testID="interval-card">
      <TableHeader title="Distance from pure" columnTitles={hasComparison ? [columnTitle, '12-TET'] : []} />
      {ratios.map((ratio) => renderRow(compareInterval(tuning, ratio)))}
      <Segmented
        label="Version to hear"
        options={VERSIONS.filter(({ value }) => hasComparison || value !== 'equalTemperedCents')}
        value={selection.version}
        testID="interval-version"
        onChange={(version) => playVersion(selection.ratio ?? ratios[0], version)}
      />
      <Text variant="secondary" color="textTertiary" style={styles.note}>
        Tap an interval, then compare its versions. The further from pure, the faster it beats. A half step is
        100¢.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
