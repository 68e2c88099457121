import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useOpenSheet } from '@/components/common/Overlay';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { ParameterSheet } from '@/components/knob/ParameterSheet';
import { useParameterControl } from '@/components/knob/useParameterControl';
import { spacing } from '@/components/theme';
import { formatValue } from '@/domain/patch/formatValue';
import { PARAMETER_BY_ID } from '@/domain/patch/parameters';
import { appendTap, computeTappedTempoBpm } from '@/domain/patch/tapTempo';
import { useServices } from '@/session/instrument';

import { Highlight } from '../Highlight';
import { useTempoBpm } from '../usePatchValues';
import { ParameterStepper } from './ParameterStepper';

function formatTempo(tempoBpm: number): string {
  return formatValue(PARAMETER_BY_ID.tempoBpm, tempoBpm);
}

function HostTempoRow(): ReactElement {
  const tempoBpm = useTempoBpm();
  return (
    <View>
      <Highlight control="tempoBpm" />
      <SettingRow label="Tempo" description="Follows the host app">
        <Text variant="button" color="textSecondary" isNumeric testID="host-tempo">
          {formatTempo(tempoBpm)}
        </Text>
      </SettingRow>
    </View>
  );
}

function EditableTempoRow(): ReactElement {
  const { haptics } = useServices();
  const control = useParameterControl('tempoBpm');
  const tapTimesMs = useRef<number[]>([]);
  const openSheet = useOpenSheet();

  const handleTap = (): void => {
    haptics.playDetent();
    tapTimesMs.current = appendTap(tapTimesMs.current, performance.now());
    const tempoBpm = computeTappedTempoBpm(tapTimesMs.current);
    if (tempoBpm !== null) control.onChange(tempoBpm);
  };
  return (
    <View style={styles.row}>
      <Button
        label="Tap tempo"
        style={styles.tapButton}
        accessibilityHint="Tap in time to set the tempo"
        testID="tap-tempo"
        onPress={handleTap}
      />
      <ParameterStepper
        id="tempoBpm"
        formatText={formatTempo}
        onPressValue={() => openSheet((close) => <ParameterSheet id="tempoBpm" onClose={close} />)}
      />
    </View>
  );
}

/** The tempo of the arpeggiator, the LFOs and the delay. In the plug-in it is the host's and cannot be edited. */
export function TempoRow(): ReactElement {
  return useServices().pluginHost ? <HostTempoRow /> : <EditableTempoRow />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tapButton: { flex: 1, paddingHorizontal: 0 },
});
