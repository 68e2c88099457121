import { formatPercent } from '../../patch/formatValue';
import { SECTION_LABELS } from '../../patch/labels';
import { WAVEFORM_OPTIONS } from '../../patch/parameterOptions';
import { getOptionValue } from '../../patch/parameterValue';
import type { ParameterValues } from '../../patch/patch';
import { convertCentsToRatio, OCTAVE_CENTS } from '../../tuning/cents';
import type { AnatomyCard, OscillatorId } from '../card';
import { SOURCE_LEVEL_IDS } from '../model/level';
import { fixParameters, getRange, type SoundModel } from '../model/soundModel';
import { getTranspositionCents } from '../model/spectrum';
import {
  capitalize,
  describeBeating,
  describeTransposition,
  formatWholeCents,
  joinSentences,
  type OptionalText,
} from '../wording';

interface WaveformText {
  /** With its article: "a buzzy sawtooth". */
  name: string;
  explanation: string;
}

const VOWELS = ['oo', 'oh', 'aw', 'ah', 'a', 'eh', 'ay', 'ee'];
/** Two oscillators closer than this beat, rather than sound as an interval. */
const MAX_BEATING_CENTS = 40;
const MIN_AUDIBLE_CENTS = 0.5;
const MIN_NOTABLE_PAN = 0.15;
const MIN_NOTABLE_LEVEL_DIFFERENCE_DB = 3;
const BREATH_NOISE_RATIO = 0.25;

function chooseByPosition(position: number, texts: readonly string[]): string {
  return texts[Math.round(position * (texts.length - 1))];
}

function describePulse(position: number): WaveformText {
  if (position < 0.1) {
    return {
      name: 'a hollow square wave',
      explanation: 'a square wave, which skips every second overtone, like a clarinet',
    };
  }
  const width = formatPercent(0.5 - 0.45 * position);
  return {
    name: position < 0.6 ? 'a reedy pulse' : 'a thin, nasal pulse',
    explanation: `a pulse wave, ${width} wide, which sounds ${position < 0.6 ? 'like a reed instrument' : 'pinched, like an oboe'}`,
  };
}

export function describeWaveform(params: ParameterValues, oscillator: OscillatorId): WaveformText {
  const position = params[`${oscillator}Position`];
  const { id, label } = WAVEFORM_OPTIONS[params[`${oscillator}Waveform`]];
  const describeTable = (name: string, results: readonly string[]): WaveformText => ({
    name,
    explanation: `the ${label} wave at position ${formatPercent(position)}: ${chooseByPosition(position, results)}`,
  });
  switch (id) {
    case 'sine':
      return { name: 'a pure sine', explanation: 'a sine, the simplest wave: one pitch with no overtones' };
    case 'triangle':
      return {
        name: 'a soft triangle',
        explanation: 'a triangle wave, whose few faint overtones make it flute-like',
      };
    case 'sawtooth':
      return {
        name: 'a buzzy sawtooth',
        explanation: 'a sawtooth, which has every overtone, like a bowed string or brass',
      };
    case 'pulse':
      return describePulse(position);
    case 'harmonic':
      return describeTable(position < 0.4 ? 'a round wave' : 'a rich wave', [
        'nearly pure, with only its first overtones',
        'a handful of low overtones',
        'a dozen or more overtones, with a ring at the top',
        'a full, bright stack of overtones',
      ]);
    case 'vocal':
      return describeTable(`a sung “${chooseByPosition(position, VOWELS)}”`, [
        'its overtones are grouped as a mouth groups them for that vowel',
      ]);
    case 'glass':
      return describeTable('a glassy wave', [
        'a pure tone with a few separate, chiming overtones',
        'a pure tone with a few high, chiming overtones',
        'a pure tone with a few very high, icy overtones',
      ]);
    case 'metallic':
      return describeTable('a metallic wave', [
        'small clusters of overtones, like a struck plate',
        'wide, rough clusters of overtones, like a gong',
      ]);
    case 'organ':
      return describeTable('an organ wave', [
        'two or three pure tones stacked like soft flute pipes',
        'several pure tones stacked like organ pipes',
        'many pure tones stacked like a full organ',
      ]);
    case 'digital':
      return describeTable('a stepped digital wave', [
        'its stair steps add a fizz, like an old game console',
        'its jagged steps buzz like an old game console',
      ]);
  }
}

/** What raising and lowering the position does to each waveform that has one. */
const POSITION_ACTIONS: Partial<Record<string, readonly [raising: string, lowering: string]>> = {
  pulse: ['makes the pulse more nasal', 'makes the pulse more hollow'],
  harmonic: ['adds overtones', 'takes away overtones'],
  glass: ['lifts the chiming overtones', 'lowers the chiming overtones'],
  metallic: ['roughens the metal', 'smooths the metal'],
  organ: ['adds organ pipes', 'takes away organ pipes'],
  digital: ['makes the buzz harsher', 'makes the buzz smoother'],
};

export function describePositionMove(
  model: SoundModel,
  oscillator: OscillatorId,
  start: number,
  end: number,
): string | undefined {
  const { id } = WAVEFORM_OPTIONS[model.params[`${oscillator}Waveform`]];
  if (getRange(model, `${oscillator}Level`).max === 0)
    return `reshapes the wave of ${SECTION_LABELS[oscillator]}`;
  if (id !== 'vocal') return POSITION_ACTIONS[id]?.[end >= start ? 0 : 1];
  const [startVowel, endVowel] = [start, end].map((position) => chooseByPosition(position, VOWELS));
  return startVowel === endVowel ? 'shades the vowel' : `turns “${startVowel}” into “${endVowel}”`;
}

/** The interval from oscillator 1 up to oscillator 2. */
export function getOscillatorIntervalCents(params: ParameterValues): number {
  return getTranspositionCents(params, 'osc2') - getTranspositionCents(params, 'osc1');
}

function describePan(pan: number): OptionalText {
  return (
    Math.abs(pan) >= MIN_NOTABLE_PAN &&
    `It sits ${formatPercent(Math.abs(pan))} to the ${pan < 0 ? 'left' : 'right'}.`
  );
}

function describeLead(model: SoundModel, oscillator: OscillatorId): Pick<AnatomyCard, 'title' | 'body'> {
  const { name, explanation } = describeWaveform(model.typicalParams, oscillator);
  const cents = getTranspositionCents(model.params, oscillator);
  const isSynced = oscillator === 'osc2' && model.params.syncEnabled === 1;
  return {
    title: `It starts as ${name}`,
    body: joinSentences(
      `${SECTION_LABELS[oscillator]} plays ${explanation}.`,
      !isSynced &&
        Math.abs(cents) > MAX_BEATING_CENTS &&
        `It sounds ${describeTransposition(cents)} the key you press.`,
    ),
  };
}

function describeLayer(model: SoundModel): Pick<AnatomyCard, 'title' | 'body'> {
  const { params } = model;
  const { name, explanation } = describeWaveform(model.typicalParams, 'osc2');
  const cents = getOscillatorIntervalCents(params);
  const differenceDb = 20 * Math.log10(getRange(model, 'osc2Level').max / getRange(model, 'osc1Level').max);
  const waveSentence =
    params.osc2Waveform === params.osc1Waveform
      ? `Oscillator 2 adds another ${WAVEFORM_OPTIONS[params.osc2Waveform].label.toLowerCase()} wave.`
      : `Oscillator 2 adds ${explanation}.`;
  const level =
    Math.abs(differenceDb) < MIN_NOTABLE_LEVEL_DIFFERENCE_DB
      ? 'about as loud'
      : `${Math.round(Math.abs(differenceDb))} dB ${differenceDb < 0 ? 'quieter' : 'louder'}`;
  if (params.syncEnabled || Math.abs(cents) < MIN_AUDIBLE_CENTS) {
    return {
      title: `${capitalize(name)} blends in`,
      body: `${waveSentence} It has the same pitch as Oscillator 1 and is ${level}.`,
    };
  }
  if (Math.abs(cents) <= MAX_BEATING_CENTS) {
    const frequencyHz = model.rootHz * convertCentsToRatio(getTranspositionCents(params, 'osc1'));
    return {
      title: 'A detuned twin adds movement',
      body: `${waveSentence} It is ${formatWholeCents(cents)} ${cents < 0 ? 'flat' : 'sharp'}, so the two swell and fade against each other ${describeBeating(frequencyHz, cents)}.`,
    };
  }
  const isOctave = Math.abs(cents - OCTAVE_CENTS * Math.round(cents / OCTAVE_CENTS)) <= MAX_BEATING_CENTS;
  const role = cents < 0 ? 'adds weight below' : isOctave ? 'doubles it higher up' : 'adds a higher pitch';
  return {
    title: `${capitalize(name)} ${role}`,
    body: `${waveSentence} It is ${describeTransposition(cents)} Oscillator 1 and ${level}.`,
  };
}

function countAudibleSources(model: SoundModel): number {
  return SOURCE_LEVEL_IDS.filter((id) => getRange(model, id).max > 0).length;
}

/** Without its only source a patch would be silent, so that one becomes a sine: it loses its overtones. */
function createOscillatorBypass(model: SoundModel, oscillator: OscillatorId): AnatomyCard['bypass'] {
  const otherLevel = getRange(model, oscillator === 'osc1' ? 'osc2Level' : 'osc1Level').max;
  if (otherLevel > 0) return fixParameters(model, { [`${oscillator}Level`]: 0 });
  const sine = getOptionValue('osc1Waveform', 'sine');
  if (model.params[`${oscillator}Waveform`] !== sine) return { params: { [`${oscillator}Waveform`]: sine } };
  return countAudibleSources(model) > 1 ? fixParameters(model, { [`${oscillator}Level`]: 0 }) : undefined;
}

export function describeOscillators(model: SoundModel): AnatomyCard[] {
  return (['osc1', 'osc2'] as const)
    .filter((oscillator) => getRange(model, `${oscillator}Level`).max > 0)
    .map((oscillator, index) => {
      const { title, body } = index === 0 ? describeLead(model, oscillator) : describeLayer(model);
      return {
        ruleId: oscillator,
        partName: SECTION_LABELS[oscillator],
        title,
        body: joinSentences(body, describePan(model.params[`${oscillator}Pan`])),
        picture: { kind: 'oscillator', oscillator },
        target: { parameterId: `${oscillator}Waveform` },
        stage: 'osc',
        bypass: createOscillatorBypass(model, oscillator),
      };
    });
}

export function describeNoise(model: SoundModel): AnatomyCard[] {
  const { min, max } = getRange(model, 'noiseLevel');
  if (max === 0) return [];
  const toneLevel = Math.max(getRange(model, 'osc1Level').max, getRange(model, 'osc2Level').max);
  const isBurst =
    min === 0 && model.moments.at(-1)?.params.noiseLevel === 0 && model.moments[1].params.noiseLevel > 0;
  const steadyTitle =
    max < BREATH_NOISE_RATIO * toneLevel ? 'A little noise adds breath' : 'Noise adds a rush of air';
  return [
    {
      ruleId: 'noise',
      partName: 'Noise',
      title:
        toneLevel === 0
          ? 'It starts as pure noise'
          : isBurst
            ? 'A puff of noise starts each note'
            : steadyTitle,
      body:
        toneLevel === 0
          ? 'Noise is a hiss that holds every pitch at once. Any note that you hear is carved out of it by the filter.'
          : `A hiss with no pitch is mixed in, at ${min < max ? 'up to ' : ''}${formatPercent(max / toneLevel)} of the level of the tone. It passes through the same filter.`,
      picture: { kind: 'sourceMix' },
      target: { parameterId: 'noiseLevel' },
      stage: 'osc',
      bypass: toneLevel > 0 ? fixParameters(model, { noiseLevel: 0 }) : undefined,
    },
  ];
}
