import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** Decodes a text file in its most likely encoding among those that TextDecoder supports. Never throws. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = analyse(bytes)
    .map(({ name }) => normalizeEncoding(name))
    .find((name) => name !== null && name !== 'replacement');
  return new TextDecoder(encoding ?? 'utf-8').decode(bytes);
}
