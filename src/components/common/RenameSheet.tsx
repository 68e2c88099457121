import type { ReactElement } from 'react';

import { normalizeName } from '@/domain/name';

import { PromptSheet, type PromptSheetProps } from './PromptSheet';

interface RenameSheetProps extends Pick<PromptSheetProps, 'title' | 'hint' | 'onClose'> {
  name: string;
  /** Receives the normalized name. Returns the error to show beside the field, or null to close the sheet. */
  onRename: (name: string) => string | null;
}

export function RenameSheet({ name, onRename, ...sheetProps }: RenameSheetProps): ReactElement {
  return (
    <PromptSheet
      label="Name"
      initialValue={name}
      confirmLabel="Rename"
      onSubmit={(text) => onRename(normalizeName(text))}
      {...sheetProps}
    />
  );
}
