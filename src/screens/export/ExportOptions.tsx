import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/Overlay';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/components/theme';
import { QUALITY_MODES, type QualityMode } from '@/domain/engine/protocol';
import { QUALITY_LABELS } from '@/domain/engine/qualityLabels';
import { LENGTH_RANGE_SECONDS, TAIL_RANGE_SECONDS } from '@/domain/take/exportFormat';

import { SecondsRow } from './SecondsRow';
import type { ExportForm } from './useExportForm';

const QUALITY_DESCRIPTIONS: Record<QualityMode, string> = {
  liveSafe: 'The fastest to render.',
  studio: 'Cleaner FM, ring and drive.',
  offlineHQ: 'The finest detail, and the slowest to render.',
};

export function ExportOptions({ form }: { form: ExportForm }): ReactElement {
  const { lengthSeconds, tailSeconds, quality } = form;
  const openSheet = useOpenSheet();
  const qualityItems = QUALITY_MODES.map((mode) => ({
    id: mode,
    label: QUALITY_LABELS[mode],
    description: QUALITY_DESCRIPTIONS[mode],
    isSelected: mode === quality,
    onPress: () => form.setQuality(mode),
  }));
  const openQualityMenu = (): void =>
    openSheet((close) => <MenuSheet title="Quality of this export" items={qualityItems} onClose={close} />);

  return (
    <View style={styles.options}>
      <Card style={styles.card}>
        <SecondsRow
          label="Length"
          hint="Notes that are still held are released at this time."
          seconds={lengthSeconds}
          range={LENGTH_RANGE_SECONDS}
          testID="export-length"
          onChange={form.setLengthSeconds}
        />
        <SecondsRow
          label="Tail"
          hint="Extra time for releases, echoes and reverb to fade."
          seconds={tailSeconds}
          range={TAIL_RANGE_SECONDS}
          testID="export-tail"
          onChange={form.setTailSeconds}
        />
        <SettingRow label="Quality">
          <Touchable
            label={`Quality, ${QUALITY_LABELS[quality]}`}
            testID="export-quality"
            style={styles.picker}
            onPress={openQualityMenu}
          >
            <Text variant="button">{QUALITY_LABELS[quality]}</Text>
            <Icon glyph={ChevronDown} size={16} color="textSecondary" />
          </Touchable>
        </SettingRow>
      </Card>
      <Text variant="secondary" color="textSecondary" testID="export-format">
        WAV · 48 kHz · 24-bit · stereo
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  card: { gap: spacing.sm, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  picker: {
    minWidth: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.control,
  },
});
