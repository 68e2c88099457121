import { Limit } from '../engine/protocol';
import { computeNoteLimit } from '../graphs/unison';
import { getOptionValue } from '../patch/parameterValue';
import type { ParameterValues } from '../patch/patch';

/** Removes `step` if it is selected, and otherwise adds it. Past the engine's voice count, the oldest goes. */
export function toggleStep(steps: readonly number[], step: number): number[] {
  return steps.includes(step)
    ? steps.filter((selectedStep) => selectedStep !== step)
    : [...steps, step].slice(-Limit.maxVoiceCount);
}

/** Returns how many of `heldNoteCount` notes are heard. An arpeggio plays each in turn. */
export function countSoundingNotes(
  heldNoteCount: number,
  params: ParameterValues,
  maxVoices: number,
): number {
  if (params.arpEnabled === 1) return heldNoteCount;
  const isPolyphonic = params.voiceMode === getOptionValue('voiceMode', 'poly');
  return Math.min(heldNoteCount, isPolyphonic ? computeNoteLimit(maxVoices, params.unisonVoiceCount) : 1);
}
