// The rules that the names of sounds, tunings and macros share.

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Composes accents, and reduces each run of white space or control characters to one space. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
}

/** Returns the user's explanation of why a normalized name of a `noun` is invalid, or null. */
export function findNameError(name: string, noun: string, maxLength: number): string | null {
  if (name === '') return `Give the ${noun} a name.`;
  const length = countCodePoints(name);
  return length > maxLength ? `Use at most ${maxLength} characters. This has ${length}.` : null;
}
