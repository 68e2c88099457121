import { replaceControlCharacters } from './lines';

/** Writes a .scl file. `pitchNotations` holds degrees 1..N, each a ratio or cents with a point. */
export function formatScale(description: string, pitchNotations: readonly string[]): string {
  // A line break would end the description, and a leading `!` would make it a comment.
  const descriptionLine = replaceControlCharacters(description).replace(/^[\s!]+/, '');
  const valueLines = [pitchNotations.length, ...pitchNotations].map((value) => ` ${value}`);
  return `${[descriptionLine, ...valueLines].join('\n')}\n`;
}
