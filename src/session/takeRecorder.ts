// Collects the events that the engine records, and stores each finished take.
import { createStore, type StoreApi } from 'zustand/vanilla';

import { encodeRecording } from '@/domain/engine/messages';
import { Limit, MessageType } from '@/domain/engine/protocol';
import { decodeScript, type ScriptEvent } from '@/domain/engine/script';
import { getTelemetryField, TELEMETRY_LENGTH } from '@/domain/engine/telemetry';
import type { Recording } from '@/domain/take/take';
import { createTakeDraft, type TakeDraft } from '@/domain/take/takeDraft';
import type { LifecycleEvent, Services } from '@/services/services';
import { saveTake } from '@/storage/takes';

import type { Library } from './library';
import { selectSoundNames, type SessionState } from './sessionState';

/** The engine's buffer holds 2 s of the densest MIDI input. */
export const RECORDING_POLL_INTERVAL_MS = 200;
/** A crash in the foreground loses at most this much of a take. */
export const CHECKPOINT_INTERVAL_SECONDS = 5;

export type EndReason = 'stopped' | 'timeLimit' | 'interrupted';

export interface FinishedRecording extends Recording {
  endReason: EndReason;
}

export type RecordingOutcome =
  | { type: 'saved'; takeId: string; name: string; endReason: EndReason }
  | { type: 'empty' }
  | { type: 'writeFailed' };

export interface RecorderState {
  isRecording: boolean;
  /** The take whose events are being collected. It may be stored already, as a checkpoint. */
  draftId: string | null;
  /** Whole seconds. */
  elapsedSeconds: number;
  /** Takes that ended in the background or whose write failed, newest first. */
  unsavedRecordings: FinishedRecording[];
  /** A new object each time that there is something to tell the user. */
  outcome: RecordingOutcome | null;
}

export interface TakeRecorder {
  store: StoreApi<RecorderState>;
  startRecording: () => void;
  stopRecording: () => void;
  saveRecordings: () => void;
  discardRecording: (id: string) => void;
  handleLifecycleEvent: (event: LifecycleEvent) => void;
}

export function createTakeRecorder(
  { engine, createUuid }: Services,
  library: Library,
  sessionStore: StoreApi<SessionState>,
): TakeRecorder {
  const store = createStore<RecorderState>(() => ({
    isRecording: false,
    draftId: null,
    elapsedSeconds: 0,
    unsavedRecordings: [],
    outcome: null,
  }));
  const telemetry = new Float32Array(TELEMETRY_LENGTH);
  let draft: TakeDraft | null = null;
  /** Start commands whose event has not been read yet. They wait while the audio output is stopped. */
  let pendingStartCount = 0;
  let checkpointSeconds = 0;
  let isInBackground = false;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function readRecordingSeconds(): number {
    engine.readTelemetry(telemetry);
    return Math.max(0, getTelemetryField(telemetry, 'recordingSeconds')[0]);
  }

  /** Returns the take's name, or null if the write failed. */
  function writeRecording(recording: Recording): string | null {
    let name = '';
    if (!library.writeSilently((database) => (name = saveTake(database, recording)))) return null;
    library.refresh();
    return name;
  }

  function discardRecording(id: string): void {
    store.setState(({ unsavedRecordings }) => ({
      unsavedRecordings: unsavedRecordings.filter((recording) => recording.id !== id),
    }));
  }

  function saveRecordings(): void {
    let outcome: RecordingOutcome | null = null;
    for (const recording of [...store.getState().unsavedRecordings].reverse()) {
      const name = writeRecording(recording);
      if (name === null) return store.setState({ outcome: { type: 'writeFailed' } });
      discardRecording(recording.id);
      outcome = { type: 'saved', takeId: recording.id, name, endReason: recording.endReason };
    }
    if (outcome !== null) store.setState({ outcome });
  }

  function getEndReason(durationSeconds: number): EndReason {
    if (!store.getState().isRecording || pendingStartCount > 0) return 'stopped';
    return durationSeconds >= Limit.maxTakeSeconds ? 'timeLimit' : 'interrupted';
  }

  function finishTake(durationSeconds: number): void {
    const recording = draft?.createRecording(durationSeconds) ?? null;
    const endReason = getEndReason(durationSeconds);
    draft = null;
    store.setState({ draftId: null });
    if (pendingStartCount === 0) {
      clearInterval(pollTimer);
      store.setState({ isRecording: false });
    }
    if (recording === null) return store.setState({ outcome: { type: 'empty' } });
    store.setState(({ unsavedRecordings }) => ({
      unsavedRecordings: [{ ...recording, endReason }, ...unsavedRecordings],
    }));
    if (!isInBackground) saveRecordings();
  }

  function startDraft(): void {
    const draftId = createUuid();
    draft = createTakeDraft(draftId, Date.now(), () => selectSoundNames(sessionStore.getState()));
    checkpointSeconds = 0;
    store.setState({ draftId });
  }

  /** Stores the take so far. A failure is not reported, since the finished take is written again. */
  function writeCheckpoint(): void {
    checkpointSeconds = readRecordingSeconds();
    const checkpoint = draft?.createRecording(checkpointSeconds);
    if (checkpoint) library.writeSilently((database) => saveTake(database, checkpoint));
  }

  function handleEvent(event: ScriptEvent): void {
    const [type, value] = event.message;
    if (type === MessageType.setRecording) {
      if (value === 0) return finishTake(event.timeSeconds);
      pendingStartCount--;
      startDraft();
    }
    draft?.addEvent(event);
  }

  async function pollEngine(): Promise<void> {
    for (const event of decodeScript(await engine.readRecording())) handleEvent(event);
    if (pendingStartCount > 0) return;
    const recordingSeconds = readRecordingSeconds();
    store.setState({ elapsedSeconds: Math.floor(recordingSeconds) });
    if (!isInBackground && recordingSeconds >= checkpointSeconds + CHECKPOINT_INTERVAL_SECONDS)
      writeCheckpoint();
  }

  function startRecording(): void {
    if (store.getState().isRecording) return;
    pendingStartCount++;
    engine.sendMessage(encodeRecording(true));
    store.setState({ isRecording: true, elapsedSeconds: 0 });
    clearInterval(pollTimer);
    pollTimer = setInterval(pollEngine, RECORDING_POLL_INTERVAL_MS);
  }

  function stopRecording(): void {
    engine.sendMessage(encodeRecording(false));
    store.setState({ isRecording: false });
  }

  /** The last write before the background, where iOS ends a process that holds a database lock. */
  async function saveBeforeBackground(): Promise<void> {
    await pollEngine();
    saveRecordings();
    writeCheckpoint();
  }

  function handleLifecycleEvent(event: LifecycleEvent): void {
    if (event === 'audioInterrupted') return void pollEngine();
    isInBackground = event === 'background';
    if (isInBackground) void saveBeforeBackground();
    else saveRecordings();
  }

  return { store, startRecording, stopRecording, saveRecordings, discardRecording, handleLifecycleEvent };
}
