import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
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

function KeepTuningToggle({ style }: { style: ViewStyle }): ReactElement {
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
    <View style={[pageStyles.row, style]}>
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

/** On a short screen, the reference pitch and Keep tuning move into a sheet to leave room for the list. */
function OptionsButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Reference pitch and Keep tuning"
        icon={SlidersHorizontal}
        hasBackground
        testID="tuning-options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Tuning options" onClose={() => setIsOpen(false)}>
          <View style={styles.sheetCard}>
            <ReferencePitchCard />
          </View>
          <KeepTuningToggle style={styles.keepTuningRow} />
        </Sheet>
      )}
    </>
  );
}

export function ListHeader({
  query,
  isActiveTuningListed,
  onChangeQuery,
  onCreate,
}: ListHeaderProps): ReactElement {
  const { isShort } = useLayoutClass();
  const [failures, setFailures] = useState<ImportFailure[]>([]);
  const { openPicker, isReading } = useFilePicker(useTuningImport(setFailures));
  // A search takes the space of the other controls, so that its results clear the software keyboard.
  const isSearching = query !== '';

  const importProps = {
    label: isReading ? 'Importing…' : 'Import .scl/.kbm',
    icon: FileDown,
    disabled: isReading,
    testID: 'import-tuning',
    onPress: openPicker,
  };
  const createProps = { label: 'New tuning', icon: Plus, testID: 'new-tuning', onPress: onCreate };
  const searchRowControls = isShort ? (
    <>
      <OptionsButton />
      <IconButton hasBackground {...importProps} />
      <IconButton hasBackground {...createProps} />
    </>
  ) : (
    <KeepTuningToggle style={styles.keepTuning} />
  );

  return (
    <View style={styles.header}>
      {!isSearching && !isShort && (
        <>
          <ReferencePitchCard />
          <View style={[pageStyles.row, styles.buttons]}>
            <Button style={styles.button} {...importProps} />
            <Button style={styles.button} {...createProps} />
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
        {!isSearching && searchRowControls}
      </View>
      {!isSearching && !isActiveTuningListed && <UnlistedTuningCard />}
      {failures.length > 0 && <ImportFailureSheet failures={failures} onClose={() => setFailures([])} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  keepTuning: { paddingLeft: spacing.xs },
  // The card has the sheet's color, so its padding would read as an indent.
  sheetCard: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  keepTuningRow: { justifyContent: 'space-between' },
  unlisted: { paddingVertical: 0 },
});
