import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { useSession } from '@/session/useSession';
import { useTelemetryState } from '@/session/useTelemetry';

import { Text } from './common/Text';
import { colors, radius, spacing } from './theme';

interface VoiceBadgeProps {
  /** For a crowded row: renders nothing unless Live Safe has reduced the limit. */
  isWarningOnly?: boolean;
  /** For a narrow row: the words "Live Safe" are above the numbers. */
  isCompact?: boolean;
}

/** Shows the voices in use, or the voice limit while Live Safe reduces it. */
export function VoiceBadge({
  isWarningOnly = false,
  isCompact = false,
}: VoiceBadgeProps): ReactElement | null {
  const maxVoices = useSession((state) => state.settings.maxVoices);
  const isLiveSafe = useSession((state) => state.settings.qualityMode === 'liveSafe');
  const voiceCount = useTelemetryState<number>((telemetry) => telemetry[TELEMETRY_OFFSETS.voiceCount], 0);
  const voiceLimit = useTelemetryState<number>((telemetry) => telemetry[TELEMETRY_OFFSETS.voiceLimit], 0);
  // The limit is 0 until the engine has reported.
  const isReduced = isLiveSafe && voiceLimit > 0 && voiceLimit < maxVoices;
  if (isWarningOnly && !isReduced) return null;
  const label = isReduced
    ? `Live Safe allows ${voiceLimit} of ${maxVoices} voices`
    : `${voiceCount} of ${maxVoices} voices in use`;
  const isStacked = isReduced && isCompact;
  const text = isReduced
    ? `Live Safe:${isStacked ? '\n' : ' '}${voiceLimit}/${maxVoices}`
    : `${voiceCount}/${maxVoices}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="voice-badge"
      style={[styles.badge, isReduced && styles.reduced, isStacked && styles.stacked]}
    >
      <Text
        variant={isStacked ? 'caption' : 'label'}
        color={isReduced ? 'accent' : 'textSecondary'}
        isNumeric
        // It shares a row with a title, which it would otherwise truncate.
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  reduced: { backgroundColor: colors.accentSurface },
  stacked: { paddingHorizontal: spacing.xs, borderRadius: radius.inset },
  text: { textAlign: 'center' },
});
