import type { ReactElement } from 'react';
import Svg, { Line, Text } from 'react-native-svg';

import type { Size } from '@/domain/geometry';
import { getFrequencyX } from '@/domain/graphs/filter';

import { colors, fonts, textVariants } from '../theme';
import { isThumbnail } from './Plot';

const GRID_LINES = [
  { frequencyHz: 100, label: '100 Hz' },
  { frequencyHz: 1000, label: '1 kHz' },
  { frequencyHz: 10000, label: '10 kHz' },
];
const LABEL_ROW_HEIGHT = 18;
const LABEL_BASELINE_Y = 13;
/** A lower graph needs its whole height for the curve. */
const MIN_LABELED_HEIGHT = 72;

/** Returns the part of a graph of `size` that lies above its FrequencyLabels. */
export function getFrequencyPlotSize(size: Size): Size {
  const hasLabels = !isThumbnail(size) && size.height >= MIN_LABELED_HEIGHT;
  return { width: size.width, height: size.height - (hasLabels ? LABEL_ROW_HEIGHT : 0) };
}

/** Lines for the inside of a Plot over frequency. */
export function FrequencyGrid(size: Size): ReactElement[] | null {
  if (isThumbnail(size)) return null;
  return GRID_LINES.map(({ frequencyHz }) => {
    const x = getFrequencyX(frequencyHz, size);
    return <Line key={frequencyHz} x1={x} x2={x} y1={0} y2={size.height} stroke={colors.control} />;
  });
}

/** The row below a Plot that names the lines of its FrequencyGrid. */
export function FrequencyLabels(size: Size): ReactElement {
  return (
    <Svg testID="frequency-labels" width={size.width} height={LABEL_ROW_HEIGHT} aria-hidden>
      <Line x1={0} x2={size.width} y1={0.5} y2={0.5} stroke={colors.control} />
      {GRID_LINES.map(({ frequencyHz, label }) => (
        <Text
          key={frequencyHz}
          x={getFrequencyX(frequencyHz, size)}
          y={LABEL_BASELINE_Y}
          textAnchor="middle"
          fill={colors.textTertiary}
          fontFamily={fonts.regular}
          fontSize={textVariants.caption.fontSize}
        >
          {label}
        </Text>
      ))}
    </Svg>
  );
}
