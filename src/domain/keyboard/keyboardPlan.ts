// Chooses the layout and span that suit a scale and a size, within the user's preferences.
import type { KeyboardGeometry, KeyboardLayout, LayoutRequest } from './geometry';
import { createHexGeometry } from './hexLayout';
import type { KeyboardScale } from './keyboardScale';
import { createPianoGeometry, createReducedPianoGeometry } from './pianoLayout';
import { createStepsGeometry } from './stepsLayout';
import type { Size } from '../geometry';

export const OCTAVE_COUNTS = [2, 3, 4] as const;

export interface KeyboardChoice {
  /** Null chooses automatically. A layout that the scale or the size rules out is ignored. */
  layout: KeyboardLayout | null;
  /** Null chooses automatically. */
  octaveCount: number | null;
  /** A mini keyboard may span one octave, and may omit split keys. */
  isMini: boolean;
}

export interface KeyboardPlan {
  layout: KeyboardLayout;
  octaveCount: number;
  /** The scroll strip lies above the keys. Its height is 0 if every key is visible. */
  stripHeight: number;
  createGeometry: (scrollFraction: number) => KeyboardGeometry;
}

type GeometryFactory = (request: LayoutRequest) => KeyboardGeometry | null;

const GEOMETRY_FACTORIES: Record<KeyboardLayout, GeometryFactory> = {
  piano: createPianoGeometry,
  hex: createHexGeometry,
  steps: createStepsGeometry,
};

/** Up to this step count, plain rows are easier to read than a lattice. */
const MAX_ROW_STEP_COUNT = 24;
/** The automatic choice prefers Steps to hexagons that are smaller, or that cover less of the keyboard. */
const MIN_AUTOMATIC_HEX_SIZE_RATIO = 0.68;
const MIN_AUTOMATIC_HEX_COVERAGE = 0.7;
const MIN_MINI_KEY_WIDTH = 40;
const STRIP_HEIGHT = 44;
const COMPACT_STRIP_HEIGHT = 30;
const MIN_HEIGHT_FOR_FULL_STRIP = 200;

function createPlan(
  factory: GeometryFactory,
  scale: KeyboardScale,
  { width, height }: Size,
  octaveCount: number,
): KeyboardPlan | null {
  const request = { scale, octaveCount, width, height, scrollFraction: 0 };
  const isScrolled = factory(request)?.scrollPositionCount !== 1;
  const scrolledStripHeight = height >= MIN_HEIGHT_FOR_FULL_STRIP ? STRIP_HEIGHT : COMPACT_STRIP_HEIGHT;
  const stripHeight = isScrolled ? scrolledStripHeight : 0;
  const keysRequest = { ...request, height: height - stripHeight };
  const firstGeometry = factory(keysRequest);
  if (!firstGeometry) return null;
  return {
    layout: firstGeometry.layout,
    octaveCount,
    // The lower height can select another lattice, which may not need to scroll.
    stripHeight: firstGeometry.scrollPositionCount > 1 ? stripHeight : 0,
    createGeometry: (scrollFraction) => factory({ ...keysRequest, scrollFraction }) ?? firstGeometry,
  };
}

/** The widest span whose keys are all visible and large, or else the narrowest. */
function createWidestPlan(
  factory: GeometryFactory,
  scale: KeyboardScale,
  size: Size,
  { octaveCount, isMini }: KeyboardChoice,
): KeyboardPlan | null {
  if (octaveCount !== null) return createPlan(factory, scale, size, octaveCount);
  const octaveCounts = isMini ? [1, ...OCTAVE_COUNTS] : OCTAVE_COUNTS;
  const plans = octaveCounts.map((count) => createPlan(factory, scale, size, count));
  const hasLargeKeys = (plan: KeyboardPlan | null): boolean => {
    if (!plan || plan.stripHeight > 0) return false;
    const { keys, keySizeRatio } = plan.createGeometry(0);
    const isSingleRow = keys[0].height === size.height;
    return isMini ? isSingleRow && keys[0].width >= MIN_MINI_KEY_WIDTH : keySizeRatio >= 1;
  };
  return plans.filter(hasLargeKeys).at(-1) ?? plans[0];
}

function hasSuitableHexagons(plan: KeyboardPlan, { width, height }: Size): boolean {
  const { keys, keySizeRatio } = plan.createGeometry(0);
  const coverage = (keys.length * keys[0].width * keys[0].height) / (width * height);
  return (
    plan.stripHeight === 0 &&
    keySizeRatio >= MIN_AUTOMATIC_HEX_SIZE_RATIO &&
    coverage >= MIN_AUTOMATIC_HEX_COVERAGE
  );
}

export function planKeyboard(scale: KeyboardScale, size: Size, choice: KeyboardChoice): KeyboardPlan {
  const planWith = (factory: GeometryFactory): KeyboardPlan | null =>
    createWidestPlan(factory, scale, size, choice);
  const planAutomaticHex = (): KeyboardPlan | null => {
    const plan = scale.stepCount > MAX_ROW_STEP_COUNT ? planWith(createHexGeometry) : null;
    return plan && hasSuitableHexagons(plan, size) ? plan : null;
  };
  const plan =
    (choice.layout && planWith(GEOMETRY_FACTORIES[choice.layout])) ??
    planWith(createPianoGeometry) ??
    (choice.isMini ? planWith(createReducedPianoGeometry) : planAutomaticHex()) ??
    planWith(createStepsGeometry);
  if (!plan) throw new Error(`No layout for stepCount=${scale.stepCount} at ${size.width}x${size.height}`);
  return plan;
}
