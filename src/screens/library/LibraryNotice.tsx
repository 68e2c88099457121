import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useLibrary } from '@/session/useLibrary';

const NOTICES = {
  unreadable: {
    title: 'Your library can’t be opened',
    message:
      'It has been left untouched. Factory sounds still play, but nothing can be saved. Check that the device has free storage, then start the app again.',
  },
  newerVersion: {
    title: 'Your library needs a newer version',
    message:
      'A newer version of the app saved it, and it has been left untouched. Update the app to open it. Factory sounds still play.',
  },
};

/** Explains why the database is unavailable, if it is. */
export function LibraryNotice(): ReactElement | null {
  const { status } = useLibrary();
  return status === 'ready' ? null : <Notice tone="error" testID="library-notice" {...NOTICES[status]} />;
}
