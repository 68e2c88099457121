import { formatPercent } from '../../patch/formatValue';
import { SECTION_LABELS } from '../../patch/labels';
import { WAVEFORM_OPTIONS } from '../../patch/parameterOptions';
import { getOptionValue } from '../../patch/parameterValue';
import type { ParameterValues } from '../../patch/patch';
import { convertCentsToRatio, OCTAVE_CENTS } from '../../tuning/cents';
import type { AnatomyCard, OscillatorId } from '../card';
import { fixParameters, getRange, SOURCE_LEVEL_IDS, type SoundModel } from '../model/soundModel';
import { getTranspositionCents } from '../model/spectrum';
import {
  capitalize,
  describeBeating,
  describeTransposition,
  formatParameter,
  formatWholeCents,
  joinSentences,
  type OptionalText,
} from '../wording';
import { describeWaveform } from './waveforms';

/** Two oscillators closer than this beat, rather than sound as an interval. */
const MAX_BEATING_CENTS = 40;
const MIN_AUDIBLE_CENTS = 0.5;
const MIN_NOTABLE_PAN = 0.15;
const MIN_NOTABLE_LEVEL_DIFFERENCE_DB = 3;
const BREATH_NOISE_RATIO = 0.25;
const MIN_AUDIBLE_NOISE_LEVEL = 0.003;
const DOMINANT_NOISE_RATIO = 2;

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

/** The level of the louder oscillator, at its highest. */
function getToneLevel(model: SoundModel): number {
  return Math.max(getRange(model, 'osc1Level').max, getRange(model, 'osc2Level').max);
}

function isNoiseDominant(model: SoundModel): boolean {
  return model.typicalParams.noiseLevel > DOMINANT_NOISE_RATIO * getToneLevel(model);
}

function describeLead(model: SoundModel, oscillator: OscillatorId): Pick<AnatomyCard, 'title' | 'body'> {
  const { name, explanation } = describeWaveform(model.typicalParams, oscillator);
  const cents = getTranspositionCents(model.params, oscillator);
  const isSynced = oscillator === 'osc2' && model.params.syncEnabled === 1;
  return {
    title: isNoiseDominant(model) ? `${capitalize(name)} hides in the noise` : `It is built on ${name}`,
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
  const isMoving = getRange(model, 'osc2Level').min < getRange(model, 'osc2Level').max;
  const comparison =
    Math.abs(differenceDb) < MIN_NOTABLE_LEVEL_DIFFERENCE_DB
      ? 'about as loud'
      : `${Math.round(Math.abs(differenceDb))} dB ${differenceDb < 0 ? 'quieter' : 'louder'}`;
  const level = isMoving ? `${comparison} at its peak` : comparison;
  if (params.syncEnabled || Math.abs(cents) < MIN_AUDIBLE_CENTS) {
    return {
      title: `${capitalize(name)} blends in`,
      body: `${waveSentence} ${params.syncEnabled ? 'Hard sync ties it to the pitch of Oscillator 1, and it is' : 'It has the same pitch as Oscillator 1 and is'} ${level}.`,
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

function describeNoiseRole(model: SoundModel): Pick<AnatomyCard, 'title' | 'body'> {
  const { min, max } = getRange(model, 'noiseLevel');
  const toneLevel = getToneLevel(model);
  if (toneLevel === 0 || isNoiseDominant(model)) {
    return {
      title: 'It is built on noise',
      body: `Noise, here at ${formatParameter('noiseLevel', max)}, is a hiss that holds every pitch at once. The filter decides which part of it you hear.`,
    };
  }
  const [, early, , , late] = model.moments.map(({ params }) => params.noiseLevel);
  const steadyTitle =
    max < BREATH_NOISE_RATIO * toneLevel ? 'A little noise adds breath' : 'Noise adds a rush of air';
  return {
    title: early > DOMINANT_NOISE_RATIO * late ? 'A puff of noise starts each note' : steadyTitle,
    body: `A hiss with no pitch is mixed in, at ${min < max ? 'up to ' : ''}${formatPercent(max / toneLevel)} of the level of the tone. It passes through the same filter.`,
  };
}

export function describeNoise(model: SoundModel): AnatomyCard[] {
  if (getRange(model, 'noiseLevel').max < MIN_AUDIBLE_NOISE_LEVEL) return [];
  return [
    {
      ruleId: 'noise',
      partName: 'Noise',
      ...describeNoiseRole(model),
      picture: { kind: 'sourceMix' },
      target: { parameterId: 'noiseLevel' },
      stage: 'osc',
      bypass: getToneLevel(model) > 0 ? fixParameters(model, { noiseLevel: 0 }) : undefined,
    },
  ];
}
