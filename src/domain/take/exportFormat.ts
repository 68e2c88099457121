import type { SoundNames } from './takeDraft';
import { Limit } from '../engine/protocol';
import { createFileName } from '../fileName';
import { clamp } from '../math';

export interface SecondsRange {
  min: number;
  max: number;
}

export const LENGTH_RANGE_SECONDS: SecondsRange = { min: 1, max: Limit.maxTakeSeconds };
export const TAIL_RANGE_SECONDS: SecondsRange = { min: 0, max: Limit.maxTailSeconds };
export const WAV_MIME_TYPE = 'audio/wav';

const WAV_HEADER_BYTE_COUNT = 44;
/** Two channels of 24 bits. */
const FRAME_BYTE_COUNT = 6;
const MEGABYTE_BYTE_COUNT = 1e6;

export function computeWavByteCount(lengthSeconds: number, tailSeconds: number): number {
  const frameCount = Math.round((lengthSeconds + tailSeconds) * Limit.exportSampleRateHz);
  return WAV_HEADER_BYTE_COUNT + frameCount * FRAME_BYTE_COUNT;
}

/** Decimal megabytes, as both systems show file sizes. */
export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / MEGABYTE_BYTE_COUNT).toFixed(1)}\u00a0MB`;
}

/** The shortest whole length that covers a take. */
export function computeTakeLengthSeconds(durationSeconds: number): number {
  return clamp(Math.ceil(durationSeconds), LENGTH_RANGE_SECONDS.min, LENGTH_RANGE_SECONDS.max);
}

export function roundToMilliseconds(seconds: number): number {
  return Number(seconds.toFixed(3));
}

/** Accepts `5`, `2.5`, `2,5 s` and `1:30`. Returns null for other text, and for a value outside the range. */
export function parseSeconds(text: string, { min, max }: SecondsRange): number | null {
  const match = /^(?:(\d+):)?(\d+[.,]?\d*|[.,]\d+)\s*s?$/i.exec(text.normalize('NFKC').trim());
  if (match === null) return null;
  const [, minutesText = '0', secondsText] = match;
  const seconds = roundToMilliseconds(60 * Number(minutesText) + Number(secondsText.replace(',', '.')));
  return seconds >= min && seconds <= max ? seconds : null;
}

/** Returns `Sound - Tuning.wav`, numbered from 2 if `existingNames` has it. */
export function createWavFileName(
  { soundName, tuningName }: SoundNames,
  existingNames: ReadonlySet<string>,
): string {
  const firstName = createFileName(`${soundName} - ${tuningName}`, 'wav');
  let fileName = firstName;
  for (let copyNumber = 2; existingNames.has(fileName); copyNumber++) {
    fileName = firstName.replace(/\.wav$/, ` ${copyNumber}.wav`);
  }
  return fileName;
}
