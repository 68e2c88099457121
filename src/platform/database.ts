import { drizzle } from 'drizzle-orm/expo-sqlite';
import { requireOptionalNativeModule } from 'expo';
import { openDatabaseSync } from 'expo-sqlite';

import type { DatabaseAccess } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

import { createFinalizingClient } from './sqliteClient';
import type { SynthLibraryModule } from '../../modules/synth/src/expoModules';

const DATABASE_FILE_NAME = 'library.db';

/** On iOS the file is in the app group. Android has no plug-in, and uses expo-sqlite's directory. */
export function createDatabaseAccess(
  subscribeToFocus: (listener: () => void) => Unsubscribe,
): DatabaseAccess {
  const sharedLibrary = requireOptionalNativeModule<SynthLibraryModule>('SynthLibrary');
  return {
    // expo-sqlite returns one connection per file, so plug-in instances share it.
    open: () => {
      const connection = openDatabaseSync(DATABASE_FILE_NAME, {}, sharedLibrary?.prepareDirectory());
      return drizzle(createFinalizingClient(connection));
    },
    notifyWrite: () => sharedLibrary?.notifyWrite(),
    subscribeToExternalWrites: (listener) => {
      if (!sharedLibrary) return () => {};
      const subscription = sharedLibrary.addListener('onWrite', listener);
      const unsubscribeFromFocus = subscribeToFocus(listener);
      return () => {
        subscription.remove();
        unsubscribeFromFocus();
      };
    },
  };
}
