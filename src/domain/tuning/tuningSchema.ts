// Importing arktype is slow on Hermes, so start-up code must not import this file.

import { type } from 'arktype';

import { MAX_PITCH_CENTS } from './scala/parsePitch';
import { Limit } from '../engine/protocol';

const mappingSchema = type({
  size: 'number.integer >= 0',
  firstKey: 'number.integer',
  lastKey: 'number.integer',
  middleKey: 'number.integer',
  referenceKey: 'number.integer',
  referenceFrequencyHz: 'number > 0',
  formalOctave: 'number.integer',
  entries: '(number.integer | null)[]',
});

/** What parsed Scala data must satisfy before it is stored and sent to the engine. */
export const parsedTuningSchema = type({
  name: 'string > 0',
  degreeCents: type.number
    .atLeast(-MAX_PITCH_CENTS)
    .atMost(MAX_PITCH_CENTS)
    .array()
    .atLeastLength(1)
    .atMostLength(Limit.maxStepCount),
  mapping: mappingSchema.or('null'),
});
