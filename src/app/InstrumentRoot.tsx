import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LayoutRoot } from '@/components/common/LayoutRoot';
import { OverlayHost } from '@/components/common/Overlay';
import { ToastHost, useToast } from '@/components/common/Toast';
import { InstrumentContext, useInstrument, type Instrument } from '@/session/instrument';

const FULL_STORAGE_MESSAGE =
  'That couldn’t be saved. Your library is unchanged. Check that the device has free storage, then try again.';
const UNAVAILABLE_LIBRARY_MESSAGE = 'That couldn’t be saved, because your library can’t be opened.';

function LibraryObserver(): null {
  const { library, services } = useInstrument();
  const showToast = useToast();

  useEffect(() => services.database.subscribeToExternalWrites(library.refresh), [library, services]);
  useEffect(
    () =>
      library.store.subscribe((state, previous) => {
        if (state.writeFailureCount === previous.writeFailureCount) return;
        showToast({
          isError: true,
          message: library.status === 'ready' ? FULL_STORAGE_MESSAGE : UNAVAILABLE_LIBRARY_MESSAGE,
        });
      }),
    [library, showToast],
  );
  useEffect(() => {
    if (library.status !== 'ready')
      showToast({ isError: true, message: 'Your library can’t be opened. The Library tab says why.' });
  }, [library, showToast]);
  return null;
}

interface InstrumentRootProps {
  instrument: Instrument;
  children: ReactNode;
}

/** The contexts that every screen needs, in the app and in the plug-in. */
export function InstrumentRoot({ instrument, children }: InstrumentRootProps): ReactElement {
  return (
    <InstrumentContext value={instrument}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <LayoutRoot allowsFontScaling={instrument.services.standalone !== undefined}>
            <ToastHost>
              <LibraryObserver />
              <OverlayHost>{children}</OverlayHost>
            </ToastHost>
          </LayoutRoot>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </InstrumentContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
