import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/common/MenuSheet';
import { Segmented } from '@/components/common/Segmented';
import { SettingRow } from '@/components/common/SettingRow';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { colors, spacing } from '@/components/theme';
import {
  KEY_MAPPINGS,
  Limit,
  QUALITY_MODES,
  type KeyMapping,
  type QualityMode,
} from '@/domain/engine/protocol';
import { QUALITY_LABELS } from '@/domain/engine/qualityLabels';
import {
  getEffectiveKeyMapping,
  getMpeSettings,
  isKeyMappingAvailable,
} from '@/domain/midi/expressionSettings';
import { useSession, useSessionActions } from '@/session/useSession';

import { SettingsSection } from './SettingsSection';

interface OptionText {
  label: string;
  description: string;
}

const KEY_MAPPING_TEXTS: Record<KeyMapping, OptionText> = {
  stepPerKey: { label: 'One key, one step', description: 'Every step of the tuning has its own key.' },
  nearestPitch: {
    label: 'Nearest pitch',
    description: 'Each key plays the step closest to its usual pitch.',
  },
  channelPerPeriod: {
    label: 'Channel per period',
    description: 'Each MIDI channel shifts the keys by a period.',
  },
};

const QUALITY_DESCRIPTIONS: Record<QualityMode, string> = {
  liveSafe: 'Plays fewer voices when the device is busy.',
  studio: 'Keeps every voice, with cleaner FM, ring and drive.',
  offlineHQ: 'Plays like Studio, and exports in the finest detail.',
};

const QUALITY_OPTIONS = QUALITY_MODES.map((value) => ({ value, label: QUALITY_LABELS[value] }));

/** The settings that belong to one instrument: on the app's Settings screen, and in the plug-in's menu. */
export function InstrumentSettings({ isFlat }: { isFlat?: boolean }): ReactElement {
  const settings = useSession((state) => state.settings);
  const { updateSettings } = useSessionActions();
  const { mpeEnabled, bendRangeSemitones, qualityMode, maxVoices } = settings;

  return (
    <View style={styles.sections}>
      <SettingsSection title="Expression" isFlat={isFlat}>
        <SettingRow label="MPE" description="Bend, press and slide each note.">
          <Toggle
            label="MPE"
            value={mpeEnabled}
            testID="settings-mpe"
            onChange={(isEnabled) => updateSettings(getMpeSettings(isEnabled))}
          />
        </SettingRow>
        <SettingRow label="Pitch-bend range">
          <Stepper
            label="Pitch-bend range"
            value={bendRangeSemitones}
            valueText={`${bendRangeSemitones} st`}
            min={1}
            max={Limit.maxBendRangeSemitones}
            testID="settings-bend-range"
            onChange={(value) => updateSettings({ bendRangeSemitones: value })}
          />
        </SettingRow>
      </SettingsSection>

      <SettingsSection title="Quality" isFlat={isFlat}>
        <Segmented
          label="Quality"
          options={QUALITY_OPTIONS}
          value={qualityMode}
          testID="settings-quality"
          style={styles.quality}
          onChange={(value) => updateSettings({ qualityMode: value })}
        />
        <Text variant="secondary" color="textSecondary">
          {QUALITY_DESCRIPTIONS[qualityMode]}
        </Text>
        <SettingRow label="Maximum voices">
          <Stepper
            label="Maximum voices"
            value={maxVoices}
            valueText={String(maxVoices)}
            min={1}
            max={Limit.maxVoiceCount}
            testID="settings-max-voices"
            onChange={(value) => updateSettings({ maxVoices: value })}
          />
        </SettingRow>
      </SettingsSection>

      <SettingsSection title="MIDI key mapping" isFlat={isFlat}>
        <View role="radiogroup" aria-label="MIDI key mapping">
          {KEY_MAPPINGS.map((keyMapping) => {
            const { label, description } = KEY_MAPPING_TEXTS[keyMapping];
            const isAvailable = isKeyMappingAvailable(keyMapping, mpeEnabled);
            return (
              <MenuRow
                key={keyMapping}
                id={keyMapping}
                label={label}
                description={description}
                isSelected={keyMapping === getEffectiveKeyMapping(settings)}
                isDisabled={!isAvailable}
                onPress={() => updateSettings({ keyMapping })}
              />
            );
          })}
        </View>
        {mpeEnabled && (
          <Text variant="secondary" color="textSecondary" style={styles.note}>
            Turn MPE off to use Channel per period.
          </Text>
        )}
      </SettingsSection>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  note: { marginBottom: spacing.xs },
  quality: { marginTop: spacing.xs, backgroundColor: colors.background },
});
