import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';

interface SheetActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The usual footer of a Sheet. */
export function SheetActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: SheetActionsProps): ReactElement {
  return (
    <>
      <Button label={cancelLabel} testID="sheet-cancel" style={styles.button} onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        testID="sheet-confirm"
        style={styles.button}
        onPress={onConfirm}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
