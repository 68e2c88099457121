import { Fragment, type ReactElement } from 'react';
import { Line, Text } from 'react-native-svg';

import type { Size } from '@/domain/geometry';
import { getFrequencyX } from '@/domain/graphs/filter';

import { colors, fonts, textVariants } from '../theme';
import { isThumbnail } from './Plot';

const GRID_LINES = [
  { frequencyHz: 100, label: '100' },
  { frequencyHz: 1000, label: '1k' },
  { frequencyHz: 10000, label: '10k' },
];
const LABEL_MARGIN = 5;

/** Labeled lines for the inside of a Plot over frequency. */
export function FrequencyGrid(size: Size): ReactElement[] | null {
  if (isThumbnail(size)) return null;
  return GRID_LINES.map(({ frequencyHz, label }) => {
    const x = getFrequencyX(frequencyHz, size);
    return (
      <Fragment key={label}>
        <Line x1={x} x2={x} y1={0} y2={size.height} stroke={colors.control} />
        <Text
          x={x + LABEL_MARGIN}
          y={size.height - LABEL_MARGIN}
          fill={colors.textTertiary}
          fontFamily={fonts.regular}
          fontSize={textVariants.caption.fontSize}
        >
          {label}
        </Text>
      </Fragment>
    );
  });
}
