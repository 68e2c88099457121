import type { ParameterOption } from './parameterOptions';

export type Section =
  | 'osc1'
  | 'osc2'
  | 'noise'
  | 'unison'
  | 'fm'
  | 'filter'
  | 'env1'
  | 'env2'
  | 'env3'
  | 'lfo1'
  | 'lfo2'
  | 'drive'
  | 'phaser'
  | 'chorus'
  | 'delay'
  | 'reverb'
  | 'compressor'
  | 'limiter'
  | 'arp'
  | 'macros'
  | 'output';

/** `percent` displays 0..1 as 0..100%, `level` displays a linear gain in dB. */
export const UNITS = [
  'none',
  'percent',
  'level',
  'pan',
  'hertz',
  'seconds',
  'decibels',
  'cents',
  'semitones',
  'octaves',
  'ratio',
  'bpm',
] as const;
export type Unit = (typeof UNITS)[number];

export const PARAMETER_KINDS = ['continuous', 'integer', 'toggle', 'choice'] as const;

export interface ParameterDefinition<Id extends string = string> {
  readonly id: Id;
  /** Permanent number under which hosts, takes and saved state refer to the parameter. */
  readonly address: number;
  readonly section: Section;
  /** Unique name, for a host's parameter list and the modulation matrix. */
  readonly name: string;
  /** Short name, for a control inside its section. */
  readonly label: string;
  readonly kind: (typeof PARAMETER_KINDS)[number];
  readonly min: number;
  readonly max: number;
  readonly default: number;
  readonly unit: Unit;
  /** The normalized value is linear in log(value + logarithmicOffset); null selects a linear scale. */
  readonly logarithmicOffset: number | null;
  readonly options: readonly ParameterOption[];
  readonly automatable: boolean;
}

export type ParameterRange = Omit<ParameterDefinition, 'id' | 'address' | 'section' | 'name' | 'label'>;

/** Keeps a logarithmic range that starts at 0 s finite. */
const ZERO_MINIMUM_OFFSET = 0.02;

export function defineContinuous(unit: Unit, min: number, max: number, defaultValue: number): ParameterRange {
  const isLogarithmic = unit === 'hertz' || unit === 'seconds' || unit === 'ratio';
  const offset = min === 0 ? ZERO_MINIMUM_OFFSET : 0;
  const logarithmicOffset = isLogarithmic ? offset : null;
  return {
    kind: 'continuous',
    unit,
    min,
    max,
    default: defaultValue,
    logarithmicOffset,
    options: [],
    automatable: true,
  };
}

export function definePercent(defaultValue: number): ParameterRange {
  return defineContinuous('percent', 0, 1, defaultValue);
}

export function defineInteger(unit: Unit, min: number, max: number, defaultValue: number): ParameterRange {
  return { ...defineContinuous(unit, min, max, defaultValue), kind: 'integer' };
}

export function defineToggle(defaultValue: 0 | 1): ParameterRange {
  return { ...defineContinuous('none', 0, 1, defaultValue), kind: 'toggle' };
}

export function defineChoice<Option extends ParameterOption>(
  options: readonly Option[],
  defaultId: Option['id'],
): ParameterRange {
  const defaultIndex = options.findIndex((option) => option.id === defaultId);
  return { ...defineContinuous('none', 0, options.length - 1, defaultIndex), kind: 'choice', options };
}

export function disableAutomation(range: ParameterRange): ParameterRange {
  return { ...range, automatable: false };
}

type ParameterRow<Id extends string> = readonly [
  address: number,
  id: Id,
  label: string,
  range: ParameterRange,
];

/** Each parameter's name is `namePrefix` followed by its label. */
export function defineSection<const Id extends string>(
  section: Section,
  namePrefix: string,
  rows: readonly ParameterRow<Id>[],
): ParameterDefinition<Id>[] {
  return rows.map(([address, id, label, range]) => {
    const name = namePrefix === '' ? label : `${namePrefix} ${label.toLowerCase()}`;
    return { id, address, section, name, label, ...range };
  });
}
