import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** Without a JIT, chardet takes about 20 ms per kilobyte. */
const SAMPLE_BYTE_COUNT = 16 * 1024;
/** chardet gives this confidence to every multibyte encoding in which a short text is merely valid. */
const NO_EVIDENCE_CONFIDENCE = 10;
/** The encoding of the Scala archive. */
const DEFAULT_ENCODING = 'windows-1252';

/** Decodes a text file in its most likely encoding among those that TextDecoder supports. Never throws. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = analyse(bytes.subarray(0, SAMPLE_BYTE_COUNT))
    .filter(({ confidence }) => confidence > NO_EVIDENCE_CONFIDENCE)
    .map(({ name }) => normalizeEncoding(name))
    .find((name) => name !== null && name !== 'replacement');
  return new TextDecoder(encoding ?? DEFAULT_ENCODING).decode(bytes);
}
