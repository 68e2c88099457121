import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/components/theme';
import { useSaveSound } from '@/screens/library/useSaveSound';

export function SaveButton(): ReactElement {
  const { save } = useSaveSound();
  return <Button label="Save" variant="link" testID="save" style={styles.button} onPress={save} />;
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.sm } });
