import { useState, type Dispatch, type SetStateAction } from 'react';

import type { QualityMode } from '@/domain/engine/protocol';
import { createChordEvents, createSetupEvents, encodeScript, type Script } from '@/domain/engine/script';
import { computeFirstStep } from '@/domain/keyboard/periodShift';
import { computeTakeLengthSeconds } from '@/domain/take/exportFormat';
import type { Take } from '@/domain/take/take';
import { computeTuningTable } from '@/domain/tuning/pitch';
import { useInstrument } from '@/session/instrument';
import { selectPatch, selectSoundNames, type SessionState } from '@/session/sessionState';
import { useSession } from '@/session/useSession';
import { useTakeControllers } from '@/session/useTakes';

import { useScriptLoader } from './useScriptLoader';

const DEFAULT_HELD_LENGTH_SECONDS = 4;
const DEFAULT_TAIL_SECONDS = 3;
const HELD_NOTES_SOURCE_ID = 'held-notes';

export interface ExportForm {
  steps: number[];
  setSteps: Dispatch<SetStateAction<number[]>>;
  lengthSeconds: number;
  setLengthSeconds: (seconds: number) => void;
  tailSeconds: number;
  setTailSeconds: (seconds: number) => void;
  quality: QualityMode;
  setQuality: (quality: QualityMode) => void;
  canExport: boolean;
  startExport: () => void;
}

function createHeldNotesScript(state: SessionState, steps: readonly number[], lengthSeconds: number): Script {
  const tuningTable = computeTuningTable(state.tuning, state.referencePitchHz);
  return encodeScript([
    ...createSetupEvents(selectPatch(state), tuningTable, state.settings),
    ...createChordEvents(steps, lengthSeconds),
  ]);
}

/** The options of an export of `take`, or of held notes if it is null. Each source keeps its own length. */
export function useExportForm(take: Take | null): ExportForm {
  const { session } = useInstrument();
  const { exporter } = useTakeControllers();
  const loadScript = useScriptLoader();
  const firstStep = useSession((state) => computeFirstStep(state.tuning, state.keyboard.periodShift));
  const settingsQuality = useSession((state) => state.settings.qualityMode);
  const [steps, setSteps] = useState([firstStep]);
  const [lengthBySourceId, setLengthBySourceId] = useState<Partial<Record<string, number>>>({});
  const [tailSeconds, setTailSeconds] = useState(DEFAULT_TAIL_SECONDS);
  const [chosenQuality, setQuality] = useState<QualityMode | null>(null);

  const sourceId = take?.id ?? HELD_NOTES_SOURCE_ID;
  const lengthSeconds =
    lengthBySourceId[sourceId] ??
    (take ? computeTakeLengthSeconds(take.durationSeconds) : DEFAULT_HELD_LENGTH_SECONDS);
  const quality = chosenQuality ?? settingsQuality;

  function startExport(): void {
    const state = session.store.getState();
    const script = take ? loadScript(take.id) : createHeldNotesScript(state, steps, lengthSeconds);
    if (script === null) return;
    void exporter.startExport(
      { script, quality, lengthSeconds, tailSeconds },
      take?.summary ?? selectSoundNames(state),
    );
  }

  return {
    steps,
    setSteps,
    lengthSeconds,
    setLengthSeconds: (seconds) => setLengthBySourceId((lengths) => ({ ...lengths, [sourceId]: seconds })),
    tailSeconds,
    setTailSeconds,
    quality,
    setQuality,
    canExport: take !== null || steps.length > 0,
    startExport,
  };
}
