// One card for each slot of the modulation matrix, and one for each macro.
import { getEnvelopeValues, type EnvelopeId } from '../../graphs/envelope';
import { formatPercent } from '../../patch/formatValue';
import { getSourceLabel, SOURCE_DESCRIPTIONS } from '../../patch/labels';
import { PARAMETER_BY_ID, type ParameterId } from '../../patch/parameters';
import { normalizeValue } from '../../patch/parameterValue';
import { MACRO_IDS } from '../../patch/patch';
import type { Route } from '../../patch/routes';
import { SEMITONE_CENTS } from '../../tuning/cents';
import type { AnatomyCard, CardPicture, Gesture, LfoId } from '../card';
import { findRouteObstacle, getActiveRoutes } from '../model/inactivity';
import { computeValue, getRestingSources, isEnvelope, isLfo } from '../model/modulation';
import { findSlotIndex, getRange, getReach, type SoundModel } from '../model/soundModel';
import { capitalize, describeInterval, formatParameter, joinList, joinSentences } from '../wording';
import { describeMove, nameDestination, nameSource, type Move } from './destinations';
import { findLfoRole, isLfoRouteFaint, isPitchDestination } from './lfoRoles';
import { createLfoAudition, describeWait, isGesture, isLfoWaiting } from './lfos';

type RouteText = Pick<
  AnatomyCard,
  'title' | 'body' | 'bypass' | 'gesture' | 'claims' | 'isPerformanceControl'
>;

interface Sweep {
  start: number;
  end: number;
}

/** An envelope whose attack is this much shorter than its decay is heard as a strike. */
const STRIKE_ATTACK_FRACTION = 0.1;

const GESTURE_TEXTS: Record<Gesture, { subject: string; instruction: string }> = {
  velocity: { subject: 'Playing harder', instruction: 'From the softest note to the hardest,' },
  modwheel: { subject: 'The mod wheel', instruction: 'As you push the mod wheel of a MIDI keyboard,' },
  pressure: { subject: 'Pressure', instruction: 'As you press into a held key, or drag down on it,' },
  slide: { subject: 'Sliding up', instruction: 'As you slide a finger up a held key,' },
};

/** The values of the route's destination at both ends of its source, while the other sources rest. */
function computeSweep(model: SoundModel, route: Route): Sweep {
  const { source, destination } = route;
  const getDepth = (lfo: LfoId): number =>
    isLfoWaiting(model, lfo) ? getReach(model, `${lfo}Depth`).max : getRange(model, `${lfo}Depth`).max;
  const [startLevel, endLevel] = isLfo(source) ? [-getDepth(source), getDepth(source)] : [0, 1];
  const computeAt = (level: number): number =>
    computeValue(model, destination, { ...getRestingSources(model.params), [source]: level });
  return { start: computeAt(startLevel), end: computeAt(endLevel) };
}

function createSweepPicture({ source, destination }: Route, { start, end }: Sweep): CardPicture {
  const parameter = PARAMETER_BY_ID[destination];
  return {
    kind: 'sweep',
    sourceKind: SOURCE_DESCRIPTIONS[source].kind,
    start: normalizeValue(parameter, start),
    end: normalizeValue(parameter, end),
  };
}

function getSweepCents(id: ParameterId, { start, end }: Sweep): number {
  return (end - start) * (id.endsWith('Semitones') ? SEMITONE_CENTS : 1);
}

function describeLfoRoute(model: SoundModel, route: Route, lfo: LfoId, sweep: Sweep): RouteText {
  const id = route.destination;
  const [low, high] = [sweep.start, sweep.end]
    .sort((first, second) => first - second)
    .map((value) => formatParameter(id, value));
  const extent = isPitchDestination(id)
    ? `by up to ${describeInterval(getSweepCents(id, sweep) / 2)} each way`
    : `between ${low} and ${high}`;
  const title = findLfoRole(model, route, lfo)?.title ?? `${capitalize(nameDestination(id))} rises and falls`;
  const isWaiting = isLfoWaiting(model, lfo);
  return {
    title: isWaiting
      ? `${title}, on demand`
      : `${title}${isLfoRouteFaint(model, route, lfo) ? ', faintly' : ''}`,
    body: joinSentences(
      `${nameSource(model, lfo)} ${isWaiting ? 'can move' : 'keeps moving'} ${nameDestination(id)} ${extent}.`,
      isWaiting && `Nothing moves ${describeWait(model, lfo)}.`,
    ),
    ...createLfoAudition(model, lfo, [model.routes.indexOf(route)]),
  };
}

function describeExtent(id: ParameterId, sweep: Sweep, { figures }: Move): string {
  const cents = getSweepCents(id, sweep);
  return isPitchDestination(id)
    ? `${cents > 0 ? 'up' : 'down'} by ${describeInterval(cents)}`
    : `from ${figures}`;
}

function describeEnvelopeRoute(
  model: SoundModel,
  route: Route,
  envelope: EnvelopeId,
  sweep: Sweep,
): RouteText {
  const id = route.destination;
  const move = describeMove(model, id, sweep.start, sweep.end);
  const { attackSeconds, decaySeconds, sustainLevel } = getEnvelopeValues(model.params, envelope);
  const isStrike = sustainLevel === 0 && attackSeconds < STRIKE_ATTACK_FRACTION * decaySeconds;
  const ending =
    sustainLevel === 1
      ? 'keeps it there'
      : `lets it fall ${sustainLevel === 0 ? 'back' : 'part of the way back'}`;
  return {
    title: `${isStrike ? 'The strike' : 'Each note'} ${move.action}`,
    body: `As a note begins, ${nameSource(model, envelope)} takes ${nameDestination(id)} ${describeExtent(id, sweep, move)}, then ${ending}.`,
    bypass: { mutedRouteIndices: [model.routes.indexOf(route)] },
    claims: move.claims,
  };
}

function describeGestureRoute(model: SoundModel, route: Route, gesture: Gesture, sweep: Sweep): RouteText {
  const id = route.destination;
  const move = describeMove(model, id, sweep.start, sweep.end);
  const { subject, instruction } = GESTURE_TEXTS[gesture];
  return {
    title: `${subject} ${move.action}`,
    body: `${instruction} ${nameDestination(id)} goes ${describeExtent(id, sweep, move)}.`,
    bypass: { mutedRouteIndices: [model.routes.indexOf(route)] },
    gesture,
    isPerformanceControl: true,
    claims: move.claims,
  };
}

function describeRouteText(model: SoundModel, route: Route, sweep: Sweep): RouteText | null {
  const { source } = route;
  if (isLfo(source)) return describeLfoRoute(model, route, source, sweep);
  if (isEnvelope(source)) return describeEnvelopeRoute(model, route, source, sweep);
  // A slot whose source is a macro is described on the macro's card.
  return isGesture(source) ? describeGestureRoute(model, route, source, sweep) : null;
}

export function describeRoutes(model: SoundModel): AnatomyCard[] {
  return model.routes.flatMap((route, routeIndex) => {
    const slotIndex = findSlotIndex(model, routeIndex);
    if (slotIndex === undefined || findRouteObstacle(model, route)) return [];
    const sweep = computeSweep(model, route);
    const text = sweep.start === sweep.end ? null : describeRouteText(model, route, sweep);
    if (!text) return [];
    return {
      ruleId: `slot${slotIndex + 1}`,
      partName: `Matrix ${slotIndex + 1}`,
      picture: createSweepPicture(route, sweep),
      target: { slotIndex },
      ...text,
    };
  });
}

export function describeMacros(model: SoundModel): AnatomyCard[] {
  return MACRO_IDS.flatMap((macro, macroIndex) => {
    const targets = getActiveRoutes(model, macro)
      .map((route) => ({ route, sweep: computeSweep(model, route) }))
      .filter(({ sweep }) => sweep.start !== sweep.end);
    if (targets.length === 0) return [];
    const moves = targets.map(({ route, sweep }) =>
      describeMove(model, route.destination, sweep.start, sweep.end),
    );
    const name = getSourceLabel(macro, model.patch.macros);
    const value = model.params[macro];
    return {
      ruleId: macro,
      partName: `Macro ${macroIndex + 1}`,
      title: `“${name}” ${moves[0].action}`,
      body: `This knob is at ${formatPercent(value)}. Turned from 0 to full, it ${joinList(moves.map(({ action, figures }) => `${action} (${figures})`))}.`,
      picture: { kind: 'sweep', sourceKind: 'macro', start: 0, end: value },
      target: { parameterId: macro },
      isPerformanceControl: true,
      bypass: value > 0 ? { params: { [macro]: 0 } } : undefined,
      claims: moves.flatMap(({ claims }) => claims),
    };
  });
}
