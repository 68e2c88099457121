import { encodeNoteOff, encodeNoteOn } from '@/domain/engine/messages';
import { MessageType } from '@/domain/engine/protocol';
import { decodeScript } from '@/domain/engine/script';
import { getOptionValue } from '@/domain/patch/parameterValue';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { listTakes, readTakeScript, renameTake } from '@/storage/takes';
import { LiveEngine } from '@dev/engine/liveEngine';
import { loadWasmModule } from '@dev/engine/nodeEngine';
import { renderAudio } from '@dev/engine/offlineRender';
import { measureRms } from '@dev/testing/audioAnalysis';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { sendSession } from './engineSync';
import { CHECKPOINT_INTERVAL_SECONDS, RECORDING_POLL_INTERVAL_MS } from './takeRecorder';

const wasm = loadWasmModule();

afterEach(() => jest.useRealTimers());

/** A recorder over the real engine, whose audio advances only in `advanceAudio`. */
async function createRecorder(sampleRateHz = 48000) {
  const liveEngine = new LiveEngine(wasm, sampleRateHz);
  const services = await createTestServices();
  Object.assign(services.engine, {
    sendMessage: (message) => liveEngine.sendMessage(message),
    readTelemetry: (telemetry) => telemetry.set(liveEngine.readTelemetry()),
    readRecording: async () => liveEngine.readRecording(),
  });
  const { session, takeControllers } = createTestInstrument(services);
  const { recorder } = takeControllers;
  sendSession(services.engine, session.store.getState());
  jest.useFakeTimers();

  const advanceAudio = async (seconds = 0.5) => {
    const left = new Float32Array(seconds * sampleRateHz);
    liveEngine.render(left, new Float32Array(left.length));
    await jest.advanceTimersByTimeAsync(RECORDING_POLL_INTERVAL_MS);
    return left;
  };
  return {
    ...recorder,
    actions: session.actions,
    database: services.database.open(),
    advanceAudio,
    /** Takes 1 s, and returns the left channel. */
    playNote: async (step = 0) => {
      liveEngine.sendMessage(encodeNoteOn(1, step, 0.8));
      const heldSamples = await advanceAudio();
      liveEngine.sendMessage(encodeNoteOff(1));
      return [...heldSamples, ...(await advanceAudio())];
    },
    finishRecording: () => {
      recorder.stopRecording();
      return advanceAudio();
    },
    sendLifecycleEvent: async (event) => {
      if (event === 'audioInterrupted') wasm.api.synth_interrupt(liveEngine.pointer);
      recorder.handleLifecycleEvent(event);
      await jest.advanceTimersByTimeAsync(0);
    },
    setWritable: (isWritable) => services.database.connection.run(`pragma query_only = ${!isWritable}`),
  };
}

async function recordOneNote(sampleRateHz) {
  const recorder = await createRecorder(sampleRateHz);
  recorder.startRecording();
  await recorder.playNote();
  return recorder;
}

const listNoteCounts = ({ database }) => listTakes(database).map(({ summary }) => summary.noteCount);

test('a stored take with sound and tuning changes renders as it was heard', async () => {
  const recorder = await createRecorder();
  recorder.startRecording();
  const firstSamples = await recorder.playNote(4);
  recorder.actions.setTuning(getBuiltInTuning('19-edo'));
  recorder.actions.setParameter('osc1Waveform', getOptionValue('osc1Waveform', 'pulse'));
  const liveSamples = Float32Array.from([...firstSamples, ...(await recorder.playNote(4))]);
  await recorder.finishRecording();

  const script = readTakeScript(recorder.database, listTakes(recorder.database)[0].id);
  const { left } = renderAudio(wasm, { script, quality: 'liveSafe', lengthSeconds: 2, tailSeconds: 0 });
  // The export has the engine's latency, which is at most 2 ms, removed.
  const residuals = Array.from({ length: 97 }, (_, latencyFrameCount) =>
    measureRms(liveSamples.subarray(latencyFrameCount).map((sample, index) => sample - left[index])),
  );
  expect(20 * Math.log10(Math.min(...residuals) / measureRms(liveSamples))).toBeLessThan(-80);
});

test('the elapsed time follows the audio', async () => {
  const recorder = await recordOneNote();
  await recorder.advanceAudio(1.5);
  expect(recorder.store.getState().elapsedSeconds).toBe(2);
});

test('a take is labelled with the tuning of its first note', async () => {
  const recorder = await createRecorder();
  recorder.startRecording();
  await recorder.advanceAudio();
  recorder.actions.setTuning(getBuiltInTuning('19-edo'));
  await recorder.playNote();
  recorder.actions.setTuning(getBuiltInTuning('31-edo'));
  await recorder.finishRecording();
  expect(listTakes(recorder.database)[0].summary.tuningName).toBe('19-EDO');
});

test('a take without notes is reported and not kept', async () => {
  const recorder = await createRecorder();
  recorder.startRecording();
  await recorder.finishRecording();
  expect(recorder.store.getState().outcome).toEqual({ type: 'empty' });
  expect(listTakes(recorder.database)).toEqual([]);
});

test('polling ends with the take', async () => {
  await (await recordOneNote()).finishRecording();
  expect(jest.getTimerCount()).toBe(0);
});

test('a recording that starts before the previous one was read is a separate take', async () => {
  const recorder = await recordOneNote();
  recorder.stopRecording();
  recorder.startRecording();
  await recorder.playNote();
  await recorder.playNote();
  expect(recorder.store.getState().isRecording).toBe(true);
  await recorder.finishRecording();
  expect(listNoteCounts(recorder)).toEqual([2, 1]);
});

test('recording stops at 600 s and keeps the take', async () => {
  const recorder = await recordOneNote(22050);
  await recorder.advanceAudio(600);
  expect(recorder.store.getState()).toMatchObject({
    isRecording: false,
    outcome: { endReason: 'timeLimit' },
  });
  expect(listTakes(recorder.database)).toMatchObject([{ durationSeconds: 600 }]);
});

test('an interruption stops recording and keeps the take, although audio has stopped', async () => {
  const recorder = await recordOneNote();
  await recorder.sendLifecycleEvent('audioInterrupted');
  expect(recorder.store.getState()).toMatchObject({
    isRecording: false,
    outcome: { endReason: 'interrupted' },
  });
  expect(listTakes(recorder.database)).toMatchObject([{ name: 'Take 1', durationSeconds: 1 }]);
});

test('a take whose write fails is kept until a retry succeeds', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const recorder = await recordOneNote();
  recorder.setWritable(false);
  await recorder.finishRecording();
  expect(recorder.store.getState().outcome).toEqual({ type: 'writeFailed' });
  recorder.setWritable(true);
  recorder.saveRecordings();
  expect(listNoteCounts(recorder)).toEqual([1]);
  expect(recorder.store.getState().unsavedRecordings).toEqual([]);
  consoleWarn.mockRestore();
});

test('a take in progress is stored at each checkpoint interval, so that a crash keeps it', async () => {
  const recorder = await recordOneNote();
  await recorder.advanceAudio(CHECKPOINT_INTERVAL_SECONDS);
  expect(listNoteCounts(recorder)).toEqual([1]);
  await recorder.playNote();
  expect(listNoteCounts(recorder)).toEqual([1]);
  await recorder.advanceAudio(CHECKPOINT_INTERVAL_SECONDS);
  expect(listNoteCounts(recorder)).toEqual([2]);
});

describe('the background', () => {
  test('has no periodic checkpoint', async () => {
    const recorder = await recordOneNote();
    await recorder.sendLifecycleEvent('background');
    await recorder.playNote();
    await recorder.advanceAudio(CHECKPOINT_INTERVAL_SECONDS);
    expect(listNoteCounts(recorder)).toEqual([1]);
  });

  test('is entered with a checkpoint that is a complete script', async () => {
    const recorder = await recordOneNote();
    await recorder.sendLifecycleEvent('background');
    const script = readTakeScript(recorder.database, listTakes(recorder.database)[0].id);
    expect(decodeScript(script).at(-1)).toEqual({
      timeSeconds: 1,
      message: [MessageType.setRecording, 0, 0, 0],
    });
  });

  test('is entered with the take stored if entering it stops the audio, as on Android', async () => {
    const recorder = await recordOneNote();
    await Promise.all(['audioInterrupted', 'background'].map(recorder.sendLifecycleEvent));
    expect(listNoteCounts(recorder)).toEqual([1]);
  });

  test('defers the write of a take that ends in it to the foreground', async () => {
    const recorder = await recordOneNote();
    await recorder.sendLifecycleEvent('background');
    await recorder.playNote();
    await recorder.sendLifecycleEvent('audioInterrupted');
    expect(listNoteCounts(recorder)).toEqual([1]);
    await recorder.sendLifecycleEvent('foreground');
    expect(listNoteCounts(recorder)).toEqual([2]);
  });

  test('leaves a checkpoint whose name the finished take keeps', async () => {
    const recorder = await recordOneNote();
    await recorder.sendLifecycleEvent('background');
    await recorder.sendLifecycleEvent('foreground');
    renameTake(recorder.database, listTakes(recorder.database)[0].id, 'Intro');
    await recorder.finishRecording();
    expect(listTakes(recorder.database)).toMatchObject([{ name: 'Intro' }]);
  });
});
