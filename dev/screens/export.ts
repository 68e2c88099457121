import type { Page } from '@playwright/test';

import { MessageType } from '@/domain/engine/protocol';
import type { Recording } from '@/domain/take/take';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import type { Database } from '@/services/services';
import type { SessionActions } from '@/session/sessionStore';
import { renameTake, saveTake } from '@/storage/takes';

import type { ScreenState } from './screenState';
import {
  breakTakeRows,
  limitStorage,
  openExport,
  recordNote,
  recordTake,
  refuseTakeWrites,
} from '../testing/exportDriver';
import { createFingers } from '../testing/keyboardDriver';
import { tap } from '../testing/previewDriver';
import { createTestRecording, type TestNote } from '../testing/testTakes';

const TUNING = getBuiltInTuning('31-edo');
const MELODY_STEPS = [31, 41, 49, 56, 49, 62, 54, 44, 36, 49, 41];
const BASS_STEPS = [0, 13, 5, 18];
const DAY_MS = 24 * 60 * 60 * 1000;

function createPhrase(noteCount: number, noteSeconds: number, stride: number): TestNote[] {
  return Array.from({ length: noteCount }).flatMap((_, index): TestNote[] => {
    const startSeconds = index * noteSeconds;
    const melodyStep = MELODY_STEPS[(index * stride) % MELODY_STEPS.length];
    const melodyNote: TestNote = [
      melodyStep,
      startSeconds,
      startSeconds + noteSeconds * (1 + (index % 3) / 2),
    ];
    if (index % 4 !== 0) return [melodyNote];
    return [
      melodyNote,
      [BASS_STEPS[(index / 4) % BASS_STEPS.length], startSeconds, startSeconds + 3 * noteSeconds],
    ];
  });
}

function addTakes(database: Database): void {
  const phrases = [
    createPhrase(1500, 0.399, 3),
    createPhrase(4, 2, 2),
    createPhrase(60, 1.5, 5),
    createPhrase(32, 1.25, 1),
  ];
  phrases.forEach((notes, index) => {
    const createdAt = Date.UTC(2026, 2, 1) + index * DAY_MS;
    const options = { id: String(index), createdAt, soundName: 'Glass Lantern', tuning: TUNING };
    saveTake(database, createTestRecording(notes, 0, options));
  });
  renameTake(database, '0', 'Ten minutes on the harmonic seventh, v2');
}

/** Over a bass note, a second note rises by an octave and falls by a fifth. */
function createGlideRecording(): Recording {
  const events = Array.from({ length: 115 }, (_, index) => ({
    timeSeconds: 1 + index / 60 + (index > 72 ? 1.5 : 0),
    message: [MessageType.noteBend, 1, 1200 - (Math.abs(index - 72) * 1200) / 72, 0],
  }));
  return createTestRecording(
    [
      [0, 0, 6],
      [7, 0.3, 5.5],
    ],
    6,
    { events },
  );
}

const selectTuning = (actions: SessionActions): void => actions.setTuning(TUNING);

function createExportState(name: string, prepare?: (page: Page) => Promise<void>): ScreenState {
  return {
    name: `export-${name}`,
    editSession: selectTuning,
    editLibrary: addTakes,
    prepare: async (page) => {
      await openExport(page);
      await prepare?.(page);
    },
  };
}

export const EXPORT_STATES: ScreenState[] = [
  { name: 'record-playing', prepare: recordNote },
  {
    name: 'record-other-tab',
    prepare: async (page) => {
      await recordNote(page);
      await tap(page, 'tab-tuning');
    },
  },
  { name: 'record-saved', prepare: recordTake },
  {
    name: 'export-unsaved-take',
    editLibrary: refuseTakeWrites,
    prepare: async (page) => {
      await recordTake(page);
      await openExport(page);
    },
  },
  { name: 'export-no-takes', prepare: openExport },
  createExportState('takes'),
  createExportState('playback', async (page) => {
    await tap(page, 'take-row-1', 'export-length-decrease', 'export-length-decrease', 'take-play');
    await page.getByTestId('take-playhead').waitFor();
  }),
  createExportState('held-notes', async (page) => {
    await tap(page, 'export-source-notes');
    await (await createFingers(page, 'export-keyboard')).tap(10, 18);
  }),
  createExportState('quality', (page) => tap(page, 'export-quality')),
  createExportState('invalid-length', async (page) => {
    await tap(page, 'export-length-value');
    await page.getByTestId('prompt-input').fill('601');
    await tap(page, 'sheet-confirm');
    await page.getByTestId('prompt-input').focus();
  }),
  createExportState('rename', (page) => tap(page, 'take-menu', 'menu-rename')),
  createExportState('delete', (page) => tap(page, 'take-menu', 'menu-delete')),
  createExportState('rendering', (page) =>
    tap(page, 'take-row-0', 'export-quality', 'menu-offlineHQ', 'export-start'),
  ),
  createExportState('finished', async (page) => {
    await tap(page, 'take-row-1', 'export-start');
    await page.getByTestId('export-finished').waitFor();
  }),
  {
    ...createExportState('storage-full', (page) => tap(page, 'export-start')),
    beforeOpen: (page) => limitStorage(page, 4.2e6),
  },
  {
    ...createExportState('storage-ran-out', async (page) => {
      await tap(page, 'take-row-1', 'export-start');
      await page.getByTestId('export-error').waitFor();
    }),
    beforeOpen: (page) => limitStorage(page, 1e12, 0),
  },
  {
    name: 'screen-error',
    isErrorExpected: true,
    editLibrary: addTakes,
    prepare: async (page) => {
      await breakTakeRows(page);
      await openExport(page);
    },
  },
  {
    name: 'export-glide',
    editLibrary: (database) => saveTake(database, createGlideRecording()),
    prepare: openExport,
  },
];
