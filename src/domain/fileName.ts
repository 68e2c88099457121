/** File systems allow 255 bytes; a code point takes up to 4, and more where accents are decomposed. */
const MAX_STEM_CODE_POINT_COUNT = 56;
/** expo-file-system leaves brackets unescaped in a file URI, which java.net.URI rejects on Android. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#[\]\x00-\x1f\x7f]/g;

/** Turns any text into a file name that every platform and file URI accepts. */
export function createFileName(text: string, extension: string): string {
  const stem = [...text.replace(RESERVED_CHARACTERS, '-').replace(/^[.\s]+/, '')]
    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join('');
  return `${stem.trimEnd() || 'Untitled'}.${extension}`;
}
