// How keys become notes: the arpeggiator, the voice mode and glide, and the tuning.
import { formatPercent } from '../../patch/formatValue';
import { ARP_DIVISION_OPTIONS, ARP_MODE_OPTIONS, VOICE_MODE_OPTIONS } from '../../patch/parameterOptions';
import { compareInterval, computeErrorCents, roundToSemitone } from '../../tuning/guide/intervals';
import {
  computeStepCents,
  getPeriodCents,
  getStepCount,
  isEqualDivision,
  isOctaveScale,
  type Scale,
} from '../../tuning/scale';
import type { AnatomyCard } from '../card';
import { fixParameters, type SoundModel } from '../model/soundModel';
import { computeArpStepSeconds } from '../model/timing';
import { choosePhraseSteps } from '../phrase';
import {
  describeInterval,
  describeRate,
  formatRoughDuration,
  formatWholeCents,
  joinSentences,
  spellCount,
  type OptionalText,
} from '../wording';

const MIN_AUDIBLE_GLIDE_SECONDS = 0.01;
const MIN_AUDIBLE_DEVIATION_CENTS = 1;
const NOTABLE_SWING = 0.1;
const COMMON_RATIOS = ['5/4', '6/5', '5/3', '3/2'] as const;

const ARP_ORDERS: Record<(typeof ARP_MODE_OPTIONS)[number]['id'], { title: string; order: string }> = {
  up: { title: 'Held keys become a rising run', order: 'from lowest to highest' },
  down: { title: 'Held keys become a falling run', order: 'from highest to lowest' },
  upDown: { title: 'Held keys run up and down', order: 'up and back down' },
  asPlayed: { title: 'Held keys become a pattern', order: 'in the order you pressed them' },
  random: { title: 'Held keys are scattered at random', order: 'in random order' },
};

export function describeArpeggiator({ params, tuning }: SoundModel): AnatomyCard[] {
  if (!params.arpEnabled) return [];
  const { title, order } = ARP_ORDERS[ARP_MODE_OPTIONS[params.arpMode].id];
  const span =
    params.arpOctaveCount > 1
      ? `, over ${spellCount(params.arpOctaveCount)} ${isOctaveScale(tuning) ? 'octaves' : 'rounds of the scale'}`
      : '';
  return [
    {
      ruleId: 'arp',
      partName: 'Arpeggiator',
      title,
      body: joinSentences(
        `The arpeggiator plays them one by one, ${order}${span}.`,
        `It steps ${describeRate(1 / computeArpStepSeconds(params))} (${ARP_DIVISION_OPTIONS[params.arpDivision].label} at ${Math.round(params.tempoBpm)} BPM) and holds each note for ${formatPercent(params.arpGate)} of its step.`,
        params.arpSwing >= NOTABLE_SWING && 'Swing makes every second note late.',
      ),
      picture: { kind: 'arpeggio' },
      target: { parameterId: 'arpDivision' },
      bypass: { params: { arpEnabled: 0 } },
    },
  ];
}

export function describeVoiceMode(model: SoundModel): AnatomyCard[] {
  const { glideSeconds, voiceMode } = model.params;
  const mode = VOICE_MODE_OPTIONS[voiceMode].id;
  const hasGlide = glideSeconds >= MIN_AUDIBLE_GLIDE_SECONDS;
  if (mode === 'poly' && !hasGlide) return [];
  const slide = `over ${formatRoughDuration(glideSeconds)}`;
  const bodies = {
    poly: `Each note starts at the pitch of the one before and slides to its own ${slide}.`,
    mono: `A new key takes over from the last one and starts the note afresh${hasGlide ? `, sliding to its pitch ${slide}` : ''}.`,
    legato: `Press a key before releasing the last, and the same note ${hasGlide ? `slides to the new pitch ${slide}` : 'changes pitch'} without starting again, as a singer would.`,
  };
  return [
    {
      ruleId: 'voice',
      partName: 'Voice',
      title:
        mode === 'poly'
          ? 'Notes slide into each other'
          : `One note at a time${hasGlide ? ', with a slide' : ''}`,
      body: bodies[mode],
      picture: { kind: 'glide' },
      target: { parameterId: hasGlide ? 'glideSeconds' : 'voiceMode' },
      bypass: hasGlide ? fixParameters(model, { glideSeconds: 0 }) : { params: { voiceMode: 0 } },
    },
  ];
}

/** The distances between neighboring pitches within one period, ascending and without zeros. */
export function getStepSizesCents({ degreeCents }: Scale): number[] {
  const pitchesCents = [0, ...degreeCents].sort((first, second) => first - second);
  return pitchesCents
    .slice(1)
    .map((cents, index) => cents - pitchesCents[index])
    .filter((cents) => cents > 0)
    .sort((first, second) => first - second);
}

function describeSteps(scale: Scale): string {
  const stepCount = getStepCount(scale);
  const period = isOctaveScale(scale) ? 'the octave' : describeInterval(getPeriodCents(scale));
  const sizes = getStepSizesCents(scale);
  if (sizes.length === 0) return 'puts every key on the same pitch';
  if (stepCount === 1) return `has one step, of ${formatWholeCents(sizes[0])}`;
  return isEqualDivision(scale)
    ? `divides ${period} into ${stepCount} equal steps of ${formatWholeCents(sizes[0])}`
    : `divides ${period} into ${stepCount} uneven steps, of ${Math.round(sizes[0])} to ${formatWholeCents(sizes[sizes.length - 1])}`;
}

/** The first common interval above step 0 that is clearly nearer to its pure ratio than in 12-TET. */
function describePurerInterval(scale: Scale): OptionalText {
  const interval = COMMON_RATIOS.map((ratio) => compareInterval(scale, ratio)).find(
    (candidate) =>
      computeErrorCents(candidate) < Math.abs(candidate.equalTemperedCents - candidate.pureCents) / 2,
  );
  return (
    interval &&
    `The ${interval.name.toLowerCase()} above its first note is nearer to pure, so it rings more calmly.`
  );
}

export function describeTuning({ tuning }: SoundModel): AnatomyCard[] {
  const deviationsCents = tuning.degreeCents.map((cents) => Math.abs(cents - roundToSemitone(cents)));
  const deviationCents = Math.max(...deviationsCents);
  const card = {
    ruleId: 'tuning',
    partName: 'Tuning',
    picture: { kind: 'tuning' },
    target: 'tuning',
  } as const;
  const steps = `${tuning.name} ${describeSteps(tuning)}.`;
  if (deviationCents < MIN_AUDIBLE_DEVIATION_CENTS) {
    const isStandard = getStepCount(tuning) === 12 && isOctaveScale(tuning);
    const title = isStandard ? 'It is tuned like a piano' : 'Every note is also on a piano';
    return [
      {
        ...card,
        title,
        body: `${steps} Another tuning changes how chords ring, and leaves the tone as it is.`,
      },
    ];
  }
  const [root, fifth] = choosePhraseSteps(tuning);
  const farthestStep = deviationsCents.indexOf(deviationCents) + 1;
  const octaveTitle =
    getStepCount(tuning) === 12
      ? 'The usual 12 notes, tuned differently'
      : `${getStepCount(tuning)} notes per octave instead of 12`;
  const isLow = computeStepCents(tuning, farthestStep) <= computeStepCents(tuning, fifth);
  return [
    {
      ...card,
      title: isOctaveScale(tuning) ? octaveTitle : 'The scale does not repeat at the octave',
      body: joinSentences(
        steps,
        `Its notes lie up to ${formatWholeCents(deviationCents)} from a piano’s.`,
        describePurerInterval(tuning),
      ),
      bypass: { isEqualTempered: true },
      auditionSteps: [root, fifth, farthestStep + (isLow ? getStepCount(tuning) : 0)],
    },
  ];
}
