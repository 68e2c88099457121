import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { ImportFailure } from '@/domain/tuning/importTunings';

const MAX_LISTED_FAILURE_COUNT = 50;

interface ImportFailureSheetProps {
  failures: readonly ImportFailure[];
  onClose: () => void;
}

export function ImportFailureSheet({ failures, onClose }: ImportFailureSheetProps): ReactElement {
  const unlistedCount = failures.length - MAX_LISTED_FAILURE_COUNT;
  return (
    <Sheet
      title={
        failures.length === 1 ? 'This file wasn’t imported' : `${failures.length} files weren’t imported`
      }
      testID="import-failures"
      footer={<Button label="OK" testID="import-failures-close" style={styles.button} onPress={onClose} />}
      onClose={onClose}
    >
      {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(({ fileName, message }, index) => (
        <Notice key={index} tone="error" title={fileName} message={message} />
      ))}
      {unlistedCount > 0 && <Text color="textSecondary">And {unlistedCount} more.</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
