import { QUALITY_MODES } from '@/domain/engine/protocol';
import type { Script } from '@/domain/engine/script';
import type { OfflineRenderer, RenderRequest } from '@/services/synthEngine';

import type { OfflineRequest, Synth } from '../../modules/synth/src/Synth.nitro';

/** The binding reads a whole buffer, and `script` may be a view of a larger one. */
export function copyScriptBuffer(script: Script): ArrayBuffer {
  return script.slice().buffer;
}

export function encodeOfflineRequest({ script, quality, ...durations }: RenderRequest): OfflineRequest {
  return { script: copyScriptBuffer(script), qualityMode: QUALITY_MODES.indexOf(quality), ...durations };
}

export function createOfflineRenderer(binding: Pick<Synth, 'renderAudio'>): OfflineRenderer {
  return {
    renderAudio: async (request) => {
      const audio = await binding.renderAudio(encodeOfflineRequest(request));
      const left = new Float32Array(audio.frameCount);
      const right = new Float32Array(audio.frameCount);
      audio.copyChannels(left.buffer, right.buffer);
      audio.dispose();
      return { left, right };
    },
  };
}
