// An estimate of how loud one note gets, stage by stage.
import { computeCutoffHz, getRange, isFilterOscillating, isPolyphonic, type SoundModel } from './soundModel';
import { applyFilter, estimateSourceSpectrum, sumPower, type Band } from './spectrum';
import { computeArpStepSeconds, computeGateSeconds } from './timing';
import { DEFAULT_VELOCITY } from '../../engine/script';
import { computeCompressorOutputDb, computeDriveOutput } from '../../graphs/effects';
import type { ParameterId } from '../../patch/parameters';

export const SOURCE_LEVEL_IDS = ['osc1Level', 'osc2Level', 'noiseLevel'] as const;

/** The gain of each stage in dB, where a full-level sawtooth that nothing changes has about 0 dB. */
export interface StageGains {
  sources: number;
  filter: number;
  envelope: number;
  compressor: number;
  volume: number;
}

export interface LevelEstimate {
  gainsDb: StageGains;
  /** RMS of the loudest 400 ms, in dBFS, before the limiter. */
  levelDb: number;
}

const VOICE_GAIN = 0.125;
const SAWTOOTH_POWER = 1 / 3;
const LOUDNESS_WINDOW_SECONDS = 0.4;
const CUTOFF_INTERVAL_COUNT = 4;
const MIN_GAIN_DB = -200;

function convertPowerToDb(power: number): number {
  return power > 0 ? 10 * Math.log10(power) : MIN_GAIN_DB;
}

function getLoudestSpectrum(model: SoundModel): Band[] {
  const levels = SOURCE_LEVEL_IDS.map((id) => [id, getRange(model, id).max] as const);
  if (levels.every(([id, level]) => level === model.typicalParams[id])) return model.sourceSpectrum;
  return estimateSourceSpectrum({ ...model.typicalParams, ...Object.fromEntries(levels) }, model.rootHz);
}

/** The lowest and highest cutoff that the envelopes and LFOs bring about. */
export function getCutoffRangeHz(
  model: SoundModel,
  minEnvelopeLevel: number = 0,
): { minHz: number; maxHz: number } {
  const cutoff = getRange(model, 'filterCutoffHz');
  const envOctaves = getRange(model, 'filterEnvOctaves');
  const computeExtremes = (filterCutoffHz: number, filterEnvOctaves: number): number[] =>
    [minEnvelopeLevel, 1].map((level) =>
      computeCutoffHz({ ...model.params, filterCutoffHz, filterEnvOctaves }, level),
    );
  return {
    minHz: Math.min(...computeExtremes(cutoff.min, envOctaves.min)),
    maxHz: Math.max(...computeExtremes(cutoff.max, envOctaves.max)),
  };
}

/** As getCutoffRangeHz, without the instant before the envelopes have risen. */
export function getHeldCutoffRangeHz(model: SoundModel): { minHz: number; maxHz: number } {
  const levels = model.moments.map(({ filterEnvelopeLevel }) => filterEnvelopeLevel);
  return getCutoffRangeHz(model, Math.min(...levels, getRange(model, 'env2SustainLevel').min));
}

/** The power gain at the most favorable cutoff. */
function estimateFilterPowerGain(model: SoundModel, spectrum: readonly Band[]): number {
  const { filterType: type, filterResonance: resonance } = model.typicalParams;
  const { minHz, maxHz } = getHeldCutoffRangeHz(model);
  const powers = Array.from({ length: CUTOFF_INTERVAL_COUNT + 1 }, (_, index) => {
    const cutoffHz = minHz * (maxHz / minHz) ** (index / CUTOFF_INTERVAL_COUNT);
    return sumPower(applyFilter(spectrum, { type, cutoffHz, resonance }));
  });
  return Math.max(...powers) / sumPower(spectrum);
}

/** The level that the amp envelope reaches: below 1 if the arpeggiator ends each note during its attack. */
export function computeAttackPeakLevel({ params }: SoundModel): number {
  // In the other voice modes, the next note continues from the level that the last one left.
  if (!isPolyphonic(params)) return 1;
  return Math.min(1, computeGateSeconds(params) / params.env1AttackSeconds);
}

function estimateEnvelopePowerGain(model: SoundModel): number {
  const getMax = (id: ParameterId): number => getRange(model, id).max;
  const { params } = model;
  const noteCount = params.arpEnabled
    ? Math.ceil(LOUDNESS_WINDOW_SECONDS / computeArpStepSeconds(params))
    : 1;
  // The integrals of the squared attack and decay curves.
  const burstSeconds = getMax('env1AttackSeconds') / 3 + getMax('env1DecaySeconds') / 9;
  const powerGain = (noteCount * burstSeconds) / LOUDNESS_WINDOW_SECONDS + getMax('env1SustainLevel') ** 2;
  return Math.min(computeAttackPeakLevel(model) ** 2, powerGain);
}

/** A level that modulation moves counts at its highest, so that a quiet estimate can be trusted. */
export function estimateLevel(model: SoundModel): LevelEstimate {
  const params = model.typicalParams;
  const spectrum = getLoudestSpectrum(model);
  const drive = params.filterDrive * (2 + 10 * params.filterDrive);
  const dryPower = sumPower(spectrum);
  const sourcePower = (dryPower * (1 + 0.36 * drive ** 2)) / (1 + dryPower * drive ** 2);
  const linearPower = dryPower > 0 ? sourcePower * estimateFilterPowerGain(model, spectrum) : 0;
  const filteredPower = isFilterOscillating(model) ? SAWTOOTH_POWER : linearPower;
  const velocityGain = 1 - params.ampVelocityAmount * (1 - DEFAULT_VELOCITY ** 2);
  const voiceLevel = VOICE_GAIN * velocityGain * Math.sqrt(filteredPower);
  const drivenDb = convertPowerToDb(
    (params.driveEnabled ? computeDriveOutput(params, voiceLevel) : voiceLevel) ** 2,
  );
  const gainsDb = {
    sources: isFilterOscillating(model) ? 0 : convertPowerToDb(sourcePower / SAWTOOTH_POWER),
    filter: dryPower > 0 ? convertPowerToDb(filteredPower / sourcePower) : 0,
    envelope: convertPowerToDb(estimateEnvelopePowerGain(model)),
    compressor: params.compressorEnabled ? computeCompressorOutputDb(params, drivenDb) - drivenDb : 0,
    volume: getRange(model, 'masterGainDb').max,
  };
  return { gainsDb, levelDb: drivenDb + gainsDb.envelope + gainsDb.compressor + gainsDb.volume };
}
