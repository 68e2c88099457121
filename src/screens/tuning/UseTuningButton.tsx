import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/components/theme';
import { isSameVersion, type Tuning } from '@/domain/tuning/tuning';
import { useSession, useSessionActions } from '@/session/useSession';

/** Selects `tuning`, or says that it is in use. */
export function UseTuningButton({ tuning }: { tuning: Tuning }): ReactElement {
  const isInUse = useSession((state) => isSameVersion(state.tuning, tuning));
  const { setTuning } = useSessionActions();

  if (isInUse) {
    return (
      <View testID={`in-use-${tuning.id}`} style={styles.pill}>
        <Text variant="button" color="accent">
          In use
        </Text>
      </View>
    );
  }
  return (
    <Touchable label={`Use ${tuning.name}`} testID={`use-${tuning.id}`} onPress={() => setTuning(tuning)}>
      <View style={[styles.pill, styles.action]}>
        <Text variant="button" color="background">
          Use
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 66,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  action: { backgroundColor: colors.accent },
});
