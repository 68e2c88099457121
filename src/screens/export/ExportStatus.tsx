import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { colors, radius, spacing } from '@/components/theme';
import { formatMegabytes } from '@/domain/take/exportFormat';
import type { ExportState } from '@/session/exporter';
import { useTakeControllers } from '@/session/useTakes';

type StateWithStatus<Status> = Extract<ExportState, { status: Status }>;

/** Cancel appears where Export WAV was, so it must not receive the second tap of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

function ProgressCard({ progress }: StateWithStatus<'rendering'>): ReactElement {
  const { exporter } = useTakeControllers();
  const [canCancel, setCanCancel] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setCanCancel(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  const percent = Math.floor(progress * 100);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading" style={styles.fill}>
          Rendering…
        </Text>
        <Text variant="heading" isNumeric>{`${percent}%`}</Text>
      </View>
      <View
        role="progressbar"
        accessible
        aria-label="Rendering"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        testID="export-progress"
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${progress * 100}%` }]} />
      </View>
      <Button label="Cancel" disabled={!canCancel} testID="export-cancel" onPress={exporter.cancelExport} />
    </Card>
  );
}

function FinishedCard({ fileName, byteCount, hasShareFailed }: StateWithStatus<'finished'>): ReactElement {
  const { exporter } = useTakeControllers();
  return (
    <Card testID="export-finished" style={styles.card}>
      <View>
        <Text variant="heading" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="secondary" color={hasShareFailed ? 'danger' : 'textSecondary'}>
          {hasShareFailed
            ? 'Sharing didn’t open. Try again.'
            : `${formatMegabytes(byteCount)} · Share it to keep a copy.`}
        </Text>
      </View>
      <View style={styles.row}>
        <Button label="Done" testID="export-dismiss" style={styles.fill} onPress={exporter.dismissResult} />
        <Button
          label="Share"
          icon={Share}
          variant="primary"
          testID="export-share"
          style={styles.fill}
          onPress={exporter.shareExport}
        />
      </View>
    </Card>
  );
}

function describeShortage({ byteCount, freeByteCount }: StateWithStatus<'storageFull'>): string {
  const cause =
    freeByteCount === null
      ? `Storage ran out, so the unfinished ${formatMegabytes(byteCount)} file was deleted.`
      : `This file needs ${formatMegabytes(byteCount)}, and ${formatMegabytes(freeByteCount)} is free.`;
  return `${cause} Free some space or choose a shorter length.`;
}

interface ExportStatusProps {
  /** null if there is nothing to export. */
  startButton: ReactElement | null;
}

/** The current export's progress or result, or the way to start one. */
export function ExportStatus({ startButton }: ExportStatusProps): ReactElement | null {
  const state = useStore(useTakeControllers().exporter.store);
  if (state.status === 'idle') return startButton;
  if (state.status === 'rendering') return <ProgressCard {...state} />;
  if (state.status === 'finished') return <FinishedCard {...state} />;
  const failure =
    state.status === 'storageFull'
      ? { title: 'Not enough storage', message: describeShortage(state) }
      : {
          title: 'The export didn’t finish',
          message: 'No file was kept, and your takes are unchanged. Try again.',
        };
  return (
    <View style={styles.failure}>
      <Notice tone="error" testID="export-error" {...failure} />
      {startButton}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.line },
  bar: { height: '100%', backgroundColor: colors.accent },
  failure: { gap: spacing.sm },
});
