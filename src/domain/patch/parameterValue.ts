import { clamp } from '../math';
import type { ParameterRange } from './parameterDefinition';
import { PARAMETER_BY_ID, type ParameterId } from './parameters';

/** Clamps `value` to the parameter's range, and rounds it unless the parameter is continuous. */
export function constrainValue(parameter: ParameterRange, value: number): number {
  'worklet';
  return clamp(parameter.kind === 'continuous' ? value : Math.round(value), parameter.min, parameter.max);
}

/** Maps a value in the parameter's unit to 0..1. */
export function normalizeValue(parameter: ParameterRange, value: number): number {
  'worklet';
  const { min, max, logarithmicOffset: offset } = parameter;
  if (offset === null) return (value - min) / (max - min);
  return Math.log((value + offset) / (min + offset)) / Math.log((max + offset) / (min + offset));
}

/** Maps 0..1 to a constrained value in the parameter's unit. */
export function denormalizeValue(parameter: ParameterRange, normalizedValue: number): number {
  'worklet';
  const { min, max, logarithmicOffset: offset } = parameter;
  const value =
    offset === null
      ? min + normalizedValue * (max - min)
      : (min + offset) * ((max + offset) / (min + offset)) ** normalizedValue - offset;
  return constrainValue(parameter, value);
}

/** Returns the stored value of the option named `optionId`. */
export function getOptionValue(id: ParameterId, optionId: string): number {
  const { options } = PARAMETER_BY_ID[id];
  const index = options.findIndex((option) => option.id === optionId);
  if (index < 0) {
    throw new RangeError(
      `${id}=${optionId} is not one of [${options.map((option) => option.id).join(', ')}]`,
    );
  }
  return index;
}
