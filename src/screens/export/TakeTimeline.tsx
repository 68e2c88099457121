import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSize } from '@/components/common/useSize';
import { colors, radius, spacing } from '@/components/theme';
import { clamp } from '@/domain/math';
import type { Take } from '@/domain/take/take';
import { useTelemetryField } from '@/session/useTelemetry';

import { PianoRoll } from './PianoRoll';

const INSET = spacing.sm;

function Playhead({ durationSeconds, width }: { durationSeconds: number; width: number }): ReactElement {
  const playbackSeconds = useTelemetryField('playbackSeconds');
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width * clamp(playbackSeconds.get()[0] / durationSeconds, 0, 1) }],
  }));
  return <Animated.View testID="take-playhead" style={[styles.playhead, positionStyle]} />;
}

interface TakeTimelineProps {
  take: Take;
  /** The part of the take after this time is dimmed. */
  lengthSeconds: number;
  isPlaying: boolean;
  height: number;
}

export function TakeTimeline({ take, lengthSeconds, isPlaying, height }: TakeTimelineProps): ReactElement {
  const [size, handleLayout] = useSize();
  const { durationSeconds, summary } = take;
  const rollWidth = size.width - 2 * INSET;
  return (
    <View
      role="img"
      aria-label={`Notes of ${take.name}`}
      style={[styles.panel, { height }]}
      onLayout={handleLayout}
    >
      {rollWidth > 0 && <PianoRoll bars={summary.bars} width={rollWidth} height={height - 2 * INSET} />}
      {lengthSeconds < durationSeconds && (
        <View style={[styles.omitted, { left: INSET + (rollWidth * lengthSeconds) / durationSeconds }]} />
      )}
      {isPlaying && durationSeconds > 0 && <Playhead durationSeconds={durationSeconds} width={rollWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: INSET,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  omitted: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.textDisabled,
    backgroundColor: colors.scrim,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: INSET - 1,
    width: 2,
    backgroundColor: colors.text,
  },
});
