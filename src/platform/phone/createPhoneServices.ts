import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { AppServices, PickedFile } from '@/services/services';

import { createOpenedFileSource } from './openedFiles';
import { startStandaloneAudio } from './standaloneAudio';
import { createWavExporter } from './wavExporter';
import type { SynthDeviceModule } from '../../../modules/synth/src/expoModules';
import { createDatabaseAccess } from '../database';
import { describeFile, writeSharedText } from '../files';
import { createHaptics } from '../haptics';
import { logFailure } from '../logFailure';
import { createMidiInputs } from '../midi/midiInputs';
import { createOfflineRenderer } from '../offlineRenderer';
import { getSynthBinding } from '../synthBinding';

async function pickFiles(): Promise<PickedFile[]> {
  // Any type is accepted, because .scl and .kbm have no agreed one. Android reads the file in
  // place, so that an oversized one is never copied.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: Platform.OS === 'ios' });
  return (assets ?? []).map(({ uri, name }) => describeFile(uri, name));
}

function shareFile(fileUri: string, mimeType: string): Promise<void> {
  return shareAsync(fileUri, { mimeType });
}

/** The standalone app's services. Call it once: it starts the audio output. */
export function createPhoneServices(): AppServices {
  // First, because on Android this module loads the library that registers the binding.
  const device = requireNativeModule<SynthDeviceModule>('SynthDevice');
  const binding = getSynthBinding();
  const { engine, subscribeToLifecycle } = startStandaloneAudio(device, binding);

  return {
    engine,
    offlineRenderer: createOfflineRenderer(binding),
    database: createDatabaseAccess((listener) =>
      subscribeToLifecycle((event) => {
        if (event === 'foreground') listener();
      }),
    ),
    files: {
      pickFiles,
      shareText: async (fileName, text, mimeType) => shareFile(writeSharedText(fileName, text), mimeType),
    },
    haptics: createHaptics(),
    createUuid: randomUUID,
    standalone: {
      midiInputs: createMidiInputs(device, binding),
      wavExporter: createWavExporter(binding),
      shareFile,
      subscribeToOpenedFiles: createOpenedFileSource(device),
      subscribeToLifecycle,
      setKeepAwake: (isEnabled) =>
        logFailure('setKeepAwake', isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
      openSystemSettings: () => logFailure('openSettings', Linking.openSettings()),
    },
  };
}
