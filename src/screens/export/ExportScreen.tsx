import type { NavigationProp, RouteProp } from '@react-navigation/native';
import { useNavigation, useRoute } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { PageTitle } from '@/components/common/PageTitle';
import { Segmented, type SegmentedOption } from '@/components/common/Segmented';
import { RecordButton } from '@/components/RecordButton';
import { spacing } from '@/components/theme';
import { computeWavByteCount, formatMegabytes } from '@/domain/take/exportFormat';
import { useRecorderState, useTakeControllers, useTakes } from '@/session/useTakes';

import { ExportOptions } from './ExportOptions';
import { ExportStatus } from './ExportStatus';
import { HeldNotesCard } from './HeldNotesCard';
import { TakeList } from './TakeList';
import { useExportForm } from './useExportForm';
import type { RootParams } from '../navigation';

const SIDE_COLUMN_WIDTH = 320;

type Source = 'take' | 'notes';

function NoTakes(): ReactElement {
  const navigation = useNavigation<NavigationProp<RootParams>>();
  const { recorder } = useTakeControllers();
  const isRecording = useRecorderState((state) => state.isRecording);
  const handlePress = (): void => {
    recorder.startRecording();
    navigation.navigate('Tabs', { screen: 'Play' }, { pop: true });
  };
  return (
    <EmptyState
      icon={CircleDot}
      title="Record your first take"
      message="Tap the record button and play. Your take will be waiting here."
      testID="no-takes"
    >
      <Button
        label={isRecording ? 'Keep playing' : 'Start recording'}
        variant="primary"
        testID="record-first-take"
        onPress={handlePress}
      />
    </EmptyState>
  );
}

export function ExportScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<RootParams, 'Export'>>();
  const { params } = useRoute<RouteProp<RootParams, 'Export'>>();
  const { width, height, isWide } = useLayoutClass();
  const { exporter } = useTakeControllers();
  const isRecording = useRecorderState((state) => state.isRecording);
  const takes = useTakes();
  // A choice of source lasts until the screen is opened for a take, which replaces `params`.
  const [choice, setChoice] = useState({ source: 'take' as Source, params });
  const source = choice.params === params ? choice.source : 'take';
  const selectedTake =
    source === 'take' ? (takes.find(({ id }) => id === params?.takeId) ?? takes.at(0) ?? null) : null;
  const form = useExportForm(selectedTake);
  const isEmpty = source === 'take' && selectedTake === null;

  // Leaving the screen acknowledges a result. A render continues.
  useEffect(() => exporter.dismissResult, [exporter]);

  const sourceOptions: SegmentedOption<Source>[] = [
    // The count tells of the takes that are listed below the visible area.
    { value: 'take', label: takes.length > 1 ? `${takes.length} recorded takes` : 'Recorded take' },
    { value: 'notes', label: 'Held notes' },
  ];
  const sourcePicker = (
    <Segmented
      label="What to export"
      options={sourceOptions}
      value={source}
      testID="export-source"
      style={isWide ? styles.sideColumn : styles.narrowPicker}
      onChange={(newSource) => setChoice({ source: newSource, params })}
    />
  );
  const options = <ExportOptions form={form} />;
  const startButton = (
    <Button
      label={`Export WAV · ${formatMegabytes(computeWavByteCount(form.lengthSeconds, form.tailSeconds))}`}
      variant="primary"
      disabled={!form.canExport}
      testID="export-start"
      onPress={form.startExport}
    />
  );
  const status = <ExportStatus startButton={isEmpty ? null : startButton} />;
  const hasSideColumn = isWide && width > height && !isEmpty;

  return (
    <View testID="export-screen" style={styles.fill}>
      <PageTitle title="Export" onBack={() => navigation.goBack()}>
        <View style={styles.titleControls}>
          {isRecording && <RecordButton testID="export-record" />}
          {isWide && sourcePicker}
        </View>
      </PageTitle>
      {!isWide && sourcePicker}
      <View style={[styles.body, hasSideColumn && styles.columns]}>
        {isEmpty && <NoTakes />}
        {selectedTake !== null && (
          <TakeList
            takes={takes}
            selectedTake={selectedTake}
            lengthSeconds={form.lengthSeconds}
            onSelect={(takeId) => navigation.setParams({ takeId })}
          >
            {!hasSideColumn && options}
          </TakeList>
        )}
        {source === 'notes' && (
          <ScrollView style={styles.fill} contentContainerStyle={styles.heldNotes}>
            <HeldNotesCard steps={form.steps} onChange={form.setSteps} />
            {!hasSideColumn && options}
          </ScrollView>
        )}
        {hasSideColumn ? (
          <View style={styles.sideColumn}>
            <ScrollView style={styles.sideOptions}>{options}</ScrollView>
            {status}
          </View>
        ) : (
          status
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleControls: { flexDirection: 'row', gap: spacing.sm },
  narrowPicker: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  body: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  columns: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.sm },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  sideOptions: { flexGrow: 0, marginBottom: spacing.md },
  heldNotes: { gap: spacing.md },
});
