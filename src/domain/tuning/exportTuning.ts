import { formatScale } from './scala/formatScale';
import { parseScale } from './scala/parseScale';
import type { Tuning } from './tuningType';
import { createFileName } from '../fileName';

export interface ExportedFile {
  fileName: string;
  text: string;
}

/** The notation of degrees 1..N, as the tuning's .scl text has them. */
export function listPitchNotations({ id, sclText }: Tuning): string[] {
  const scaleFile = parseScale(sclText);
  if ('code' in scaleFile) throw new Error(`Tuning id=${id} has invalid sclText: code=${scaleFile.code}`);
  return scaleFile.pitches.map(({ notation }) => notation);
}

/** Writes the scale in the strict form that any Scala reader accepts, whatever its source looked like. */
export function exportScale(tuning: Tuning): ExportedFile {
  const fileName = createFileName(tuning.name, 'scl');
  return {
    fileName,
    text: `! ${fileName}\n!\n${formatScale(tuning.description, listPitchNotations(tuning))}`,
  };
}

/** Named like the scale's file, so that an import pairs them. Null if the tuning has no mapping. */
export function exportMapping({ name, kbmText }: Tuning): ExportedFile | null {
  return kbmText === null ? null : { fileName: createFileName(name, 'kbm'), text: kbmText };
}
