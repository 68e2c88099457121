import { createExporter, PROGRESS_POLL_INTERVAL_MS } from './exporter';

const REQUEST = { script: new Float64Array(), quality: 'studio', lengthSeconds: 5, tailSeconds: 2 };
const NAMES = { soundName: 'Pad', tuningName: '19-EDO' };
const BYTE_COUNT = 44 + 7 * 48000 * 6;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** An exporter over a device with `capacityByteCount` bytes for exports, whose jobs end on request. */
function createTestExporter(capacityByteCount = Infinity) {
  const fileNames = [];
  const jobs = [];
  const shareFile = jest.fn(async () => {});
  const exporter = createExporter({
    shareFile,
    wavExporter: {
      getFreeByteCount: async () => capacityByteCount - fileNames.length * BYTE_COUNT,
      deleteExport: (fileName) => fileNames.splice(fileNames.indexOf(fileName), 1),
      deleteExports: () => fileNames.splice(0),
      startExport: (request, fileName) => {
        let endJob;
        const result = new Promise((resolve) => (endJob = resolve));
        jobs.push({ endJob, fileName });
        return { result, getProgress: () => 0.5, cancel: () => endJob({ status: 'cancelled' }) };
      },
    },
  });
  const startJob = () => {
    void exporter.startExport(REQUEST, NAMES);
    return jest.advanceTimersByTimeAsync(0);
  };
  const endJob = (result) => {
    jobs.at(-1).endJob(result);
    return jest.advanceTimersByTimeAsync(0);
  };
  const exportFile = async () => {
    await startJob();
    const { fileName } = jobs.at(-1);
    fileNames.push(fileName);
    await endJob({ status: 'finished', fileUri: `file:///${fileName}` });
  };
  return {
    ...exporter,
    getState: exporter.store.getState,
    fileNames,
    jobs,
    shareFile,
    startJob,
    endJob,
    exportFile,
  };
}

test('progress follows the job', async () => {
  const exporter = createTestExporter();
  await exporter.startJob();
  jest.advanceTimersByTime(PROGRESS_POLL_INTERVAL_MS);
  expect(exporter.getState()).toEqual({ status: 'rendering', progress: 0.5 });
});

test('a second start during a render is ignored', async () => {
  const exporter = createTestExporter();
  await Promise.all([exporter.startJob(), exporter.startJob()]);
  expect(exporter.jobs).toHaveLength(1);
});

test('too little storage is reported before a job starts', async () => {
  const exporter = createTestExporter(BYTE_COUNT - 1);
  await exporter.startJob();
  expect(exporter.getState()).toEqual({
    status: 'storageFull',
    byteCount: BYTE_COUNT,
    freeByteCount: BYTE_COUNT - 1,
  });
  expect(exporter.jobs).toEqual([]);
});

test.each([
  [{ status: 'storageFull' }, { status: 'storageFull', byteCount: BYTE_COUNT, freeByteCount: null }],
  [{ status: 'failed', message: 'EIO' }, { status: 'failed' }],
])('a job that ends with %j is reported', async (result, expectedState) => {
  const exporter = createTestExporter();
  await exporter.startJob();
  await exporter.endJob(result);
  expect(exporter.getState()).toEqual(expectedState);
});

test('cancel ends the job and its progress updates', async () => {
  const exporter = createTestExporter();
  await exporter.startJob();
  exporter.cancelExport();
  await jest.advanceTimersByTimeAsync(PROGRESS_POLL_INTERVAL_MS);
  expect(exporter.getState()).toEqual({ status: 'idle' });
});

test('cancel during the storage check starts no job', async () => {
  const exporter = createTestExporter();
  const start = exporter.startJob();
  exporter.cancelExport();
  await start;
  expect(exporter.jobs).toEqual([]);
});

test('cancel just after the render has ended deletes the file', async () => {
  const exporter = createTestExporter();
  await exporter.startJob();
  exporter.fileNames.push(exporter.jobs[0].fileName);
  const end = exporter.endJob({ status: 'finished', fileUri: 'file:///export.wav' });
  exporter.cancelExport();
  await end;
  expect(exporter.getState()).toEqual({ status: 'idle' });
  expect(exporter.fileNames).toEqual([]);
});

test('a second export leaves the first file for the app that received it', async () => {
  const exporter = createTestExporter();
  await exporter.exportFile();
  await exporter.exportFile();
  expect(exporter.fileNames).toEqual(['Pad - 19-EDO.wav', 'Pad - 19-EDO 2.wav']);
});

test('earlier exports are deleted if the next one needs their storage', async () => {
  const exporter = createTestExporter(1.5 * BYTE_COUNT);
  await exporter.exportFile();
  await exporter.exportFile();
  expect(exporter.fileNames).toEqual(['Pad - 19-EDO.wav']);
});

test('no export is deleted while the share sheet is open', async () => {
  const exporter = createTestExporter(1.5 * BYTE_COUNT);
  await exporter.exportFile();
  exporter.shareFile.mockReturnValue(new Promise(() => {}));
  void exporter.shareExport();
  await exporter.startJob();
  expect(exporter.fileNames).toHaveLength(1);
});

test('sharing from the background waits for the foreground', async () => {
  const exporter = createTestExporter();
  exporter.handleLifecycleEvent('background');
  await exporter.exportFile();
  await exporter.shareExport();
  expect(exporter.shareFile).not.toHaveBeenCalled();
  exporter.handleLifecycleEvent('foreground');
  expect(exporter.shareFile.mock.calls).toEqual([['file:///Pad - 19-EDO.wav', 'audio/wav']]);
});

test('a share sheet that fails to open is reported, and the file stays available', async () => {
  const exporter = createTestExporter();
  await exporter.exportFile();
  exporter.shareFile.mockRejectedValue(new Error('no activity'));
  await exporter.shareExport();
  expect(exporter.getState()).toMatchObject({ status: 'finished', hasShareFailed: true });
});
