import type { Phrase } from './audition';
import type { PureRatio } from './intervals';
import type { BuiltInTuningId } from '../builtInScales';

export interface BuiltInGuide {
  character: string;
  suitableMusic: string;
  exercise: string;
  /** The notes of the exercise. */
  examplePhrase: Phrase;
  ratios: readonly PureRatio[];
  /** Says how the values differ from the practice that they are named after. */
  caveat?: string;
}

const JAPANESE_CAVEAT =
  'These values are idealized. Players tune by ear, and the pitches differ between schools, regions and pieces.';
const TRIAD_RATIOS: readonly PureRatio[] = ['6/5', '5/4', '3/2', '7/4'];

function createMelody(...steps: number[]): number[][] {
  return steps.map((step) => [step]);
}

export const BUILT_IN_GUIDES: Record<BuiltInTuningId, BuiltInGuide> = {
  '12-tet': {
    character:
      'Twelve identical half steps, so every key sounds the same. Fifths are almost pure. Major thirds are 14¢ wide, which gives held chords their familiar shimmer.',
    suitableMusic: 'Playing along with other instruments, and music that changes key freely.',
    exercise:
      'Hold C, E and G and listen for the quick beating. Then play them in just intonation, where it stops.',
    examplePhrase: [[0, 4, 7]],
    ratios: TRIAD_RATIOS,
  },
  'just-5-limit': {
    character:
      'Every note is a simple ratio to C. The chords near C lock together and stand perfectly still, and some of the others are sour in exchange.',
    suitableMusic: 'Drones, slow pads and choir-like harmony that stays in C major or C minor.',
    exercise:
      'Play C, F and G major, which are all pure. Then play D minor: its fifth is 22¢ narrow and wobbles.',
    examplePhrase: [
      [0, 4, 7],
      [0, 5, 9],
      [-1, 2, 7],
      [2, 5, 9],
    ],
    ratios: ['6/5', '5/4', '4/3', '3/2', '5/3'],
  },
  pythagorean: {
    character:
      'Eleven pure fifths in a row. Melodies are crisp, with narrow half steps, and major thirds are 22¢ wide and restless.',
    suitableMusic: 'Medieval music, open fifths, power chords and solo lines over a drone.',
    exercise: 'Play the still fifth C–G. Then play G♯–E♭, the “wolf” that is left over: it is 23¢ narrow.',
    examplePhrase: [
      [0, 7],
      [8, 15],
    ],
    ratios: ['9/8', '5/4', '4/3', '3/2'],
  },
  meantone: {
    character:
      'The fifths are narrowed by 5¢ so that eight major thirds come out pure. Common keys sound warm and settled, and remote ones are unusable.',
    suitableMusic:
      'Renaissance and early Baroque music, and organ or brass sounds in keys with few sharps or flats.',
    exercise: 'Play C major, then A♭ major. The second chord holds the “wolf” fifth, which is 36¢ wide.',
    examplePhrase: [
      [0, 4, 7],
      [8, 12, 15],
    ],
    ratios: ['6/5', '5/4', '3/2', '5/3'],
  },
  'werckmeister-3': {
    character:
      'A well temperament from 1691. Every key is playable and no two are alike: C and F major are calm, and keys grow brighter as sharps or flats are added.',
    suitableMusic:
      'Bach and other late Baroque music, and any piece where a key change should change the mood.',
    exercise: 'Play C major, then F♯ major. The third widens from 4¢ to 22¢ above pure.',
    examplePhrase: [
      [0, 4, 7],
      [6, 10, 13],
    ],
    ratios: ['6/5', '5/4', '4/3', '3/2'],
  },
  hirajoshi: {
    character:
      'The standard tuning of the koto: five notes, with two half steps beside two wide gaps. It sounds spare and wistful.',
    suitableMusic: 'Plucked and bell-like sounds that ring into each other.',
    exercise: 'Run down from the upper C and lean on the half steps, A♭ to G and E♭ to D.',
    examplePhrase: createMelody(5, 4, 3, 2, 1, 0),
    ratios: ['9/8', '6/5', '3/2', '8/5'],
    caveat: JAPANESE_CAVEAT,
  },
  'miyako-bushi': {
    character:
      'The scale of Edo-period city music. A half step sits above both C and G and pulls down toward them, which makes it dark and tense.',
    suitableMusic: 'Shamisen and shakuhachi lines, and slow, shadowy melodies.',
    exercise: 'Fall from F through D♭ to C, then from the upper C through A♭ to G: the same shape twice.',
    examplePhrase: createMelody(2, 1, 0, 5, 4, 3),
    ratios: ['16/15', '4/3', '3/2', '8/5'],
    caveat: JAPANESE_CAVEAT,
  },
  ritsu: {
    character:
      'Five notes from a chain of pure fifths, with no half steps. It is the open, level sound of gagaku court music and Buddhist chant.',
    suitableMusic:
      'Flutes, reeds and sustained clusters. No two notes clash, so it also suits the arpeggiator.',
    exercise: 'Hold all five notes at once, like the shō mouth organ, then let them go one at a time.',
    examplePhrase: [
      [0, 1, 2, 3, 4],
      [0, 1, 3, 4],
      [0, 1, 3],
      [0, 3],
    ],
    ratios: ['9/8', '4/3', '3/2', '5/3'],
    caveat: JAPANESE_CAVEAT,
  },
  ryukyu: {
    character:
      'The scale of Okinawa: a major scale without its second and sixth. Its half steps lead upward, so it sounds sunny and buoyant.',
    suitableMusic: 'Sanshin-like plucks, folk song and dance tunes with a swung beat.',
    exercise: 'Climb C, E, F, G, B, C, and hear how E leads into F and B into C.',
    examplePhrase: createMelody(0, 1, 2, 3, 4, 5),
    ratios: ['5/4', '4/3', '3/2', '15/8'],
    caveat: JAPANESE_CAVEAT,
  },
  '19-edo': {
    character:
      'Familiar harmony with a mellow color. Minor thirds and major sixths are all but pure, fifths are 7¢ narrow, and C♯ is a different, lower note than D♭.',
    suitableMusic:
      'Songs and chord progressions that you already know. It is the easiest first step beyond twelve notes.',
    exercise:
      'Play C minor for its smooth third. Then climb C, C♯, D♭, D: three steps where a piano has two.',
    examplePhrase: [[0, 5, 11], ...createMelody(0, 1, 2, 3)],
    ratios: ['6/5', '5/4', '3/2', '5/3'],
  },
  '22-edo': {
    character:
      'Fifths are 7¢ wide, which stretches the white keys into a hard, brilliant major scale. The smooth major third is one step lower, on E↓.',
    suitableMusic:
      'New harmony that still has consonant chords. Familiar progressions drift in pitch, so write for it from scratch.',
    exercise: 'Play C, E↓ and G for a smooth major chord. Then raise E↓ to E and hear it turn sharp-edged.',
    examplePhrase: [
      [0, 7, 13],
      [0, 8, 13],
    ],
    ratios: ['7/6', '5/4', '9/7', '3/2', '7/4'],
  },
  '24-edo': {
    character:
      'The twelve piano notes with a quarter tone between each pair. Ordinary chords are unchanged, and you gain neutral intervals, halfway between major and minor.',
    suitableMusic:
      'Melodies in the manner of Arabic maqam, blue notes, and playing along with ordinary instruments.',
    exercise: 'Climb C, D, E↓, F, G, A, B↓, C. That is close to maqam Rast, which players inflect by ear.',
    examplePhrase: createMelody(0, 4, 7, 10, 14, 18, 21, 24),
    ratios: ['11/9', '5/4', '11/8', '3/2'],
  },
  '31-edo': {
    character:
      'Calm, ringing chords in every key. Major thirds and harmonic sevenths are within about a cent of pure, and there are five kinds of third to choose from.',
    suitableMusic: 'Pads, close vocal harmony, Renaissance music, and rich chords held for a long time.',
    exercise:
      'Play C, E, G and A♯ for a seventh chord that stands still. Then swap A♯ for B♭ to hear the usual tension.',
    examplePhrase: [
      [0, 10, 18, 25],
      [0, 10, 18, 26],
    ],
    ratios: ['7/6', '6/5', '5/4', '3/2', '7/4'],
  },
  'bohlen-pierce': {
    character:
      'It repeats at the tritave, 3/1, which is an octave and a fifth. Its chords come from odd harmonics only, and sound alien but consonant.',
    suitableMusic: 'Hollow sounds such as square waves and clarinets, whose overtones are odd too.',
    exercise: 'Play C, G and A, the chord 3:5:7. Then play C, F and H, the chord 5:7:9.',
    examplePhrase: [
      [0, 6, 10],
      [0, 4, 7],
    ],
    ratios: ['9/7', '7/5', '5/3', '7/3'],
  },
  'harmonics-8-16': {
    character:
      'One octave of the overtone series, with each key named after its harmonic. The steps shrink as you climb, and any group of notes fuses into one tone.',
    suitableMusic: 'Drones, spectral music, and lines in the manner of natural horns or overtone singing.',
    exercise:
      'Hold 8, 10, 12 and 14, then add 11 and 13. Those two lie between the keys of a piano and still blend.',
    examplePhrase: [
      [0, 2, 4, 6],
      [0, 2, 3, 4, 5, 6],
    ],
    ratios: ['5/4', '11/8', '3/2', '13/8', '7/4'],
  },
  slendro: {
    character:
      'Five nearly equal steps from the Javanese gamelan, numbered 1, 2, 3, 5 and 6 as its players do. With no half steps it floats, neither major nor minor.',
    suitableMusic: 'Bells, mallets and interlocking patterns.',
    exercise: 'Repeat 2, 1, 2, 6 with the low 6, then answer with 3, 5, 3, 2.',
    examplePhrase: createMelody(1, 0, 1, -1, 2, 3, 2, 1),
    ratios: ['8/7', '4/3', '3/2', '7/4'],
    caveat: 'These values are idealized. Every gamelan has its own tuning, often with stretched octaves.',
  },
};

export function findBuiltInGuide(tuningId: string): BuiltInGuide | undefined {
  return Object.hasOwn(BUILT_IN_GUIDES, tuningId) ? BUILT_IN_GUIDES[tuningId as BuiltInTuningId] : undefined;
}
