import { createLinePath, getBipolarY, getInset } from './path';
import type { Size } from '../geometry';
import { PARAMETER_BY_ID } from '../patch/parameters';
import { normalizeValue } from '../patch/parameterValue';

/** Levels in [-1, 1] of an example phrase. */
const PHRASE_LEVELS = [-0.8, 0.8, -0.2];

/** Plots the pitch of three notes. A transition's width is proportional to the normalized glide time. */
export function createGlidePath(glideSeconds: number, size: Size): string {
  const inset = getInset(size);
  const noteWidth = (size.width - 2 * inset) / PHRASE_LEVELS.length;
  const glideWidth = noteWidth * normalizeValue(PARAMETER_BY_ID.glideSeconds, glideSeconds);
  return createLinePath(
    PHRASE_LEVELS.flatMap((level, index) => {
      const [startX, y] = [inset + index * noteWidth, getBipolarY(level, size)];
      return [
        { x: startX + (index === 0 ? 0 : glideWidth), y },
        { x: startX + noteWidth, y },
      ];
    }),
  );
}
