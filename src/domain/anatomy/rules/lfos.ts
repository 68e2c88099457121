import { formatValue } from '../../patch/formatValue';
import { SECTION_LABELS } from '../../patch/labels';
import { LFO_DIVISION_OPTIONS, LFO_WAVEFORM_OPTIONS } from '../../patch/parameterOptions';
import { PARAMETER_BY_ID } from '../../patch/parameters';
import type { AnatomyCard, Gesture, LfoId } from '../card';
import { getActiveRoutes } from '../model/inactivity';
import { findRaisingSources, findRouteIndices, getRange, type SoundModel } from '../model/soundModel';
import { computeLfoRateHz } from '../model/timing';
import { describeRate, formatRoughDuration, joinList, joinSentences } from '../wording';
import { nameSource } from './destinations';
import { findMainLfoRole } from './lfoRoles';

const SLOW_RATE_HZ = 0.7;
const FAST_RATE_HZ = 4;
const NOTABLE_FADE_IN_SECONDS = 0.1;

const MOTIONS: Record<(typeof LFO_WAVEFORM_OPTIONS)[number]['id'], string> = {
  sine: 'swings smoothly back and forth',
  triangle: 'goes evenly up and down',
  rampUp: 'climbs and snaps back',
  rampDown: 'jumps up and slides back down',
  square: 'flips between two settings and back',
  sampleAndHold: 'jumps to a new random setting',
  smoothRandom: 'wanders to a new random setting',
};

/** An LFO whose depth stays at 0 until a macro or a gesture raises it. */
export function isLfoWaiting(model: SoundModel, lfo: LfoId): boolean {
  return getRange(model, `${lfo}Depth`).max === 0;
}

export function isGesture(source: string): source is Gesture {
  return ['velocity', 'modwheel', 'pressure', 'slide'].includes(source);
}

/** "until you use the mod wheel" */
export function describeWait(model: SoundModel, lfo: LfoId): string {
  const names = findRaisingSources(model, `${lfo}Depth`).map((source) => nameSource(model, source));
  return `until you use ${joinList(names, 'or') || 'its Depth'}`;
}

/** How Hear without mutes routes of `lfo`; a waiting LFO needs the gesture that brings it in. */
export function createLfoAudition(
  model: SoundModel,
  lfo: LfoId,
  mutedRouteIndices: number[],
): Pick<AnatomyCard, 'bypass' | 'gesture' | 'isPerformanceControl'> {
  if (!isLfoWaiting(model, lfo)) return { bypass: { mutedRouteIndices } };
  const gesture = findRaisingSources(model, `${lfo}Depth`).find(isGesture);
  return gesture
    ? { bypass: { mutedRouteIndices }, gesture, isPerformanceControl: true }
    : { isPerformanceControl: true };
}

function describeLfo(model: SoundModel, lfo: LfoId): AnatomyCard[] {
  if (getActiveRoutes(model, lfo).length === 0) return [];
  const { params } = model;
  const name = SECTION_LABELS[lfo];
  const rateHz = computeLfoRateHz(params, lfo);
  const noun = findMainLfoRole(model, lfo)?.noun ?? 'motion';
  const action = MOTIONS[LFO_WAVEFORM_OPTIONS[params[`${lfo}Waveform`]].id];
  const division = LFO_DIVISION_OPTIONS[params[`${lfo}Division`]];
  const isSynced = division.beatCount > 0;
  const pace = rateHz < SLOW_RATE_HZ ? 'slow' : rateHz < FAST_RATE_HZ ? 'steady' : 'quick';
  const fadeInSeconds = params[`${lfo}FadeInSeconds`];
  return [
    {
      ruleId: lfo,
      partName: name,
      title: isSynced
        ? `${name} keeps the ${noun} on the beat`
        : `${name} sets a ${pace} pace for the ${noun}`,
      body: joinSentences(
        `It ${action} ${describeRate(rateHz)}${isSynced ? ` (${division.label} at ${formatValue(PARAMETER_BY_ID.tempoBpm, params.tempoBpm)})` : ''}.`,
        isLfoWaiting(model, lfo)
          ? 'Its Depth is at 0 until you bring it in.'
          : fadeInSeconds >= NOTABLE_FADE_IN_SECONDS &&
              `It fades in over the first ${formatRoughDuration(fadeInSeconds)} of a note.`,
      ),
      picture: { kind: 'lfo', lfo },
      target: { parameterId: isSynced ? `${lfo}Division` : `${lfo}RateHz` },
      ...createLfoAudition(
        model,
        lfo,
        findRouteIndices(model, ({ source }) => source === lfo),
      ),
    },
  ];
}

export function describeLfos(model: SoundModel): AnatomyCard[] {
  return [...describeLfo(model, 'lfo1'), ...describeLfo(model, 'lfo2')];
}
