import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useOpenSheet } from '@/components/common/Overlay';
import { SearchField } from '@/components/common/SearchField';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useToast } from '@/components/common/Toast';
import { Toggle } from '@/components/common/Toggle';
import { useFilePicker } from '@/components/common/useFilePicker';
import { spacing } from '@/components/theme';
import type { ImportFailure } from '@/domain/tuning/importTunings';
import { formatReferenceLabel } from '@/domain/tuning/pitch';
import { useSession, useSessionActions } from '@/session/useSession';

import { ReferencePitchCard } from './ReferencePitchCard';
import { ImportFailureSheet } from '../ImportFailureSheet';
import { pageStyles } from '../pageStyles';
import { useIsLowView } from '../useIsLowView';
import { useTuningImport } from '../useTuningImport';

interface ListToolbarProps {
  query: string;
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
  return <Toggle label="Keep tuning" value={isTuningKept} testID="keep-tuning" onChange={handleChange} />;
}

/** The compact toolbar has the reference pitch and Keep tuning in a sheet. */
function OptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Tuning options" onClose={onClose}>
      <View style={styles.sheetCard}>
        <ReferencePitchCard />
      </View>
      <SettingRow label="Keep tuning" description="Loading a sound doesn’t change the tuning">
        <KeepTuningToggle />
      </SettingRow>
    </Sheet>
  );
}

function OptionsButton(): ReactElement {
  const referenceLabel = useSession((state) => formatReferenceLabel(state.tuning, state.referencePitchHz));
  const openSheet = useOpenSheet();
  return (
    <Button
      label={referenceLabel}
      aria-label={`${referenceLabel}: reference pitch and Keep tuning`}
      icon={SlidersHorizontal}
      testID="tuning-options"
      style={styles.optionsButton}
      onPress={() => openSheet((close) => <OptionsSheet onClose={close} />)}
    />
  );
}

/** The controls that stay above the list while it scrolls. */
export function ListToolbar({ query, onChangeQuery, onCreate }: ListToolbarProps): ReactElement {
  const isCompact = useIsLowView();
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
  const searchRowControls = isCompact ? (
    <>
      <OptionsButton />
      <IconButton hasBackground {...importProps} />
      <IconButton hasBackground {...createProps} />
    </>
  ) : (
    <View style={[pageStyles.row, styles.keepTuning]}>
      <Text variant="secondary" color="textSecondary">
        Keep tuning
      </Text>
      <KeepTuningToggle />
    </View>
  );

  return (
    <View style={styles.toolbar}>
      {!isSearching && !isCompact && (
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
      {failures.length > 0 && <ImportFailureSheet failures={failures} onClose={() => setFailures([])} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  keepTuning: { paddingLeft: spacing.xs },
  // The card has the sheet's color, so its padding would read as an indent.
  sheetCard: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  optionsButton: { gap: 6, paddingHorizontal: spacing.md },
});
