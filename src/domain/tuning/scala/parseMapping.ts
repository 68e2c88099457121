// Reads the Scala keyboard mapping format: seven header fields, then one entry per key of the map.

import { parseLeadingDecimal, parseLeadingInteger, splitScalaLines, type Line } from './lines';
import type { MappingError, MappingField } from './scalaError';
import { Limit } from '../../engine/protocol';
import { findMappedStep, type KeyboardMapping } from '../keyboardMapping';

export const MAPPING_HEADER_FIELD_COUNT = 7;
/** Bounds every integer of the file, so that steps fit the engine's 32-bit integers. */
export const MAX_MAPPING_INTEGER = 10_000;
export const MAPPING_FREQUENCY_RANGE_HZ = { min: 0.001, max: 1_000_000 } as const;

type HeaderLines = [Line, Line, Line, Line, Line, Line, Line];

function parseBoundedInteger(text: string, min: number): number | null {
  const value = parseLeadingInteger(text);
  return value !== null && value >= min && value <= MAX_MAPPING_INTEGER ? value : null;
}

function parseHeader(lines: HeaderLines): Omit<KeyboardMapping, 'entries'> | MappingError {
  const [size, firstKey, lastKey, middleKey, referenceKey, frequency, formalOctave] = lines;
  const integerLines = { size, firstKey, lastKey, middleKey, referenceKey, formalOctave };

  const integers = {} as Record<MappingField, number>;
  for (const [field, line] of Object.entries(integerLines) as [MappingField, Line][]) {
    const value = parseBoundedInteger(line.text, field === 'size' ? 0 : -MAX_MAPPING_INTEGER);
    if (value === null) return { code: 'invalid_header', field, ...line };
    integers[field] = value;
  }
  if (integers.firstKey >= Limit.midiKeyCount)
    return { code: 'invalid_header', field: 'firstKey', ...firstKey };
  if (integers.lastKey < Math.max(0, integers.firstKey)) {
    return { code: 'invalid_header', field: 'lastKey', ...lastKey };
  }

  const referenceFrequencyHz = parseLeadingDecimal(frequency.text) ?? 0;
  const { min, max } = MAPPING_FREQUENCY_RANGE_HZ;
  if (referenceFrequencyHz < min || referenceFrequencyHz > max) {
    return { code: 'invalid_frequency', ...frequency };
  }
  return { ...integers, referenceFrequencyHz };
}

function parseEntries(lines: Line[], size: number): KeyboardMapping['entries'] | MappingError {
  const entryLines = lines.filter(({ text }) => text !== '').slice(0, size);
  const entries: (number | null)[] = [];
  for (const line of entryLines) {
    const isUnmapped = /^x\b/i.test(line.text);
    const degree = parseBoundedInteger(line.text, -MAX_MAPPING_INTEGER);
    if (degree === null && !isUnmapped) return { code: 'invalid_entry', ...line };
    entries.push(degree);
  }

  // In a map that is short of entries, a blank line may stand for one, which would shift the rest.
  const firstLineNumber = entryLines[0]?.lineNumber ?? 0;
  const lastLineNumber = entryLines.at(-1)?.lineNumber ?? 0;
  const blankLine = lines.find(
    ({ text, lineNumber }) => text === '' && lineNumber > firstLineNumber && lineNumber < lastLineNumber,
  );
  return blankLine && entries.length < size ? { code: 'invalid_entry', ...blankLine } : entries;
}

export function parseMapping(kbmText: string): KeyboardMapping | MappingError {
  const { lines, lastLineNumber } = splitScalaLines(kbmText);
  const fieldLines = lines.filter(({ text }) => text !== '').slice(0, MAPPING_HEADER_FIELD_COUNT);
  if (fieldLines.length < MAPPING_HEADER_FIELD_COUNT) {
    return { code: 'incomplete_header', lineNumber: lastLineNumber, fieldCount: fieldLines.length };
  }

  const headerLines = fieldLines as HeaderLines;
  const header = parseHeader(headerLines);
  if ('code' in header) return header;

  const [, , , , referenceKeyLine, , lastHeaderLine] = headerLines;
  const entries = parseEntries(lines.slice(lines.indexOf(lastHeaderLine) + 1), header.size);
  if ('code' in entries) return entries;

  const mapping = { ...header, entries };
  const { referenceKey } = mapping;
  // Whether a key is mapped does not depend on the step count.
  if (findMappedStep(mapping, 1, referenceKey) === null) {
    return { code: 'unmapped_reference_key', lineNumber: referenceKeyLine.lineNumber, referenceKey };
  }
  return mapping;
}
