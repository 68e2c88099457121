import { findBuiltInTuning } from '../tuning/builtInTunings';
import { createTuning, type Tuning, type TuningSource } from '../tuning/tuning';

/** Every stored format embeds a tuning in this form. */
export function toTuningSource({ id, name, sclText, kbmText, sourceFile }: TuningSource): TuningSource {
  return { id, name, sclText, kbmText, sourceFile };
}

/** Returns null if the stored text is not a valid tuning. */
export function restoreTuning(source: TuningSource): Tuning | null {
  return findBuiltInTuning(source.id) ?? createTuning(source).tuning ?? null;
}
