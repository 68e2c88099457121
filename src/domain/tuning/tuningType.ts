import type { KeyboardMapping } from './keyboardMapping';

/** What is stored of a tuning. Everything else is derived from it. */
export interface TuningSource {
  id: string;
  name: string;
  sclText: string;
  kbmText: string | null;
  /** Name of the imported .scl file. */
  sourceFile: string | null;
}

/** Plain data that survives JSON. */
export interface Tuning extends TuningSource {
  description: string;
  isBuiltIn: boolean;
  /** Cents of degrees 1..N; the last one is the period. */
  degreeCents: readonly number[];
  mapping: KeyboardMapping | null;
  /** Labels of degrees 0..N-1. */
  labels: readonly string[];
}
