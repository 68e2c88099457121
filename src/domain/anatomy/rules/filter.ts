import { formatPercent } from '../../patch/formatValue';
import { FILTER_TYPE_OPTIONS } from '../../patch/parameterOptions';
import { getOptionValue } from '../../patch/parameterValue';
import { compareWith, type AnatomyCard } from '../card';
import { getCutoffRangeHz } from '../model/level';
import {
  estimateBrightnessHz,
  fixParameters,
  getFilterShape,
  getRange,
  isBrightnessUncertain,
  isFilterOscillating,
  type SoundModel,
} from '../model/soundModel';
import {
  formatParameter,
  joinList,
  joinSentences,
  formatRoughFrequency,
  type OptionalText,
} from '../wording';

/** Estimated brightnesses that differ by less than this factor are not called darker or brighter. */
const MIN_BRIGHTNESS_RATIO = 1.25;
const STRONG_DARKENING_RATIO = 4;
const OPEN_CUTOFF_HZ = 16000;
const NOTABLE_RESONANCE = 0.25;
const STRONG_RESONANCE = 0.6;
const NOTABLE_AMOUNT = 0.3;
const NOTABLE_VELOCITY_AMOUNT = 0.15;
const MIN_AUDIBLE_DRIVE = 0.05;
const OPEN_FILTER = {
  filterType: getOptionValue('filterType', 'lowpass12'),
  filterCutoffHz: 20000,
  filterResonance: 0,
  filterEnvOctaves: 0,
  filterKeyTracking: 0,
  filterVelocityAmount: 0,
};

export function compareBrightness(subjectHz: number, baselineHz: number): 'darker' | 'brighter' | null {
  if (subjectHz > baselineHz * MIN_BRIGHTNESS_RATIO) return 'brighter';
  return baselineHz > subjectHz * MIN_BRIGHTNESS_RATIO ? 'darker' : null;
}

function isFilterOpen(model: SoundModel): boolean {
  return getFilterShape(model.params) === 'lowpass' && getCutoffRangeHz(model).minHz >= OPEN_CUTOFF_HZ;
}

function describeResonance(model: SoundModel): OptionalText {
  const resonance = model.typicalParams.filterResonance;
  if (isFilterOscillating(model)) return 'Resonance is so high that the filter whistles a tone of its own.';
  if (resonance < NOTABLE_RESONANCE) return false;
  const amount = `Resonance at ${formatPercent(resonance)}`;
  const shape = getFilterShape(model.params);
  if (shape === 'notch' || shape === 'bandpass') return `${amount} narrows it.`;
  return `${amount} adds a ${resonance < STRONG_RESONANCE ? 'slight ring' : 'sharp, vocal peak'} at that edge.`;
}

function describeTracking({ params }: SoundModel): OptionalText {
  const clauses = joinList([
    params.filterKeyTracking >= NOTABLE_AMOUNT && 'up for higher notes',
    params.filterVelocityAmount >= NOTABLE_VELOCITY_AMOUNT && 'down for softer ones',
  ]);
  return clauses !== '' && `It moves ${clauses.startsWith('down') ? 'down for softer notes' : clauses}.`;
}

function getLowpassTitle(brightnessRatio: number, isDarker: boolean): string {
  if (!isDarker) return 'The filter takes little away';
  return brightnessRatio * STRONG_DARKENING_RATIO < 1
    ? 'The filter makes it much darker'
    : 'The filter softens the top';
}

function findResonanceTitle(model: SoundModel, isChangeStated: boolean): string | undefined {
  if (isFilterOscillating(model)) return 'The filter sings by itself';
  if (getFilterShape(model.params) !== 'lowpass' || model.typicalParams.filterResonance < STRONG_RESONANCE)
    return undefined;
  return isChangeStated ? 'The filter darkens it and rings' : 'The filter rings at its edge';
}

function describeOpenFilter(model: SoundModel): AnatomyCard {
  return {
    ruleId: 'filter',
    partName: 'Filter',
    title: 'The filter is wide open',
    body: `With Cutoff at ${formatParameter('filterCutoffHz', model.params.filterCutoffHz)}, every overtone gets through. Lower it toward 800 Hz to take the top ones away.`,
    picture: { kind: 'filter' },
    target: { parameterId: 'filterCutoffHz' },
  };
}

export function describeFilter(model: SoundModel): AnatomyCard[] {
  if (isFilterOpen(model)) return [describeOpenFilter(model)];
  const { params } = model;
  const { minHz, maxHz } = getCutoffRangeHz(model);
  const cutoff = formatRoughFrequency(params.filterCutoffHz);
  const atRest = maxHz > minHz * MIN_BRIGHTNESS_RATIO ? 'At rest, it' : 'It';
  const [filteredHz, unfilteredHz] = [estimateBrightnessHz(model), estimateBrightnessHz(model, OPEN_FILTER)];
  const change = isBrightnessUncertain(model) ? null : compareBrightness(filteredHz, unfilteredHz);
  const slope = FILTER_TYPE_OPTIONS[params.filterType].id === 'lowpass12' ? 'gently fades' : 'cuts';
  const shape = getFilterShape(params);
  const isResonant = model.typicalParams.filterResonance >= STRONG_RESONANCE;
  const [title, explanation] = {
    lowpass: [
      getLowpassTitle(filteredHz / unfilteredHz, change === 'darker'),
      `${slope} the overtones above ${cutoff}${change === 'darker' || isResonant ? '' : ', but this sound has few to lose'}`,
    ],
    highpass: [
      change === 'brighter' ? 'The filter thins it out' : 'The filter clears the low end',
      `removes what lies below ${cutoff} and keeps the top`,
    ],
    bandpass: [
      'The filter keeps one band',
      `passes only the range around ${cutoff}, like a small speaker or a cupped hand`,
    ],
    notch: ['The filter scoops a hollow', `cuts a gap around ${cutoff} and keeps the rest`],
  }[shape];
  const bypass = fixParameters(model, OPEN_FILTER);
  const isChangeStated =
    (shape === 'lowpass' && change === 'darker') || (shape === 'highpass' && change === 'brighter');
  return [
    {
      ruleId: 'filter',
      partName: 'Filter',
      title: findResonanceTitle(model, isChangeStated) ?? title,
      body: joinSentences(`${atRest} ${explanation}.`, describeResonance(model), describeTracking(model)),
      picture: { kind: 'filter' },
      target: { parameterId: 'filterCutoffHz' },
      stage: 'filter',
      bypass,
      claims: change && isChangeStated ? [compareWith(change, bypass)] : [],
    },
  ];
}

export function describeFilterDrive(model: SoundModel): AnatomyCard[] {
  const drive = getRange(model, 'filterDrive').max;
  if (drive < MIN_AUDIBLE_DRIVE || getRange(model, 'osc1Level').max + getRange(model, 'osc2Level').max === 0)
    return [];
  return [
    {
      ruleId: 'filter-drive',
      partName: 'Filter drive',
      title: drive < NOTABLE_AMOUNT ? 'A light push rounds the wave' : 'The filter is overdriven',
      body: `The filter’s Drive, at ${formatPercent(drive)}, squashes the peaks of each note before it is filtered, which makes the tone ${drive < NOTABLE_AMOUNT ? 'a little denser' : 'denser and rougher'}.`,
      picture: { kind: 'sweep', sourceKind: null, start: 0, end: drive },
      target: { parameterId: 'filterDrive' },
      stage: 'filter',
      bypass: fixParameters(model, { filterDrive: 0 }),
    },
  ];
}
