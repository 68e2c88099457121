// Turns picked files into tunings. It loads the text decoder and arktype, so import it on demand.

import { describeScalaError } from './scala/describeScalaError';
import { MAX_FILE_BYTE_COUNT } from './scala/lines';
import { createTuning, type Tuning, type TuningSource } from './tuning';
import { deriveTuningName, getFileStem } from './tuningName';
import { parsedTuningSchema } from './tuningSchema';
import { decodeText } from '../text';

export interface ImportFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface ImportFailure {
  fileName: string;
  /** In the user's words. */
  message: string;
}

export interface ImportOutcome {
  tunings: Tuning[];
  failures: ImportFailure[];
}

interface FilePair {
  scaleFile: ImportFile;
  mappingFile?: ImportFile;
}

const TOO_LARGE_MESSAGE = 'This file is larger than 1 MB, far more than any Scala file needs.';
const UNREADABLE_MESSAGE = 'This file couldn’t be read. If it is in a cloud folder, download it first.';
const LONE_MAPPING_MESSAGE =
  'A .kbm file only maps keys to a scale. Pick it together with its .scl file, or add it from that tuning’s guide.';
const AMBIGUOUS_MAPPING_MESSAGE =
  'It isn’t clear which scale this .kbm file belongs to. Give it the same name as its .scl file, or add it from that tuning’s guide.';
const NOT_A_MAPPING_MESSAGE = 'This is a scale, not a keyboard mapping. Pick a .kbm file.';

function hasExtension(file: ImportFile, extension: 'scl' | 'kbm'): boolean {
  return file.name.slice(getFileStem(file.name).length).toLowerCase().startsWith(`.${extension}`);
}

function haveSameStem(first: ImportFile, second: ImportFile): boolean {
  return getFileStem(first.name).toLowerCase() === getFileStem(second.name).toLowerCase();
}

/** Pairs files by name. If that leaves exactly one scale and one mapping, they are a pair too. */
function pairFiles(files: readonly ImportFile[]): { pairs: FilePair[]; unpairedMappingFiles: ImportFile[] } {
  const mappingFiles = files.filter((file) => hasExtension(file, 'kbm'));
  const pairs = files
    .filter((file) => !mappingFiles.includes(file))
    .map((scaleFile) => ({
      scaleFile,
      mappingFile: mappingFiles.find((file) => haveSameStem(file, scaleFile)),
    }));

  const unpairedMappingFiles = mappingFiles.filter(
    (file) => !pairs.some((pair) => pair.mappingFile === file),
  );
  const unmappedPairs = pairs.filter((pair) => !pair.mappingFile);
  if (unmappedPairs.length === 1 && unpairedMappingFiles.length === 1) {
    unmappedPairs[0].mappingFile = unpairedMappingFiles.pop();
  }
  return { pairs, unpairedMappingFiles };
}

async function readText(file: ImportFile): Promise<string | ImportFailure> {
  const tooLarge = { fileName: file.name, message: TOO_LARGE_MESSAGE };
  if (file.byteCount > MAX_FILE_BYTE_COUNT) return tooLarge;
  const bytes = await file.readBytes().catch(() => null);
  if (bytes === null) return { fileName: file.name, message: UNREADABLE_MESSAGE };
  // A document provider may not know the size in advance.
  return bytes.length > MAX_FILE_BYTE_COUNT ? tooLarge : decodeText(bytes);
}

/** Parses `source` with the mapping in `mappingFile`, or with none. */
async function completeTuning(
  source: Omit<TuningSource, 'kbmText'>,
  mappingFile?: ImportFile,
): Promise<Tuning | ImportFailure> {
  const kbmText = mappingFile ? await readText(mappingFile) : null;
  if (kbmText !== null && typeof kbmText !== 'string') return kbmText;

  const { tuning, error } = createTuning({ ...source, kbmText });
  if (error) {
    const fileName = error.format === 'kbm' ? mappingFile?.name : source.sourceFile;
    return { fileName: fileName ?? source.name, message: describeScalaError(error) };
  }
  parsedTuningSchema.assert(tuning);
  return tuning;
}

async function readPair({ scaleFile, mappingFile }: FilePair, id: string): Promise<Tuning | ImportFailure> {
  const sclText = await readText(scaleFile);
  if (typeof sclText !== 'string') return sclText;
  return completeTuning(
    { id, name: deriveTuningName(scaleFile.name), sclText, sourceFile: scaleFile.name },
    mappingFile,
  );
}

/** Reads each scale with its mapping. A faulty file fails its own pair and no other. */
export async function readTunings(
  files: readonly ImportFile[],
  createId: () => string,
): Promise<ImportOutcome> {
  const { pairs, unpairedMappingFiles } = pairFiles(files);
  const outcome: ImportOutcome = { tunings: [], failures: [] };
  for (const pair of pairs) {
    const result = await readPair(pair, createId());
    if ('message' in result) outcome.failures.push(result);
    else outcome.tunings.push(result);
  }
  const message = pairs.length === 0 ? LONE_MAPPING_MESSAGE : AMBIGUOUS_MAPPING_MESSAGE;
  outcome.failures.push(...unpairedMappingFiles.map(({ name }) => ({ fileName: name, message })));
  return outcome;
}

/** `source` with the mapping in `mappingFile` in place of its own. */
export async function readMapping(
  source: TuningSource,
  mappingFile: ImportFile,
): Promise<Tuning | ImportFailure> {
  if (hasExtension(mappingFile, 'scl')) return { fileName: mappingFile.name, message: NOT_A_MAPPING_MESSAGE };
  return completeTuning(source, mappingFile);
}
