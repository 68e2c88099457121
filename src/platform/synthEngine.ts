import type { SynthEngine } from '@/services/synthEngine';

import { copyScriptBuffer } from './offlineRenderer';
import type { Synth } from '../../modules/synth/src/Synth.nitro';

/** `binding` must be the result of getSynthBinding, which the sendCommand worklet finds in a global. */
export function createSynthEngine(binding: Synth, instanceId: number): SynthEngine {
  return {
    sendCommand: (type, first, second, third) => {
      'worklet';
      globalThis.synthBinding?.sendCommand(instanceId, type, first, second, third);
    },
    sendMessage: (message) => binding.sendMessage(instanceId, [...message]),
    readTelemetry: (telemetry) => telemetry.set(binding.readTelemetry(instanceId)),
    readRecording: async () => Float64Array.from(binding.readRecording(instanceId)),
    startPlayback: (script) => binding.startPlayback(instanceId, copyScriptBuffer(script)),
    stopPlayback: () => binding.stopPlayback(instanceId),
  };
}
