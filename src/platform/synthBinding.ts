import { NitroModules } from 'react-native-nitro-modules';
import { runOnUISync } from 'react-native-worklets';

import type { Synth } from '../../modules/synth/src/Synth.nitro';

declare global {
  /** The binding on the current runtime. It holds no state: instances are addressed by id. */
  var synthBinding: Synth | undefined;
}

/**
 * Returns the binding, and on first use installs it on the UI runtime too. Nitro's per-runtime caches
 * have no locks, so it is unboxed there once, while this thread waits, and worklets never capture it.
 */
export function getSynthBinding(): Synth {
  if (globalThis.synthBinding) return globalThis.synthBinding;

  const binding = NitroModules.createHybridObject<Synth>('Synth');
  const boxedBinding = NitroModules.box(binding);
  runOnUISync(() => {
    'worklet';
    globalThis.synthBinding = boxedBinding.unbox();
  });
  globalThis.synthBinding = binding;
  return binding;
}
