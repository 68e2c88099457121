import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';

/** Decodes a text file of unknown encoding. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(detect(bytes) ?? 'utf-8').decode(bytes);
}
