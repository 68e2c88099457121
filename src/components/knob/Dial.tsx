import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { createArcPath, createLinePath, getCirclePoint } from '@/domain/graphs/path';
import { clamp } from '@/domain/math';
import type { ModulationRange } from '@/domain/patch/modulationRange';

import { colors, type ColorName } from '../theme';

// Lengths are in the units of the view box.
export const DIAL_VIEW_SIZE = 64;
export const RING_RADIUS = 29;
const CENTER = DIAL_VIEW_SIZE / 2;
const TRACK_RADIUS = 22.5;
const TRACK_WIDTH = 4.5;
const BODY_RADIUS = 16;
const POINTER_RADII = [6, 12.5];
const SWEEP_DEGREES = 270;

export function getDialAngle(normalizedValue: number): number {
  return (clamp(normalizedValue, 0, 1) - 0.5) * SWEEP_DEGREES;
}

function createDialArc(radius: number, firstValue: number, secondValue: number): string {
  return createArcPath(CENTER, radius, getDialAngle(firstValue), getDialAngle(secondValue));
}

const TRACK_PATH = createDialArc(TRACK_RADIUS, 0, 1);

interface DialProps {
  size: number;
  color: ColorName;
  normalizedValue: number;
  /** Normalized value at which the colored arc starts. */
  fillOrigin: number;
  modulationRanges: readonly ModulationRange[];
  isActive: boolean;
}

/** The picture of a knob, with a ring for the range of each modulation source over a gray one for their sum. */
export function Dial({
  size,
  color,
  normalizedValue,
  fillOrigin,
  modulationRanges,
  isActive,
}: DialProps): ReactElement {
  const pointerPoints = POINTER_RADII.map((radius) =>
    getCirclePoint(CENTER, radius, getDialAngle(normalizedValue)),
  );
  const addOffsets = (end: 'minOffset' | 'maxOffset'): number =>
    modulationRanges.reduce((sum, range) => sum + range[end], normalizedValue);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${DIAL_VIEW_SIZE} ${DIAL_VIEW_SIZE}`}
      fill="none"
      strokeLinecap="round"
    >
      <Path d={TRACK_PATH} stroke={colors.line} strokeWidth={TRACK_WIDTH} />
      <Path
        d={createDialArc(TRACK_RADIUS, fillOrigin - 0.001, normalizedValue + 0.001)}
        stroke={colors[color]}
        strokeWidth={TRACK_WIDTH}
      />
      <Circle cx={CENTER} cy={CENTER} r={BODY_RADIUS} fill={isActive ? colors.selected : colors.line} />
      <Path d={createLinePath(pointerPoints)} stroke={colors.text} strokeWidth={2.5} />
      {modulationRanges.length > 1 && (
        <Path
          d={createDialArc(RING_RADIUS, addOffsets('minOffset'), addOffsets('maxOffset'))}
          stroke={colors.textDisabled}
          strokeWidth={2}
        />
      )}
      {modulationRanges.map(({ kind, minOffset, maxOffset }, index) => (
        <Path
          key={index}
          testID={`modulation-ring-${kind}`}
          d={createDialArc(RING_RADIUS, normalizedValue + minOffset, normalizedValue + maxOffset)}
          stroke={colors[kind]}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
