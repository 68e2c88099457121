import { BUILT_IN_TUNINGS, findBuiltInTuning } from './builtInTunings';
import { createLabels, isRootedOnC } from './labels';
import type { MappedScale } from './pitch';
import { parseMapping } from './scala/parseMapping';
import { parseScale } from './scala/parseScale';
import type { ScalaError } from './scala/scalaError';
import { areScalesEqual } from './scale';
import type { Tuning, TuningSource } from './tuningType';

export type { Tuning, TuningSource };

export type TuningResult = { tuning: Tuning; error?: undefined } | { tuning?: undefined; error: ScalaError };

/** A scale with the pitches of a built-in tuning takes its conventional labels. */
function chooseLabels(scale: MappedScale): readonly string[] {
  const builtInTuning = BUILT_IN_TUNINGS.find((tuning) => areScalesEqual(tuning, scale));
  return builtInTuning && isRootedOnC(scale) ? builtInTuning.labels : createLabels(scale);
}

/** Parses the Scala texts. Never throws: any text yields a tuning or an error with a line number. */
export function createTuning({ id, name, sclText, kbmText, sourceFile }: TuningSource): TuningResult {
  const scaleFile = parseScale(sclText);
  if ('code' in scaleFile) return { error: { ...scaleFile, format: 'scl' } };
  const mapping = kbmText === null ? null : parseMapping(kbmText);
  if (mapping && 'code' in mapping) return { error: { ...mapping, format: 'kbm' } };

  const degreeCents = scaleFile.pitches.map(({ cents }) => cents);
  return {
    tuning: {
      id,
      name,
      description: scaleFile.description,
      isBuiltIn: findBuiltInTuning(id) !== undefined,
      sclText,
      kbmText,
      sourceFile,
      degreeCents,
      mapping,
      labels: chooseLabels({ degreeCents, mapping }),
    },
  };
}

/** Parses a source that is known to be valid, such as a variant of an existing tuning. */
export function createValidTuning(source: TuningSource): Tuning {
  const { tuning, error } = createTuning(source);
  if (error)
    throw new Error(`Tuning id=${source.id} is invalid: code=${error.code}, line=${error.lineNumber}`);
  return tuning;
}

/** Equal for two tunings whose files differ only in name, comments, spacing, line ends or encoding. */
export function computeContentKey({ description, degreeCents, mapping }: Tuning): string {
  return JSON.stringify([description, degreeCents, mapping]);
}

/** A preset keeps its own copy of a tuning, which may predate a change to the library's row. */
export function isSameVersion(first: TuningSource, second: TuningSource): boolean {
  return first.id === second.id && first.sclText === second.sclText && first.kbmText === second.kbmText;
}
