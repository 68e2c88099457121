// The envelope's stages as docs/sound-engine.md defines them. The width of a stage is proportional to
// its normalized, that is logarithmic, time, so that 5 ms and 5 s are both visible.
import { createLinePath, getInset, samplePoints } from './path';
import type { Point, Size } from '../geometry';
import { PARAMETER_BY_ID } from '../patch/parameters';
import { normalizeValue } from '../patch/parameterValue';
import type { ParameterValues } from '../patch/patch';

/** Fraction of the width that a stage takes at its longest time. The sustain takes what remains. */
const MAX_STAGE_FRACTION = 0.3;
const CURVE_SEGMENT_COUNT = 20;

export interface EnvelopeValues {
  attackSeconds: number;
  decaySeconds: number;
  sustainLevel: number;
  releaseSeconds: number;
}

export interface EnvelopeLayout {
  start: Point;
  peak: Point;
  sustainStart: Point;
  releaseStart: Point;
  end: Point;
  /** Width of a stage at its longest time. */
  maxStageWidth: number;
}

/** Returns the part of a decay or release that remains at `progress` in [0, 1]. */
export function computeRemainingLevel(progress: number): number {
  return (1 - progress) ** 4;
}

export function computeEnvelopeLayout(values: EnvelopeValues, size: Size): EnvelopeLayout {
  const inset = getInset(size);
  const [left, right, top, bottom] = [inset / 2, size.width - inset / 2, inset, size.height - inset / 2];
  const maxStageWidth = MAX_STAGE_FRACTION * (right - left);
  const attackWidth = maxStageWidth * normalizeValue(PARAMETER_BY_ID.env1AttackSeconds, values.attackSeconds);
  const decayWidth = maxStageWidth * normalizeValue(PARAMETER_BY_ID.env1DecaySeconds, values.decaySeconds);
  const releaseWidth =
    maxStageWidth * normalizeValue(PARAMETER_BY_ID.env1ReleaseSeconds, values.releaseSeconds);
  const sustainY = bottom + values.sustainLevel * (top - bottom);
  return {
    start: { x: left, y: bottom },
    peak: { x: left + attackWidth, y: top },
    sustainStart: { x: left + attackWidth + decayWidth, y: sustainY },
    releaseStart: { x: right - releaseWidth, y: sustainY },
    end: { x: right, y: bottom },
    maxStageWidth,
  };
}

function sampleFall(start: Point, end: Point): Point[] {
  return samplePoints(CURVE_SEGMENT_COUNT, (progress) => ({
    x: start.x + progress * (end.x - start.x),
    y: end.y + computeRemainingLevel(progress) * (start.y - end.y),
  }));
}

export function createEnvelopePath(values: EnvelopeValues, size: Size): string {
  const { start, peak, sustainStart, releaseStart, end } = computeEnvelopeLayout(values, size);
  return createLinePath([start, ...sampleFall(peak, sustainStart), ...sampleFall(releaseStart, end)]);
}

export type EnvelopeId = 'env1' | 'env2' | 'env3';

export function getEnvelopeValues(params: ParameterValues, envelope: EnvelopeId): EnvelopeValues {
  return {
    attackSeconds: params[`${envelope}AttackSeconds`],
    decaySeconds: params[`${envelope}DecaySeconds`],
    sustainLevel: params[`${envelope}SustainLevel`],
    releaseSeconds: params[`${envelope}ReleaseSeconds`],
  };
}
