// Reads the Scala scale format: a description, a count N, then N pitches.

import { parseLeadingInteger, replaceControlCharacters, splitScalaLines, type Line } from './lines';
import { parsePitch, type Pitch } from './parsePitch';
import type { ScaleError } from './scalaError';
import { Limit } from '../../engine/protocol';

export interface ScaleFile {
  description: string;
  /** Degrees 1..N. */
  pitches: Pitch[];
}

function countLeadingPitchLines(lines: Line[]): number {
  const endIndex = lines.findIndex(({ text }) => 'code' in parsePitch(text));
  return endIndex === -1 ? lines.length : endIndex;
}

export function parseScale(sclText: string): ScaleFile | ScaleError {
  const { lines, lastLineNumber } = splitScalaLines(sclText);
  const [countLine, ...valueLines] = lines.slice(1).filter(({ text }) => text !== '');
  if (!countLine) return { code: 'missing_count', lineNumber: lastLineNumber };

  const declaredCount = parseLeadingInteger(countLine.text);
  if (declaredCount === null) return { code: 'invalid_count', ...countLine };
  if (declaredCount < 1 || declaredCount > Limit.maxStepCount) {
    return { code: 'count_out_of_range', ...countLine };
  }

  const pitches: Pitch[] = [];
  let lastPitchLine = countLine;
  for (const line of valueLines.slice(0, declaredCount)) {
    const pitch = parsePitch(line.text);
    if ('code' in pitch) return { ...pitch, lineNumber: line.lineNumber };
    pitches.push(pitch);
    lastPitchLine = line;
  }

  const trailingLines = lines.slice(lines.indexOf(lastPitchLine) + 1);
  const pitchCount = pitches.length + countLeadingPitchLines(trailingLines);
  if (pitchCount !== declaredCount) {
    return { code: 'count_mismatch', lineNumber: countLine.lineNumber, declaredCount, pitchCount };
  }
  return { description: replaceControlCharacters(lines[0].text).trim(), pitches };
}
