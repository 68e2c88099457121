// Scripts that let the user hear a tuning without selecting it.

import type { TuningTable } from '../../engine/messages';
import { createChordEvents, createSetupEvents, encodeScript, type Script } from '../../engine/script';
import { createPatch } from '../../patch/patch';
import { OCTAVE_CENTS } from '../cents';
import { computeTuningTable, type MappedScale } from '../pitch';
import { getStepCount, type Scale } from '../scale';

/** Chords that follow each other, each a list of steps. */
export type Phrase = readonly (readonly number[])[];

const CHORD_SECONDS = 1.6;
const NOTE_SECONDS = 0.4;
const MAX_RUN_SECONDS = 5;
const MAX_RUN_NOTE_COUNT = 48;
/** The part of its time that a chord sounds, which keeps it from overlapping the next. */
const GATE_FRACTION = 0.85;

/** A steady tone with no detuning or effects, so that any beating comes from the tuning alone. */
const AUDITION_PATCH = createPatch({
  params: {
    filterType: 'lowpass12',
    filterCutoffHz: 2400,
    env1AttackSeconds: 0.015,
    env1ReleaseSeconds: 0.12,
    masterGainDb: 4,
  },
});

function createScript(table: TuningTable, phrase: Phrase): Script {
  const events = createSetupEvents(AUDITION_PATCH, table);
  const noteSeconds = Math.min(NOTE_SECONDS, MAX_RUN_SECONDS / phrase.length);
  let startSeconds = 0;
  for (const steps of phrase) {
    const lengthSeconds = steps.length > 1 ? CHORD_SECONDS : noteSeconds;
    for (const { timeSeconds, message } of createChordEvents(steps, lengthSeconds * GATE_FRACTION)) {
      events.push({ timeSeconds: startSeconds + timeSeconds, message });
    }
    startSeconds += lengthSeconds;
  }
  return encodeScript(events);
}

export function createPhraseScript(tuning: MappedScale, referencePitchHz: number, phrase: Phrase): Script {
  return createScript(computeTuningTable(tuning, referencePitchHz), phrase);
}

/** Step 0 of `tuning` together with a note `cents` above it, which need not belong to the tuning. */
export function createIntervalScript(tuning: MappedScale, referencePitchHz: number, cents: number): Script {
  const table = { ...computeTuningTable(tuning, referencePitchHz), degreeCents: [cents, OCTAVE_CENTS] };
  return createScript(table, [[0, 1]]);
}

/** One period, note by note. A scale of many steps is cut short. */
export function createScaleRun(scale: Scale): Phrase {
  return Array.from({ length: Math.min(getStepCount(scale) + 1, MAX_RUN_NOTE_COUNT) }, (_, step) => [step]);
}
