import { BUILT_IN_SCALES, type BuiltInScale, type BuiltInTuningId } from './builtInScales';
import { formatScale } from './scala/formatScale';
import { parseScale } from './scala/parseScale';
import type { Tuning } from './tuningType';

function createBuiltInTuning(id: BuiltInTuningId): Tuning {
  const { name, description, summary = description, pitches, labels }: BuiltInScale = BUILT_IN_SCALES[id];
  const sclText = formatScale(description, pitches);
  const scaleFile = parseScale(sclText);
  if ('code' in scaleFile) throw new Error(`Built-in tuning id=${id} is invalid: code=${scaleFile.code}`);
  return {
    id,
    name,
    description: summary,
    isBuiltIn: true,
    sclText,
    kbmText: null,
    sourceFile: null,
    degreeCents: scaleFile.pitches.map(({ cents }) => cents),
    mapping: null,
    labels: labels.split(' '),
  };
}

const BUILT_IN_IDS = Object.keys(BUILT_IN_SCALES) as BuiltInTuningId[];

export const BUILT_IN_TUNINGS: readonly Tuning[] = BUILT_IN_IDS.map(createBuiltInTuning);

export function getBuiltInTuning(id: BuiltInTuningId): Tuning {
  return BUILT_IN_TUNINGS[BUILT_IN_IDS.indexOf(id)];
}

export function findBuiltInTuning(id: string): Tuning | undefined {
  return BUILT_IN_TUNINGS.find((tuning) => tuning.id === id);
}

export const DEFAULT_TUNING = getBuiltInTuning('12-tet');
