// Which cards the Edit screen has, and how they are arranged for a size.
import type { Size } from '@/domain/geometry';
import { clamp } from '@/domain/math';
import type { Section } from '@/domain/patch/parameterDefinition';
import { PARAMETER_BY_ID } from '@/domain/patch/parameters';

import type { EditTarget } from '../navigation';

/** The chip of each card, in the order of one or two columns. */
export const CHIP_BY_CARD = {
  osc1: 'Osc',
  osc2: 'Osc',
  unison: 'Unison',
  fm: 'FM',
  filter: 'Filter',
  envelope: 'Env',
  lfo: 'LFO',
  matrix: 'Matrix',
  drive: 'FX',
  phaser: 'FX',
  chorus: 'FX',
  delay: 'FX',
  reverb: 'FX',
  compressor: 'FX',
  arp: 'Arp',
  voice: 'Voice',
  output: 'Output',
  macros: 'Macros',
} as const;

export type CardId = keyof typeof CHIP_BY_CARD;
export type ChipLabel = (typeof CHIP_BY_CARD)[CardId];

export const CARD_IDS = Object.keys(CHIP_BY_CARD) as CardId[];

/** The first row has the three cards that shape a sound most. */
const THREE_COLUMN_ROWS: CardId[][] = [
  ['osc1', 'filter', 'envelope'],
  ['osc2', 'unison', 'fm'],
  ['lfo', 'matrix', 'macros'],
  ['drive', 'phaser', 'chorus'],
  ['delay', 'reverb', 'compressor'],
  ['arp', 'voice', 'output'],
];

const CARD_BY_SECTION: Record<Section, CardId> = {
  osc1: 'osc1',
  osc2: 'osc2',
  noise: 'fm',
  unison: 'unison',
  fm: 'fm',
  filter: 'filter',
  env1: 'envelope',
  env2: 'envelope',
  env3: 'envelope',
  lfo1: 'lfo',
  lfo2: 'lfo',
  drive: 'drive',
  phaser: 'phaser',
  chorus: 'chorus',
  delay: 'delay',
  reverb: 'reverb',
  compressor: 'compressor',
  limiter: 'output',
  arp: 'arp',
  macros: 'macros',
  output: 'voice',
};

export const CARD_GAP = 10;
export const PAGE_MARGIN = 16;
export const CHIP_COLUMN_WIDTH = 92;
const CHIP_ROW_HEIGHT = 48;
const MIN_CARD_WIDTH = 320;
/** In a short view a card is wide enough to have all its knobs in one row. */
const MIN_SHORT_CARD_WIDTH = 424;
const MIN_WIDTH_FOR_CHIP_COLUMN = 500;
/** Height of a card with one row of knobs, without its graph. */
const CARD_HEIGHT_WITHOUT_GRAPH = 168;
/** The same for a compact card with two rows of knobs. */
const COMPACT_CARD_HEIGHT_WITHOUT_GRAPH = 152;
const COMPACT_PAGE_MARGIN = 8;
/** A lower view cannot show a regular card with all of its knobs. */
const MIN_REGULAR_VIEWPORT_HEIGHT = 220;
const MIN_GRAPH_HEIGHT = 44;
/** A graph shrinks toward this height so that a card with two rows of knobs fits the view. */
const MIN_REGULAR_GRAPH_HEIGHT = 72;
const PREFERRED_GRAPH_HEIGHT = 112;
const KNOB_ROW_HEIGHT = 90;
const MIN_CARD_WIDTH_FOR_SIDE_GRAPH = 520;
/** Height of a card without the graph that has its knobs beside it. */
const CARD_HEIGHT_WITHOUT_SIDE_GRAPH = 78;

export interface CardSize {
  cardWidth: number;
  minGraphHeight: number;
  /** A graph grows with its row, but not so far that its knobs leave the view. */
  maxGraphHeight: number;
  /** Cards have narrow margins, and small knobs with their text beside them. */
  isCompact: boolean;
  /** The graph is beside the knobs, since above them it would be wide and flat. */
  hasSideGraph: boolean;
  /** A card's notice is in its header, since below the knobs it would be out of view. */
  isNoticeInHeader: boolean;
}

export interface CardLayout {
  rows: CardId[][];
  gridWidth: number;
  cardSize: CardSize;
  pageMargin: number;
  viewportHeight: number;
  /** The chips are in a column beside the cards, where a row would cost too much height. */
  hasChipColumn: boolean;
}

export function createRows(columnCount: number): CardId[][] {
  if (columnCount === 3) return THREE_COLUMN_ROWS;
  return Array.from({ length: CARD_IDS.length / columnCount }, (_, rowIndex) =>
    CARD_IDS.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function computeCardSize(
  cardWidth: number,
  viewportHeight: number,
  isCompact: boolean,
): Omit<CardSize, 'isNoticeInHeader'> {
  const stackedHeight =
    viewportHeight - (isCompact ? COMPACT_CARD_HEIGHT_WITHOUT_GRAPH : CARD_HEIGHT_WITHOUT_GRAPH);
  const hasSideGraph = cardWidth >= MIN_CARD_WIDTH_FOR_SIDE_GRAPH && stackedHeight < PREFERRED_GRAPH_HEIGHT;
  const maxGraphHeight = Math.max(
    MIN_GRAPH_HEIGHT,
    hasSideGraph ? viewportHeight - CARD_HEIGHT_WITHOUT_SIDE_GRAPH : stackedHeight,
  );
  const hasOneKnobRow = cardWidth >= MIN_SHORT_CARD_WIDTH;
  const preferredHeight = hasOneKnobRow
    ? PREFERRED_GRAPH_HEIGHT
    : clamp(stackedHeight - KNOB_ROW_HEIGHT, MIN_REGULAR_GRAPH_HEIGHT, PREFERRED_GRAPH_HEIGHT);
  const minGraphHeight = hasSideGraph ? maxGraphHeight : Math.min(maxGraphHeight, preferredHeight);
  return { cardWidth, minGraphHeight, maxGraphHeight, isCompact, hasSideGraph };
}

export function computeCardLayout({ width, height }: Size, isShort: boolean): CardLayout {
  const hasChipColumn = isShort && width >= MIN_WIDTH_FOR_CHIP_COLUMN;
  const viewportHeight = height - (hasChipColumn ? 0 : CHIP_ROW_HEIGHT);
  const isCompact = viewportHeight < MIN_REGULAR_VIEWPORT_HEIGHT;
  const pageMargin = isCompact ? COMPACT_PAGE_MARGIN : PAGE_MARGIN;
  const gridWidth = width - pageMargin - (hasChipColumn ? CHIP_COLUMN_WIDTH + PAGE_MARGIN : pageMargin);
  const minCardWidth = isShort ? MIN_SHORT_CARD_WIDTH : MIN_CARD_WIDTH;
  const columnCount = clamp(Math.floor((gridWidth + CARD_GAP) / (minCardWidth + CARD_GAP)), 1, 3);
  // Rounding down keeps the last card of a row from wrapping.
  const cardWidth = Math.floor((gridWidth + CARD_GAP) / columnCount) - CARD_GAP;
  return {
    rows: createRows(columnCount),
    gridWidth,
    cardSize: { ...computeCardSize(cardWidth, viewportHeight, isCompact), isNoticeInHeader: hasChipColumn },
    pageMargin,
    viewportHeight,
    hasChipColumn,
  };
}

export function getTargetCard(target: EditTarget): CardId {
  if ('slotIndex' in target) return 'matrix';
  if (target.parameterId === 'tempoBpm') return 'arp';
  if (target.parameterId === 'masterGainDb') return 'output';
  return CARD_BY_SECTION[PARAMETER_BY_ID[target.parameterId].section];
}

/** Returns the chips in the order in which their first cards appear. */
export function getChips(rows: readonly CardId[][]): ChipLabel[] {
  return [...new Set(rows.flat().map((cardId) => CHIP_BY_CARD[cardId]))];
}

/** Returns the first card that has `chip`. */
export function findChipCard(rows: readonly CardId[][], chip: ChipLabel): CardId {
  return rows.flat().find((cardId) => CHIP_BY_CARD[cardId] === chip) ?? rows[0][0];
}

/** Returns the index of the row that contains `y`, or of the nearest row. */
export function findRowIndex(rowHeights: readonly number[], y: number): number {
  let rowIndex = 0;
  let rowBottom = rowHeights[0];
  while (rowIndex < rowHeights.length - 1 && rowBottom <= y) rowBottom += rowHeights[++rowIndex];
  return rowIndex;
}
