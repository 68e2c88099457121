import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { computePeriodColor } from '@/components/pitch/pitchColor';
import type { Size } from '@/domain/geometry';
import { clamp } from '@/domain/math';
import { ROLL_COLUMN_COUNT, ROLL_ROW_COUNT, type RollBar } from '@/domain/take/pianoRoll';

const BAR_HEIGHT_FRACTION = 0.06;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 8;
/** Separates a note from its repetition. */
const BAR_GAP = 1;

interface PianoRollProps extends Size {
  bars: readonly RollBar[];
}

/** Draws all bars of one color as one path, so that a dense take needs few views. */
export const PianoRoll = memo(function PianoRoll({ bars, width, height }: PianoRollProps): ReactElement {
  const barHeight = clamp(height * BAR_HEIGHT_FRACTION, MIN_BAR_HEIGHT, MAX_BAR_HEIGHT);
  const capRadius = barHeight / 2;
  const columnWidth = (width - barHeight) / ROLL_COLUMN_COUNT;
  const rowHeight = (height - barHeight) / (ROLL_ROW_COUNT - 1);

  const pathByFraction = new Map<number, string>();
  for (const [row, startColumn, endColumn, periodFraction] of bars) {
    const x = capRadius + startColumn * columnWidth;
    const y = height - capRadius - row * rowHeight;
    // The round caps add barHeight to the length.
    const length = Math.max(0.1, (endColumn - startColumn) * columnWidth - barHeight - BAR_GAP);
    const segment = `M${x.toFixed(1)} ${y.toFixed(1)}h${length.toFixed(1)}`;
    pathByFraction.set(periodFraction, (pathByFraction.get(periodFraction) ?? '') + segment);
  }

  return (
    <Svg width={width} height={height} fill="none" strokeWidth={barHeight} strokeLinecap="round" aria-hidden>
      {[...pathByFraction].map(([periodFraction, path]) => (
        <Path key={periodFraction} d={path} stroke={computePeriodColor(periodFraction)} />
      ))}
    </Svg>
  );
});
