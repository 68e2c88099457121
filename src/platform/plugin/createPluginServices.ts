import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';

import type { PluginServices } from '@/services/services';

import { createPluginHost } from './pluginHost';
import type { SynthPluginModule } from '../../../modules/synth/src/expoModules';
import { createDatabaseAccess } from '../database';
import { describeFile, writeSharedText } from '../files';
import { createHaptics } from '../haptics';
import { createOfflineRenderer } from '../offlineRenderer';
import { getSynthBinding } from '../synthBinding';
import { createSynthEngine } from '../synthEngine';

/** The services of one audio unit instance's view. */
export function createPluginServices(instanceId: number): PluginServices {
  const plugin = requireNativeModule<SynthPluginModule>('SynthPlugin');
  const binding = getSynthBinding();
  return {
    engine: createSynthEngine(binding, instanceId),
    offlineRenderer: createOfflineRenderer(binding),
    database: createDatabaseAccess((listener) => {
      const subscription = plugin.addListener('onHostForeground', listener);
      return () => subscription.remove();
    }),
    files: {
      pickFiles: async () => (await plugin.pickFiles(instanceId)).map((uri) => describeFile(uri)),
      shareText: async (fileName, text) => plugin.shareFile(instanceId, writeSharedText(fileName, text)),
    },
    haptics: createHaptics(),
    createUuid: randomUUID,
    pluginHost: createPluginHost(binding, plugin, instanceId),
  };
}
