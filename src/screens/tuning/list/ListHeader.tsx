import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { useToast } from '@/components/common/Toast';
import { Toggle } from '@/components/common/Toggle';
import { useFilePicker } from '@/components/common/useFilePicker';
import { spacing } from '@/components/theme';
import type { ImportFailure } from '@/domain/tuning/importTunings';
import { useLibrary } from '@/session/useLibrary';
import { useSession, useSessionActions } from '@/session/useSession';
import { insertTuning } from '@/storage/tunings';

import { ReferencePitchCard } from './ReferencePitchCard';
import { ImportFailureSheet } from '../ImportFailureSheet';
import { pageStyles } from '../pageStyles';
import { useTuningImport } from '../useTuningImport';

interface ListHeaderProps {
  query: string;
  isActiveTuningListed: boolean;
  onChangeQuery: (query: string) => void;
  onCreate: () => void;
}

function KeepTuningToggle(): ReactElement {
  const isTuningKept = useSession((state) => state.isTuningKept);
  const { setTuningKept } = useSessionActions();
  const showToast = useToast();
  const handleChange = (isKept: boolean): void => {
    setTuningKept(isKept);
    showToast({
      message: isKept
        ? 'This tuning now stays when you load a sound'
        : 'Sounds now load with their own tuning',
    });
  };
  return (
    <View style={[pageStyles.row, styles.keepTuning]}>
      <Text variant="secondary" color="textSecondary">
        Keep tuning
      </Text>
      <Toggle label="Keep tuning" value={isTuningKept} testID="keep-tuning" onChange={handleChange} />
    </View>
  );
}

/** For a tuning that was deleted while in use, or that came with a preset or a host project. */
function UnlistedTuningCard(): ReactElement {
  const tuning = useSession((state) => state.tuning);
  const library = useLibrary();
  return (
    <Card testID="unlisted-tuning" style={[pageStyles.row, styles.unlisted]}>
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

export function ListHeader({
  query,
  isActiveTuningListed,
  onChangeQuery,
  onCreate,
}: ListHeaderProps): ReactElement {
  const [failures, setFailures] = useState<ImportFailure[]>([]);
  const { openPicker, isReading } = useFilePicker(useTuningImport(setFailures));
  // A search takes the space of the other controls, so that its results clear the software keyboard.
  const isSearching = query !== '';

  return (
    <View style={styles.header}>
      {!isSearching && (
        <>
          <ReferencePitchCard />
          <View style={pageStyles.row}>
            <Button
              label={isReading ? 'Importing…' : 'Import .scl/.kbm'}
              icon={FileDown}
              disabled={isReading}
              testID="import-tuning"
              style={styles.button}
              onPress={openPicker}
            />
            <Button
              label="New tuning"
              icon={Plus}
              testID="new-tuning"
              style={styles.button}
              onPress={onCreate}
            />
          </View>
        </>
      )}
      <View style={pageStyles.row}>
        <SearchField
          label="Search"
          value={query}
          testID="tuning-search"
          style={pageStyles.fill}
          onChange={onChangeQuery}
        />
        {!isSearching && <KeepTuningToggle />}
      </View>
      {!isSearching && !isActiveTuningListed && <UnlistedTuningCard />}
      {failures.length > 0 && <ImportFailureSheet failures={failures} onClose={() => setFailures([])} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  keepTuning: { paddingLeft: spacing.xs },
  unlisted: { paddingVertical: 0 },
});
