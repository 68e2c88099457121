import type { PureRatio } from './intervals';
import type { BuiltInTuningId } from '../builtInScales';

export interface DivisionChoice {
  tuningId: BuiltInTuningId;
  headline: string;
  advice: string;
  /** A major triad, which lets the three be compared by ear. */
  triadSteps: readonly number[];
}

export const DIVISION_INTRODUCTION =
  'All three keep the octave and the names C to B, and work in any key. They differ in what the extra notes are for.';

export const DIVISION_CHOICES: readonly DivisionChoice[] = [
  {
    tuningId: '19-edo',
    headline: 'For the easiest start',
    advice:
      'Your chords and scales work as they are, and sound mellower. Each black key splits in two, so the keys stay large. Fifths are noticeably soft.',
    triadSteps: [0, 6, 11],
  },
  {
    tuningId: '24-edo',
    headline: 'For new melodies',
    advice:
      'It keeps all twelve piano notes, so you can play with anyone, and adds a quarter tone between each pair. Major and minor chords get no smoother.',
    triadSteps: [0, 8, 14],
  },
  {
    tuningId: '31-edo',
    headline: 'For the smoothest chords',
    advice:
      'Thirds and sevenths are almost pure, and there are many shades between them. The price is more keys to learn: an octave takes 31.',
    triadSteps: [0, 10, 18],
  },
];

export const DIVISION_RATIOS: readonly PureRatio[] = ['6/5', '5/4', '11/8', '3/2', '7/4'];

export const DIVISION_KEYBOARD_NOTE =
  'Each key moves one step up from C3, so the C4 key is no longer an octave higher: the octave is 19, 24 or 31 keys up. To keep your usual fingering, set the MIDI key mapping to nearest pitch.';
