import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Polygon, Text as SvgText } from 'react-native-svg';

import type { Point } from '@/domain/geometry';
import { clamp } from '@/domain/math';
import { OCTAVE_CENTS, SEMITONE_CENTS } from '@/domain/tuning/cents';
import { getStepKind, getStepLabel, hasNoteNames, type LabeledScale } from '@/domain/tuning/labels';
import {
  computePeriodFraction,
  computeStepCents,
  getPeriodCents,
  getStepCount,
  getStepDegree,
} from '@/domain/tuning/scale';

import { computeStepColor } from './pitchColor';
import { colors, fonts } from '../theme';

interface PitchWheelProps {
  tuning: LabeledScale;
  /** Width and height in points. */
  size: number;
  /** Signed steps to highlight and to join with a polygon. */
  activeSteps?: readonly number[];
  /** Adds labels outside the ring and 12-TET ticks inside it. Needs a size of about 150 or more. */
  isDetailed?: boolean;
  testID?: string;
}

interface Ring {
  tuning: LabeledScale;
  radius: number;
}

const LABEL_FONT_SIZE = 12;
const LABEL_OFFSET = 18;
const LABEL_MARGIN = 30;
const MIN_DOT_SPACING = 3.6;
const MIN_LABEL_SPACING = 22;
const MAX_NUMBERED_LABEL_COUNT = 16;
const MAX_TICK_COUNT = 24;
const NO_STEPS: readonly number[] = [];

/** Position relative to the center. Step 0 is at the top and pitch rises clockwise. */
function computePoint(tuning: LabeledScale, cents: number, radius: number): Point {
  const angle = 2 * Math.PI * computePeriodFraction(tuning, cents);
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function computeStepPoint(tuning: LabeledScale, step: number, radius: number): Point {
  return computePoint(tuning, computeStepCents(tuning, step), radius);
}

function listDegrees(tuning: LabeledScale): number[] {
  return tuning.degreeCents.map((_, degree) => degree);
}

/** The active degrees, then the naturals or every nth degree, without any label that would overlap an earlier one. */
function chooseLabeledDegrees(tuning: LabeledScale, activeDegrees: number[], radius: number): number[] {
  const stride = Math.ceil(getStepCount(tuning) / MAX_NUMBERED_LABEL_COUNT);
  const defaultDegrees = listDegrees(tuning).filter((degree) =>
    hasNoteNames(tuning) && getStepCount(tuning) >= 12
      ? getStepKind(tuning, degree) === 'natural'
      : degree % stride === 0,
  );
  const labeledDegrees: number[] = [];
  for (const degree of [...activeDegrees, ...defaultDegrees]) {
    const point = computeStepPoint(tuning, degree, radius);
    const hasRoom = labeledDegrees.every((other) => {
      const otherPoint = computeStepPoint(tuning, other, radius);
      return Math.hypot(point.x - otherPoint.x, point.y - otherPoint.y) >= MIN_LABEL_SPACING;
    });
    if (hasRoom) labeledDegrees.push(degree);
  }
  return labeledDegrees;
}

const DegreeDots = memo(function DegreeDots({ tuning, radius }: Ring): ReactElement {
  const circumference = 2 * Math.PI * radius;
  const stepCount = getStepCount(tuning);
  // Dots that are closer would merge into a line, so a small wheel of many steps draws a sample.
  const dotCount = clamp(Math.floor(circumference / MIN_DOT_SPACING), 1, stepCount);
  const dotRadius = Math.min((circumference / dotCount) * 0.3, 1.3 + radius * 0.04, 5);
  return (
    <G>
      <Circle r={radius} fill="none" stroke={colors.line} strokeWidth={1} />
      {Array.from({ length: dotCount }, (_, index) => {
        const degree = Math.floor((index * stepCount) / dotCount);
        const { x, y } = computeStepPoint(tuning, degree, radius);
        return <Circle key={degree} cx={x} cy={y} r={dotRadius} fill={computeStepColor(tuning, degree)} />;
      })}
    </G>
  );
});

function SemitoneTicks({ tuning, radius }: Ring): ReactElement | null {
  const periodCents = getPeriodCents(tuning) || OCTAVE_CENTS;
  const tickCount = Math.ceil(Math.abs(periodCents) / SEMITONE_CENTS - 0.1);
  if (tickCount > MAX_TICK_COUNT) return null;
  return (
    <G stroke={colors.textTertiary} strokeOpacity={0.6} strokeLinecap="round">
      {Array.from({ length: tickCount }, (_, semitone) => {
        const cents = Math.sign(periodCents) * semitone * SEMITONE_CENTS;
        const inner = computePoint(tuning, cents, radius - 15);
        const outer = computePoint(tuning, cents, radius - 9);
        return <Line key={semitone} x1={inner.x} y1={inner.y} x2={outer.x} y2={outer.y} />;
      })}
    </G>
  );
}

function ActiveChord({ tuning, radius, degrees }: Ring & { degrees: number[] }): ReactElement {
  const points = degrees.map((degree) => ({ degree, ...computeStepPoint(tuning, degree, radius) }));
  points.sort((first, second) => Math.atan2(first.y, first.x) - Math.atan2(second.y, second.x));
  return (
    <G stroke={colors.text}>
      <Polygon
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={colors.text}
        fillOpacity={0.08}
        strokeOpacity={0.75}
        strokeLinejoin="round"
      />
      {points.map(({ degree, x, y }) => (
        <Circle
          key={degree}
          cx={x}
          cy={y}
          r={clamp(radius * 0.09, 2.5, 7)}
          fill={computeStepColor(tuning, degree)}
          strokeWidth={1.5}
        />
      ))}
    </G>
  );
}

function DegreeLabels({ tuning, radius, activeDegrees }: Ring & { activeDegrees: number[] }): ReactElement {
  return (
    <G>
      {chooseLabeledDegrees(tuning, activeDegrees, radius).map((degree) => {
        const { x, y } = computeStepPoint(tuning, degree, radius);
        return (
          <SvgText
            key={degree}
            x={x}
            y={y + LABEL_FONT_SIZE * 0.36}
            textAnchor="middle"
            fontFamily={fonts.semibold}
            fontSize={LABEL_FONT_SIZE}
            fill={activeDegrees.includes(degree) ? colors.text : colors.textSecondary}
          >
            {getStepLabel(tuning, degree)}
          </SvgText>
        );
      })}
    </G>
  );
}

/** One period of a tuning as a ring of colored dots. It is decorative: the caller provides the text. */
export const PitchWheel = memo(function PitchWheel({
  tuning,
  size,
  activeSteps = NO_STEPS,
  isDetailed = false,
  testID,
}: PitchWheelProps): ReactElement {
  const ring = { tuning, radius: size / 2 - (isDetailed ? LABEL_MARGIN : Math.max(2.5, size * 0.065)) };
  const activeDegrees = [...new Set(activeSteps.map((step) => getStepDegree(tuning, step)))];
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      testID={testID}
      aria-hidden
    >
      {isDetailed && <SemitoneTicks {...ring} />}
      <DegreeDots {...ring} />
      {activeDegrees.length > 0 && <ActiveChord {...ring} degrees={activeDegrees} />}
      {isDetailed && (
        <DegreeLabels {...ring} radius={ring.radius + LABEL_OFFSET} activeDegrees={activeDegrees} />
      )}
    </Svg>
  );
});
