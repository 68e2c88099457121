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
  let hasReadInitialUrl = false;

  return (listener) => {
    const deliverFile = async (url: string | null): Promise<void> => {
      const file = url === null ? null : await resolveOpenedFile(device, url);
      if (file) listener(file);
    };
    if (!hasReadInitialUrl) logFailure('Opening the launch file', Linking.getInitialURL().then(deliverFile));
    hasReadInitialUrl = true;

    const subscription = Linking.addEventListener('url', ({ url }) =>
      logFailure('Opening a file', deliverFile(url)),
    );
    return () => subscription.remove();
  };
}
