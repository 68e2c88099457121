import type { Unsubscribe } from './unsubscribe';

export interface HostSnapshot {
  /** The text last passed to writeSession, or restored by the host; empty in a new instance. */
  sessionText: string;
  /** The engine's values in the order of PARAMETERS. They are newer than those in sessionText. */
  parameterValues: readonly number[];
  /** Factory preset that the host selected after sessionText was written, or -1. */
  presetIndex: number;
  /** The latest such preset that has a tuning, or -1. */
  tuningPresetIndex: number;
}

/** `parameters`: the host changed values. `state`: it restored a project or selected a factory preset. */
export type HostChange = 'parameters' | 'state';

export type EditPhase = 'touch' | 'value' | 'release';

/** The audio unit instance behind one plug-in view. */
export interface PluginHost {
  readSnapshot: () => HostSnapshot;
  /** Stores `sessionText` in the engine's state, where the host saves it with the project. */
  writeSession: (sessionText: string) => void;
  /** Reports a user's edit of an automatable parameter, so that the host can record it. */
  reportEdit: (address: number, value: number, phase: EditPhase) => void;
  /** Reports that a preset load, an A/B switch or an undo replaced many values at once. */
  reportAllValuesChanged: () => void;
  subscribeToChanges: (listener: (change: HostChange) => void) => Unsubscribe;
}
