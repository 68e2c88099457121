import { PARAMETERS } from '@/domain/patch/parameters';
import type { EditPhase, HostChange, PluginHost } from '@/services/pluginHost';
import type { SynthEngine } from '@/services/synthEngine';

import { LiveEngine } from '../engine/liveEngine';
import type { WasmModule } from '../engine/wasmModule';

export interface RecordedEdit {
  address: number;
  value: number;
  phase: EditPhase;
}

/** Stands in for one audio unit: the real engine, reached through the C API of synth_host.h. */
export class HostedInstance {
  readonly liveEngine: LiveEngine;
  /** What a host would record as automation. */
  readonly recordedEdits: RecordedEdit[] = [];
  private readonly listeners = new Set<(change: HostChange) => void>();

  constructor(
    private readonly wasm: WasmModule,
    sampleRateHz: number,
  ) {
    this.liveEngine = new LiveEngine(wasm, sampleRateHz);
    // As synth_bridge_create_instance does on a phone.
    this.call('synth_load_factory_preset', 0);
  }

  automate(address: number, value: number): void {
    this.call('synth_set_parameter', address, value);
    this.notify('parameters');
  }

  selectFactoryPreset(index: number): void {
    this.call('synth_load_factory_preset', index);
    this.notify('state');
  }

  saveState(): Uint8Array {
    return this.readBytes('synth_save_state');
  }

  restoreState(bytes: Uint8Array): void {
    if (this.writeBytes('synth_restore_state', bytes)) this.notify('state');
  }

  destroy(): void {
    this.call('synth_destroy');
  }

  /** The services of this instance's view. */
  readonly engine: SynthEngine = {
    sendCommand: (...words) => this.liveEngine.sendMessage(words),
    sendMessage: (message) => this.liveEngine.sendMessage(message),
    readTelemetry: (telemetry) => telemetry.set(this.liveEngine.readTelemetry()),
    readRecording: async () => this.liveEngine.readRecording(),
    startPlayback: (script) => this.liveEngine.startPlayback(script),
    stopPlayback: () => this.liveEngine.stopPlayback(),
  };

  readonly pluginHost: PluginHost = {
    readSnapshot: () => ({
      sessionText: new TextDecoder().decode(this.readBytes('synth_get_session_data')),
      parameterValues: PARAMETERS.map(({ address }) => this.call('synth_get_parameter', address)),
      presetIndex: this.call('synth_get_loaded_preset_index'),
      tuningPresetIndex: this.call('synth_get_loaded_tuning_preset_index'),
    }),
    writeSession: (sessionText) =>
      void this.writeBytes('synth_set_session_data', new TextEncoder().encode(sessionText)),
    reportEdit: (address, value, phase) => void this.recordedEdits.push({ address, value, phase }),
    // This host reads each value when it needs it, so it has no copies to refresh.
    reportAllValuesChanged: () => {},
    subscribeToChanges: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  };

  private call(functionName: string, ...args: number[]): number {
    return this.wasm.api[functionName](this.liveEngine.pointer, ...args);
  }

  private readBytes(functionName: string): Uint8Array {
    const byteCount = this.call(functionName, 0, 0);
    return this.wasm.withBuffer(byteCount, (pointer) => {
      this.call(functionName, pointer, byteCount);
      return this.wasm.getBytes(pointer, byteCount).slice();
    });
  }

  private writeBytes(functionName: string, bytes: Uint8Array): number {
    return this.wasm.withCopy(bytes, (pointer) => this.call(functionName, pointer, bytes.length));
  }

  private notify(change: HostChange): void {
    for (const listener of this.listeners) listener(change);
  }
}
