// An estimate of how loud one note gets, stage by stage.
import { computeEnvelopeLevel } from './modulation';
import { computeCutoffHz, getRange, isFilterOscillating, type SoundModel } from './soundModel';
import { applyFilter, applyPowerGain, sumPower, type Band } from './spectrum';
import { computeArpStepSeconds, computeGateSeconds } from './timing';
import { applyDriveTone } from './tone';
import { findBest } from '../../arrays';
import { computeKWeightingPowerGain, convertPowerToLufs } from '../../audio/loudness';
import { DEFAULT_VELOCITY } from '../../engine/script';
import { computeCompressorOutputDb, computeDriveOutput, VOICE_LEVEL } from '../../graphs/effects';
import type { ParameterId } from '../../patch/parameters';
import type { ParameterValues } from '../../patch/patch';

/** The gain of each stage in dB, weighted for hearing, where a full-level sawtooth that nothing changes has about 0 dB. */
export interface StageGains {
  sources: number;
  filter: number;
  envelope: number;
  drive: number;
  compressor: number;
  volume: number;
}

export interface LevelEstimate {
  gainsDb: StageGains;
  /** RMS of the loudest 400 ms, in dBFS, before the limiter. */
  levelDb: number;
  /** As `levelDb`, weighted for hearing. */
  loudnessLufs: number;
}

const CHANNEL_COUNT = 2;
const SAWTOOTH_POWER = 1 / 3;
const LOUDNESS_WINDOW_SECONDS = 0.4;
const CUTOFF_INTERVAL_COUNT = 4;
/** The mean squares of an attack and of a decay or release that reach level 1. */
const ATTACK_POWER = 1 / 3;
const FALL_POWER = 1 / 9;
const MIN_GAIN_DB = -200;

function convertPowerToDb(power: number): number {
  return power > 0 ? 10 * Math.log10(power) : MIN_GAIN_DB;
}

function sumWeightedPower(bands: readonly Band[]): number {
  return sumPower(applyPowerGain(bands, computeKWeightingPowerGain));
}

/** The lowest and highest cutoff that the LFOs bring about while the filter envelope is at `envelopeLevels`. */
export function getCutoffRangeHz(
  model: SoundModel,
  envelopeLevels: readonly number[] = [0, 1],
): { minHz: number; maxHz: number } {
  const cutoff = getRange(model, 'filterCutoffHz');
  const envOctaves = getRange(model, 'filterEnvOctaves');
  const computeExtremes = (filterCutoffHz: number, filterEnvOctaves: number): number[] => {
    const params = { ...model.params, filterCutoffHz, filterEnvOctaves };
    return envelopeLevels.map((level) => computeCutoffHz(params, level));
  };
  return {
    minHz: Math.min(...computeExtremes(cutoff.min, envOctaves.min)),
    maxHz: Math.max(...computeExtremes(cutoff.max, envOctaves.max)),
  };
}

/** As getCutoffRangeHz, without the instant before the envelopes have risen. */
export function getHeldCutoffRangeHz(model: SoundModel): { minHz: number; maxHz: number } {
  const { params, moments } = model;
  const gateSeconds = computeGateSeconds(params);
  const peakLevel = Math.min(1, gateSeconds / params.env2AttackSeconds);
  const finalLevel = params.arpEnabled
    ? computeEnvelopeLevel(params, 'env2', gateSeconds)
    : getRange(model, 'env2SustainLevel').min;
  return getCutoffRangeHz(model, [
    peakLevel,
    finalLevel,
    ...moments.map((moment) => moment.filterEnvelopeLevel),
  ]);
}

/** The spectrum after the filter, at the most favorable cutoff. */
function filterAtLoudestCutoff(model: SoundModel, spectrum: readonly Band[]): Band[] {
  const { filterType: type, filterResonance: resonance } = model.typicalParams;
  const { minHz, maxHz } = getHeldCutoffRangeHz(model);
  if (isFilterOscillating(model)) return [{ frequencyHz: maxHz, power: SAWTOOTH_POWER }];
  const filters = Array.from({ length: CUTOFF_INTERVAL_COUNT + 1 }, (_, index) => {
    const cutoffHz = minHz * (maxHz / minHz) ** (index / CUTOFF_INTERVAL_COUNT);
    return { type, cutoffHz, resonance };
  });
  const weightedSpectrum = applyPowerGain(spectrum, computeKWeightingPowerGain);
  return applyFilter(
    spectrum,
    findBest(filters, (filter) => sumPower(applyFilter(weightedSpectrum, filter))),
  );
}

/** The level that the amp envelope reaches: below 1 if the arpeggiator ends each note during its attack. */
export function computeAttackPeakLevel({ params }: SoundModel): number {
  return Math.min(1, computeGateSeconds(params) / params.env1AttackSeconds);
}

function countNotesPerWindow(params: ParameterValues): number {
  return params.arpEnabled ? Math.ceil(LOUDNESS_WINDOW_SECONDS / computeArpStepSeconds(params)) : 1;
}

/** The power that the attack, decay and sustain leave. */
export function estimateShapePowerGain(model: SoundModel): number {
  const getMax = (id: ParameterId): number => getRange(model, id).max;
  const burstSeconds = ATTACK_POWER * getMax('env1AttackSeconds') + FALL_POWER * getMax('env1DecaySeconds');
  const burstPowerGain = (countNotesPerWindow(model.params) * burstSeconds) / LOUDNESS_WINDOW_SECONDS;
  return Math.min(1, burstPowerGain + getMax('env1SustainLevel') ** 2);
}

/** The power that the arpeggiator leaves by ending each note early. */
export function estimateGatePowerGain(model: SoundModel): number {
  const peakLevel = computeAttackPeakLevel(model);
  const gateSeconds = computeGateSeconds({ ...model.params, arpGate: getRange(model, 'arpGate').max });
  const noteSeconds =
    (peakLevel < 1 ? ATTACK_POWER : 1) * gateSeconds + FALL_POWER * getRange(model, 'env1ReleaseSeconds').max;
  return (
    peakLevel ** 2 * Math.min(1, (countNotesPerWindow(model.params) * noteSeconds) / LOUDNESS_WINDOW_SECONDS)
  );
}

/** A level that modulation moves counts at its highest, so that a quiet estimate can be trusted. */
export function estimateLevel(model: SoundModel): LevelEstimate {
  const params = model.typicalParams;
  const sources = model.loudestSpectrum;
  const filtered = filterAtLoudestCutoff(model, sources);
  const [sourcesDb, filteredDb, tonedDb] = [sources, filtered, applyDriveTone(filtered, params)].map(
    (bands) => convertPowerToDb(sumWeightedPower(bands) / SAWTOOTH_POWER),
  );
  const velocityGain = 1 - params.ampVelocityAmount * (1 - DEFAULT_VELOCITY ** 2);
  const voiceLevel = VOICE_LEVEL * velocityGain * Math.sqrt(sumPower(filtered));
  const drivenDb = convertPowerToDb(
    (params.driveEnabled ? computeDriveOutput(params, voiceLevel) : voiceLevel) ** 2,
  );
  const isOscillating = isFilterOscillating(model);
  const gainsDb = {
    sources: isOscillating ? 0 : sourcesDb,
    filter: filteredDb - (isOscillating ? 0 : sourcesDb),
    envelope: convertPowerToDb(Math.min(estimateShapePowerGain(model), estimateGatePowerGain(model))),
    drive: tonedDb - filteredDb,
    compressor: params.compressorEnabled ? computeCompressorOutputDb(params, drivenDb) - drivenDb : 0,
    volume: getRange(model, 'masterGainDb').max,
  };
  const levelDb = drivenDb + gainsDb.envelope + gainsDb.drive + gainsDb.compressor + gainsDb.volume;
  const weightingDb = filteredDb - convertPowerToDb(sumPower(filtered) / SAWTOOTH_POWER);
  const loudnessLufs = convertPowerToLufs(CHANNEL_COUNT * 10 ** ((levelDb + weightingDb) / 10));
  return { gainsDb, levelDb, loudnessLufs };
}
