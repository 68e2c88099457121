import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { CUTOFF_OCTAVE_COUNT } from '@/domain/patch/modulationRange';
import { PARAMETER_INDEX_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import { MODULATION_SOURCES } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { colors, radius, type ColorName } from '../theme';
import { DIAL_VIEW_SIZE, getDialAngle, RING_RADIUS } from './Dial';
import { useNoteTelemetry } from './useNoteTelemetry';

const DOT_SIZE = 6;
const FILTER_ENVELOPE_OFFSET = TELEMETRY_OFFSETS.sourceValues + MODULATION_SOURCES.indexOf('env2');

interface LiveValueDotProps {
  id: ParameterId;
  dialSize: number;
  color: ColorName;
}

/** Marks the modulated value of the newest note on a dial's ring. It moves without a React render. */
export function LiveValueDot({ id, dialSize, color }: LiveValueDotProps): ReactElement {
  const valueOffset = TELEMETRY_OFFSETS.modulatedValues + PARAMETER_INDEX_BY_ID[id];
  // The engine applies the filter's envelope amount after the matrix, so telemetry leaves it out.
  const envelopeAmount = useSession((state) =>
    id === 'filterCutoffHz' ? selectPatch(state).params.filterEnvOctaves / CUTOFF_OCTAVE_COUNT : 0,
  );

  const angleDegrees = useNoteTelemetry((telemetry) => {
    const normalizedValue = telemetry[valueOffset] + envelopeAmount * telemetry[FILTER_ENVELOPE_OFFSET];
    return getDialAngle(normalizedValue);
  });
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: angleDegrees.get() === null ? 0 : 1,
    transform: [{ rotate: `${angleDegrees.get() ?? 0}deg` }],
  }));
  const marginTop = dialSize * (0.5 - RING_RADIUS / DIAL_VIEW_SIZE) - DOT_SIZE / 2;
  return (
    <Animated.View testID={`live-value-${id}`} style={[StyleSheet.absoluteFill, styles.arm, rotationStyle]}>
      <View style={[styles.dot, { marginTop, backgroundColor: colors[color] }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arm: { alignItems: 'center', pointerEvents: 'none' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
});
