import { getEnvelopeValues, type EnvelopeValues } from '../../graphs/envelope';
import { computeEnvelopePeakHz } from '../../graphs/filter';
import { formatPercent } from '../../patch/formatValue';
import { compareWith, type AnatomyCard, type Claim } from '../card';
import { findParameterObstacle, getActiveRoutes } from '../model/inactivity';
import { computeAttackPeakLevel } from '../model/level';
import {
  estimateBrightnessHz,
  findRouteIndices,
  fixParameters,
  getFilterShape,
  isBrightnessUncertain,
  type SoundModel,
} from '../model/soundModel';
import { computeGateSeconds } from '../model/timing';
import { formatRoughDuration, formatRoughFrequency, joinList, joinSentences } from '../wording';
import { compareValues } from './claims';
import { nameDestination } from './destinations';
import { compareBrightness } from './filter';

const SOFT_ATTACK_SECONDS = 0.04;
const SLOW_ATTACK_SECONDS = 0.17;
const LONG_RELEASE_SECONDS = 0.6;
const SHORT_DECAY_SECONDS = 0.9;
/** A note that falls below this level counts as dying away. */
const FADED_SUSTAIN_LEVEL = 0.15;
const FULL_SUSTAIN_LEVEL = 0.95;
const MIN_SWEEP_RATIO = 1.1;
const GATE_ENVELOPE = { env1AttackSeconds: 0.005, env1SustainLevel: 1, env1ReleaseSeconds: 0.05 };

export interface NoteShape {
  isSlow: boolean;
  isFading: boolean;
  isShort: boolean;
  isLingering: boolean;
}

export function getNoteShape({ params }: SoundModel): NoteShape {
  const { attackSeconds, decaySeconds, sustainLevel, releaseSeconds } = getEnvelopeValues(params, 'env1');
  // After a very brief decay, a low sustain is heard as a quiet, steady note.
  const isFading = sustainLevel < Math.min(FADED_SUSTAIN_LEVEL, Math.sqrt(decaySeconds) / 2);
  return {
    isSlow: attackSeconds >= SLOW_ATTACK_SECONDS && attackSeconds < computeGateSeconds(params),
    isFading,
    isShort: isFading && decaySeconds < SHORT_DECAY_SECONDS,
    isLingering: !isFading && releaseSeconds >= LONG_RELEASE_SECONDS,
  };
}

function getAmpTitle({ isSlow, isFading, isShort, isLingering }: NoteShape, values: EnvelopeValues): string {
  if (isSlow) return `It swells${isFading ? ', then dies away' : isLingering ? ', then lingers' : ' in'}`;
  if (isFading) return isShort ? 'Each note is a short pluck' : 'It strikes, then rings out';
  const start = values.attackSeconds >= SOFT_ATTACK_SECONDS ? 'It eases in' : 'It starts at once';
  if (isLingering) return `${start} and lingers`;
  return values.sustainLevel >= FULL_SUSTAIN_LEVEL ? `${start} and holds` : `${start}, then settles`;
}

function describeHeldLevel({ decaySeconds, sustainLevel }: EnvelopeValues): string {
  if (sustainLevel >= FULL_SUSTAIN_LEVEL) return 'stay there while you hold the key';
  const decay = formatRoughDuration(decaySeconds);
  if (sustainLevel === 0) return `die away within ${decay}, even if you keep holding`;
  return `drop to ${formatPercent(sustainLevel)} over ${decay}`;
}

/** Without sustain, only a note that is released before its decay ends has a release. */
function describeReleaseMoment({ params }: SoundModel): string {
  if (params.env1SustainLevel === 0)
    return params.arpEnabled ? 'If a step ends sooner' : 'If you let go sooner';
  return params.arpEnabled ? 'Once a step ends' : 'Once you let go';
}

export function describeAmpEnvelope(model: SoundModel): AnatomyCard[] {
  const values = getEnvelopeValues(model.params, 'env1');
  const shape = getNoteShape(model);
  const isGate =
    values.attackSeconds < SOFT_ATTACK_SECONDS &&
    values.sustainLevel >= FULL_SUSTAIN_LEVEL &&
    values.releaseSeconds <= 2 * GATE_ENVELOPE.env1ReleaseSeconds;
  const isTruncated = computeAttackPeakLevel(model) < 1;
  const attack = formatRoughDuration(values.attackSeconds);
  const title = isTruncated ? 'Each note is cut off as it swells' : getAmpTitle(shape, values);
  const bypass = fixParameters(model, GATE_ENVELOPE);
  const claims: Claim[] = [];
  if (shape.isSlow)
    claims.push(compareValues(model, 'slower', {}, { env1AttackSeconds: GATE_ENVELOPE.env1AttackSeconds }));
  if (shape.isLingering)
    claims.push(
      compareValues(
        model,
        'longer',
        { env1ReleaseSeconds: values.releaseSeconds },
        { env1ReleaseSeconds: GATE_ENVELOPE.env1ReleaseSeconds },
      ),
    );
  if (shape.isShort) claims.push(compareValues(model, 'shorter', {}, { env1SustainLevel: 1 }));
  return [
    {
      ruleId: 'env1',
      partName: 'Amp envelope',
      title: isGate ? 'It switches on and off like an organ' : title,
      body: joinSentences(
        isTruncated
          ? `Notes need ${attack} to reach full volume.`
          : `Notes reach full volume in ${attack} and ${describeHeldLevel(values)}.`,
        `${describeReleaseMoment(model)}, they ${values.releaseSeconds < LONG_RELEASE_SECONDS ? 'stop within' : 'fade for'} ${formatRoughDuration(values.releaseSeconds)}.`,
        isGate && 'Raise Attack for a swell, or lower Sustain for a pluck.',
      ),
      picture: { kind: 'envelope', envelope: 'env1' },
      target: { parameterId: shape.isFading ? 'env1DecaySeconds' : 'env1AttackSeconds' },
      stage: 'amp',
      bypass: isGate ? undefined : bypass,
      claims,
    },
  ];
}

/** "rises in 5 ms and falls back over 300 ms" */
function describeContour({ attackSeconds, decaySeconds, sustainLevel }: EnvelopeValues): string {
  const rise = `rises in ${formatRoughDuration(attackSeconds)}`;
  if (sustainLevel >= FULL_SUSTAIN_LEVEL) return `${rise} and stays up until you let go`;
  return `${rise} and falls ${sustainLevel === 0 ? 'back' : `to ${formatPercent(sustainLevel)}`} over ${formatRoughDuration(decaySeconds)}`;
}

function getFilterEnvelopeTitle({ params }: SoundModel, isBrighter: boolean): string {
  const { attackSeconds, decaySeconds, sustainLevel } = getEnvelopeValues(params, 'env2');
  if (!isBrighter) return `Each note sweeps the filter ${params.filterEnvOctaves > 0 ? 'up' : 'down'}`;
  if (attackSeconds >= 2 * SLOW_ATTACK_SECONDS) return 'It slowly brightens';
  if (attackSeconds >= SOFT_ATTACK_SECONDS) return 'Each note opens with a “wah”';
  if (sustainLevel >= FULL_SUSTAIN_LEVEL) return 'The filter opens while you hold';
  return decaySeconds < SHORT_DECAY_SECONDS
    ? 'Each note starts with a bright snap'
    : 'It starts bright, then mellows';
}

function describeFilterSweep(model: SoundModel): AnatomyCard | null {
  const { params } = model;
  const { attackSeconds, decaySeconds, sustainLevel } = getEnvelopeValues(params, 'env2');
  const [startHz, peakHz, sustainHz] = [0, 1, sustainLevel].map((level) =>
    computeEnvelopePeakHz(params.filterCutoffHz, level * params.filterEnvOctaves),
  );
  const isNegligible = Math.max(startHz / peakHz, peakHz / startHz) < MIN_SWEEP_RATIO;
  if (isNegligible || findParameterObstacle(model, 'filterEnvOctaves')) return null;
  const bypass = fixParameters(model, { filterEnvOctaves: 0 });
  const isBrighter =
    getFilterShape(params) === 'lowpass' &&
    peakHz > startHz &&
    !isBrightnessUncertain(model) &&
    compareBrightness(estimateBrightnessHz(model), estimateBrightnessHz(model, bypass.params)) === 'brighter';
  return {
    ruleId: 'env2',
    partName: 'Filter envelope',
    title: getFilterEnvelopeTitle(model, isBrighter),
    body: joinSentences(
      `The filter envelope ${peakHz > startHz ? 'lifts' : 'lowers'} the cutoff from ${formatRoughFrequency(startHz)} to ${formatRoughFrequency(peakHz)} in ${formatRoughDuration(attackSeconds)}.`,
      sustainLevel < FULL_SUSTAIN_LEVEL &&
        `Over the next ${formatRoughDuration(decaySeconds)} it ${sustainLevel === 0 ? 'goes all the way back' : `settles at ${formatRoughFrequency(sustainHz)}`}.`,
    ),
    picture: { kind: 'envelope', envelope: 'env2' },
    target: { parameterId: 'filterEnvOctaves' },
    stage: 'filter',
    bypass,
    claims: isBrighter ? [compareWith('brighter', bypass)] : [],
  };
}

function describeRoutedEnvelope(model: SoundModel, envelope: 'env2' | 'env3'): AnatomyCard[] {
  const routes = getActiveRoutes(model, envelope);
  if (routes.length === 0) return [];
  const values = getEnvelopeValues(model.params, envelope);
  const isBrief =
    values.attackSeconds + values.decaySeconds < SHORT_DECAY_SECONDS &&
    values.sustainLevel < FULL_SUSTAIN_LEVEL;
  const name = envelope === 'env2' ? 'Env 2' : 'Env 3';
  return [
    {
      ruleId: envelope,
      partName: envelope === 'env2' ? 'Filter envelope' : 'Mod envelope',
      title: isBrief ? `${name} acts as each note begins` : `${name} unfolds as a note is held`,
      body: `It ${describeContour(values)}, and takes ${joinList(routes.map(({ destination }) => nameDestination(destination)))} with it.`,
      picture: { kind: 'envelope', envelope },
      target: { parameterId: `${envelope}DecaySeconds` },
      bypass: { mutedRouteIndices: findRouteIndices(model, ({ source }) => source === envelope) },
    },
  ];
}

export function describeFilterEnvelope(model: SoundModel): AnatomyCard[] {
  const sweep = describeFilterSweep(model);
  return sweep ? [sweep] : describeRoutedEnvelope(model, 'env2');
}

export function describeModEnvelope(model: SoundModel): AnatomyCard[] {
  return describeRoutedEnvelope(model, 'env3');
}
