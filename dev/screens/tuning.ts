import type { Page } from '@playwright/test';

import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { formatScale } from '@/domain/tuning/scala/formatScale';
import { generateEqualDivision, OCTAVE } from '@/domain/tuning/scaleGenerators';
import { createValidTuning, type Tuning } from '@/domain/tuning/tuning';
import { insertTuning } from '@/storage/tunings';

import { createPluginState } from './pluginState';
import type { ScreenState } from './screenState';
import { pickFiles, tap, type AppSetup } from '../testing/previewDriver';

function createImportedTuning(
  id: string,
  name: string,
  sclText: string,
  kbmText: string | null = null,
): Tuning {
  return createValidTuning({ id, name, sclText, kbmText, sourceFile: `${name}.scl` });
}

const MAPPED_TUNING = createImportedTuning(
  'mapped',
  'Septimal white keys',
  formatScale(
    'Seven ratios for the white keys, with the black keys silent',
    '9/8 7/6 4/3 3/2 14/9 7/4 2/1'.split(' '),
  ),
  '12 0 127 60 60 256.0 7 0 x 1 x 2 3 x 4 x 5 x 6'.replaceAll(' ', '\n'),
);
const DENSE_TUNING = createImportedTuning(
  'dense',
  'Two hundred and fifty-six divisions of the octave',
  formatScale('', generateEqualDivision(256, OCTAVE)),
);

const IN_31_EDO: AppSetup = { editSession: ({ setTuning }) => setTuning(getBuiltInTuning('31-edo')) };
const WITH_IMPORTS: AppSetup = {
  editSession: ({ setTuning }) => setTuning(MAPPED_TUNING),
  editLibrary: (database) =>
    [MAPPED_TUNING, DENSE_TUNING].forEach((tuning) => insertTuning(database, tuning)),
};

/** Opens the Tuning tab, taps `testIds`, then runs `finish`. */
function createState(
  name: string,
  setup: AppSetup,
  testIds: string[],
  finish?: (page: Page) => Promise<void>,
): ScreenState {
  const prepare = async (page: Page): Promise<void> => {
    await tap(page, 'tuning-button', ...testIds);
    await page.getByTestId('tuning-screen').waitFor();
    await finish?.(page);
  };
  return { name: `tuning-${name}`, ...setup, prepare };
}

function scrollToElement(testId: string): (page: Page) => Promise<void> {
  return (page) => page.getByTestId(testId).evaluate((element) => element.scrollIntoView());
}

function openGuide(query: string, tuningId: string): (page: Page) => Promise<void> {
  return async (page) => {
    await page.getByTestId('tuning-search').fill(query);
    await tap(page, `tuning-guide-${tuningId}`);
  };
}

const OPTIONS_STATE = createState('options', {}, ['tuning-options']);

const STATES: ScreenState[] = [
  createState('list', IN_31_EDO, []),
  createState('list-imports', WITH_IMPORTS, []),
  createState('list-unlisted', { editSession: ({ setTuning }) => setTuning(DENSE_TUNING) }, []),
  createState('search', {}, [], (page) => page.getByTestId('tuning-search').fill('five')),
  createState('search-empty', {}, [], (page) => page.getByTestId('tuning-search').fill('zither')),
  createState('reference', {}, [], async (page) => {
    if (await page.getByTestId('tuning-options').isVisible()) await tap(page, 'tuning-options');
    await tap(page, 'reference-pitch');
  }),
  createState('import-failures', {}, [], (page) =>
    pickFiles(page, 'import-tuning', [
      { name: 'short.scl', content: 'Short\n5\n9/8\n5/4\n3/2\n2/1\n' },
      { name: 'comma.scl', content: 'Comma\n2\n701,955\n2/1\n' },
    ]),
  ),
  createState('guide', IN_31_EDO, [], openGuide('31', '31-edo')),
  createState('guide-advice', {}, [], async (page) => {
    await openGuide('koto', 'hirajoshi')(page);
    await scrollToElement('interval-version')(page);
  }),
  createState('guide-tritave', {}, [], openGuide('bohlen', 'bohlen-pierce')),
  createState('guide-dense', WITH_IMPORTS, [], openGuide('256', 'dense')),
  createState('guide-mapped', WITH_IMPORTS, ['tuning-guide-mapped'], scrollToElement('guide-keyboard')),
  createState('guide-steps', {}, ['tuning-guide-19-edo'], scrollToElement('add-mapping')),
  createState('menu', WITH_IMPORTS, ['tuning-guide-mapped', 'tuning-menu']),
  createState('delete', WITH_IMPORTS, ['tuning-guide-mapped', 'tuning-menu', 'menu-delete']),
  createState('divisions', {}, ['open-divisions']),
  createState('divisions-table', {}, ['open-divisions'], scrollToElement('play-triad-31-edo')),
  createState('new-equal', {}, ['new-tuning']),
  createState('new-harmonics', {}, ['new-tuning', 'draft-kind-harmonics']),
  createState('new-typed-error', {}, ['new-tuning', 'draft-kind-typed'], (page) =>
    page.getByTestId('draft-pitches').fill('9/8\n386\n2/1'),
  ),
  createState('new-name-error', {}, ['new-tuning'], (page) =>
    page
      .getByTestId('draft-name')
      .fill(
        'Seventeen equal steps to the octave, as Ivor Darreg and Easley Blackwood used them in their studies',
      ),
  ),
  createState('new-discard', {}, ['new-tuning', 'draft-stepCount-increase', 'page-back']),
];

const PLUGIN_STATE_NAMES =
  /^tuning-(search-empty|reference|import-failures|guide|guide-dense|new-typed-error)$/;

export const TUNING_STATES: ScreenState[] = [
  ...STATES,
  { ...OPTIONS_STATE, sizes: ['small', 'landscape'] },
  ...[OPTIONS_STATE, ...STATES.filter(({ name }) => PLUGIN_STATE_NAMES.test(name))].map(createPluginState),
];
