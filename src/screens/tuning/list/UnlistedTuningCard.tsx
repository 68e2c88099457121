import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';
import { useLibrary } from '@/session/useLibrary';
import { useSession } from '@/session/useSession';
import { insertTuning } from '@/storage/tunings';

import { pageStyles } from '../pageStyles';

/** For a tuning that was deleted while in use, or that came with a preset or a host project. */
export function UnlistedTuningCard(): ReactElement {
  const tuning = useSession((state) => state.tuning);
  const library = useLibrary();
  return (
    <Card testID="unlisted-tuning" style={[pageStyles.row, styles.card]}>
      <Text variant="secondary" color="textSecondary" style={pageStyles.fill}>
        The tuning in use isn’t in your list.
      </Text>
      <Button
        label="Add it"
        variant="link"
        testID="unlisted-tuning-add"
        onPress={() => library.write((database) => insertTuning(database, tuning))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.xs, paddingVertical: spacing.xs },
});
