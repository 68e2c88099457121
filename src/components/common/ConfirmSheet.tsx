import type { ReactElement } from 'react';

import { Sheet, type SheetProps } from './Sheet';
import { SheetActions } from './SheetActions';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'testID'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after onClose. */
  onConfirm: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const handleConfirm = (): void => {
    sheetProps.onClose();
    onConfirm();
  };
  return (
    <Sheet
      {...sheetProps}
      footer={
        <SheetActions
          isDestructive
          confirmLabel={confirmLabel}
          cancelLabel={cancelLabel}
          onConfirm={handleConfirm}
          onCancel={sheetProps.onClose}
        />
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
