import { convertRatioToCents } from './cents';
import { generateEqualDivision, generateHarmonicSegment, OCTAVE } from './scaleGenerators';

export interface BuiltInScale {
  name: string;
  /** Part of the .scl text that stored presets are compared by, so it must not change. */
  description: string;
  /** Shown instead of a `description` that is too long for a row of the list. */
  summary?: string;
  /** Degrees 1..N in Scala notation. */
  pitches: readonly string[];
  /** Degrees 0..N-1, separated by spaces. */
  labels: string;
}

const TRITAVE = { cents: convertRatioToCents(3), notation: '3/1' };

/** Presets and host projects store these ids, so they are permanent. */
export const BUILT_IN_SCALES = {
  '12-tet': {
    name: '12-TET',
    description: 'The piano you know',
    pitches: generateEqualDivision(12, OCTAVE),
    labels: 'C C♯ D D♯ E F F♯ G G♯ A A♯ B',
  },
  'just-5-limit': {
    name: 'Just intonation',
    description: 'Pure, still chords around C',
    pitches: '16/15 9/8 6/5 5/4 4/3 45/32 3/2 8/5 5/3 9/5 15/8 2/1'.split(' '),
    labels: 'C D♭ D E♭ E F F♯ G A♭ A B♭ B',
  },
  pythagorean: {
    name: 'Pythagorean',
    description: 'Pure fifths, bright thirds',
    pitches: '2187/2048 9/8 32/27 81/64 4/3 729/512 3/2 6561/4096 27/16 16/9 243/128 2/1'.split(' '),
    labels: 'C C♯ D E♭ E F F♯ G G♯ A B♭ B',
  },
  meantone: {
    name: 'Quarter-comma meantone',
    description: 'Pure thirds of the Renaissance',
    summary: 'Pure Renaissance thirds',
    pitches:
      '76.048999 193.156857 310.264715 386.313714 503.421572 579.470571 696.578428 772.627428 889.735285 1006.843143 1082.892142 2/1'.split(
        ' ',
      ),
    labels: 'C C♯ D E♭ E F F♯ G G♯ A B♭ B',
  },
  'werckmeister-3': {
    name: 'Werckmeister III',
    description: 'Every key has its own color',
    pitches:
      '90.224996 192.179997 294.134997 390.224996 498.044999 588.269995 696.089998 792.179997 888.269995 996.089998 1092.179997 2/1'.split(
        ' ',
      ),
    labels: 'C C♯ D E♭ E F F♯ G G♯ A B♭ B',
  },
  hirajoshi: {
    name: 'Hirajōshi',
    description: 'Five notes of the koto',
    pitches: '9/8 6/5 3/2 8/5 2/1'.split(' '),
    labels: 'C D E♭ G A♭',
  },
  'miyako-bushi': {
    name: 'Miyako-bushi (In)',
    description: 'Five notes, dark half steps',
    pitches: '16/15 4/3 3/2 8/5 2/1'.split(' '),
    labels: 'C D♭ F G A♭',
  },
  ritsu: {
    name: 'Ritsu',
    description: 'Five open notes of court music',
    summary: 'Five notes of court music',
    pitches: '9/8 4/3 3/2 27/16 2/1'.split(' '),
    labels: 'C D F G A',
  },
  ryukyu: {
    name: 'Ryūkyū',
    description: 'Five bright notes from Okinawa',
    summary: 'Five notes from Okinawa',
    pitches: '5/4 4/3 3/2 15/8 2/1'.split(' '),
    labels: 'C E F G B',
  },
  '19-edo': {
    name: '19-EDO',
    description: 'Sweet minor thirds, few extra keys',
    summary: 'Sweet minor thirds, few keys',
    pitches: generateEqualDivision(19, OCTAVE),
    labels: 'C C♯ D♭ D D♯ E♭ E E♯ F F♯ G♭ G G♯ A♭ A A♯ B♭ B B♯',
  },
  '22-edo': {
    name: '22-EDO',
    description: 'Bright fifths, unfamiliar chords',
    summary: 'Bright fifths, strange chords',
    pitches: generateEqualDivision(22, OCTAVE),
    labels: 'C D♭ D♭↑ D↓ D E♭ E♭↑ E↓ E F G♭ G♭↑ G↓ G A♭ A♭↑ A↓ A B♭ B♭↑ B↓ B',
  },
  '24-edo': {
    name: '24-EDO',
    description: 'Quarter tones between the usual notes',
    summary: 'The piano plus quarter tones',
    pitches: generateEqualDivision(24, OCTAVE),
    labels: 'C C↑ C♯ D↓ D D↑ E♭ E↓ E E↑ F F↑ F♯ G↓ G G↑ G♯ A↓ A A↑ B♭ B↓ B B↑',
  },
  '31-edo': {
    name: '31-EDO',
    description: 'Near-pure thirds and sevenths',
    pitches: generateEqualDivision(31, OCTAVE),
    labels: 'C C↑ C♯ D♭ D↓ D D↑ D♯ E♭ E↓ E E↑ F↓ F F↑ F♯ G♭ G↓ G G↑ G♯ A♭ A↓ A A↑ A♯ B♭ B↓ B B↑ C↓',
  },
  'bohlen-pierce': {
    name: 'Bohlen–Pierce',
    description: 'Thirteen steps and no octave',
    pitches: generateEqualDivision(13, TRITAVE),
    labels: 'C D♭ D E F G♭ G H J♭ J A B♭ B',
  },
  'harmonics-8-16': {
    name: 'Harmonics 8–16',
    description: 'The overtones of a single note',
    summary: 'The overtones of one note',
    pitches: generateHarmonicSegment(8, 16),
    labels: '8 9 10 11 12 13 14 15',
  },
  slendro: {
    name: 'Slendro',
    description: 'Five near-equal steps of the gamelan',
    summary: 'Five notes of the gamelan',
    pitches: '228.0 484.0 728.0 960.0 2/1'.split(' '),
    labels: '1 2 3 5 6',
  },
} satisfies Record<string, BuiltInScale>;

export type BuiltInTuningId = keyof typeof BUILT_IN_SCALES;
