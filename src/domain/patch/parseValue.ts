import type { ParameterRange, Unit } from './parameterDefinition';
import { constrainValue } from './parameterValue';

export type ParseError = 'notANumber' | 'unknownUnit' | 'outOfRange';
export type ParsedValue = { value: number } | { error: ParseError };

type Conversion = (typedNumber: number) => number;

const keepNumber: Conversion = (typedNumber) => typedNumber;
const convertFromKilo: Conversion = (typedNumber) => typedNumber * 1000;
const convertFromMilli: Conversion = (typedNumber) => typedNumber / 1000;
const convertFromPercent: Conversion = (typedNumber) => typedNumber / 100;
const convertFromLeftPercent: Conversion = (typedNumber) => -typedNumber / 100;
const convertFromDecibels: Conversion = (typedNumber) => 10 ** (typedNumber / 20);

/** Accepted suffixes. A number without one takes the first conversion whose result is in range. */
const CONVERSIONS_BY_UNIT: Record<Unit, readonly (readonly [suffix: RegExp, convert: Conversion])[]> = {
  none: [[/^$/, keepNumber]],
  percent: [[/^%$/, convertFromPercent]],
  level: [
    [/^db$/, convertFromDecibels],
    [/^%$/, convertFromPercent],
  ],
  pan: [
    [/^%?(r|right)?$/, convertFromPercent],
    [/^%?(l|left)$/, convertFromLeftPercent],
  ],
  hertz: [
    [/^hz$/, keepNumber],
    [/^k(hz)?$/, convertFromKilo],
  ],
  seconds: [
    [/^s(ec)?$/, keepNumber],
    [/^ms?$/, convertFromMilli],
  ],
  decibels: [[/^db$/, keepNumber]],
  cents: [[/^(¢|c|ct|cents?)$/, keepNumber]],
  semitones: [
    [/^(st|semitones?)$/, keepNumber],
    [/^(¢|c|ct|cents?)$/, convertFromPercent],
  ],
  octaves: [[/^oct(aves?)?$/, keepNumber]],
  ratio: [[/^:1$/, keepNumber]],
  bpm: [[/^bpm$/, keepNumber]],
};

const ZERO_WORD_BY_UNIT: Partial<Record<Unit, RegExp>> = {
  level: /^(off|-inf|-∞)$/,
  pan: /^c(enter|entre)?$/,
};

const NUMBER_WITH_SUFFIX = /^([+-]?(?:\d+\.?\d*|\.\d+))(\D.*)?$/;

/** Parses a typed value: a number with a decimal point or comma, optionally followed by a unit. */
export function parseValue(parameter: ParameterRange, text: string): ParsedValue {
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(/[−–]/g, '-').replace(',', '.');
  if (ZERO_WORD_BY_UNIT[parameter.unit]?.test(compactText)) return { value: 0 };

  const match = NUMBER_WITH_SUFFIX.exec(compactText);
  if (match === null) return { error: 'notANumber' };
  const [, digits, suffix = ''] = match;

  const candidates = CONVERSIONS_BY_UNIT[parameter.unit]
    .filter(([pattern]) => suffix === '' || pattern.test(suffix))
    .map(([, convert]) => convert(Number(digits)));
  if (candidates.length === 0) return { error: 'unknownUnit' };

  const value = candidates.find((candidate) => candidate >= parameter.min && candidate <= parameter.max);
  return value === undefined ? { error: 'outOfRange' } : { value: constrainValue(parameter, value) };
}
