import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { PickedFile, StandaloneServices } from '@/services/services';

import type { SynthDeviceModule } from '../../../modules/synth/src/expoModules';
import { describeFile, prepareCacheFile } from '../files';
import { logFailure } from '../logFailure';

/** Returns null for a URL that is no file, such as the development client's, or no longer readable. */
async function resolveOpenedFile(device: SynthDeviceModule, url: string): Promise<PickedFile | null> {
  if (!/^(file|content):/.test(url)) return null;
  const file = new File(url);
  if (!file.exists) return null;
  if (Platform.OS === 'android') return describeFile(url, await device.getContentName?.(url));

  // iOS puts a copy in Documents/Inbox, where it would stay and be backed up.
  const cachedFile = prepareCacheFile('opened', file.name);
  await file.move(cachedFile);
  return describeFile(cachedFile.uri);
}

export function createOpenedFileSource(
  device: SynthDeviceModule,
): StandaloneServices['subscribeToOpenedFiles'] {
  let deliveredLaunchUrl: string | null = null;

  return (listener) => {
    const deliverFile = async (url: string): Promise<void> => {
      const file = await resolveOpenedFile(device, url);
      if (file) listener(file);
    };
    // Android can mount the app again in the same runtime, with the same launch URL or a new one.
    const deliverLaunchFile = async (): Promise<void> => {
      const url = await Linking.getInitialURL();
      if (!url || url === deliveredLaunchUrl) return;
      deliveredLaunchUrl = url;
      await deliverFile(url);
    };
    logFailure('Opening the launch file', deliverLaunchFile());

    const subscription = Linking.addEventListener('url', ({ url }) =>
      logFailure('Opening a file', deliverFile(url)),
    );
    return () => subscription.remove();
  };
}
