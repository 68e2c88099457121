import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { useSize } from '@/components/common/useSize';
import { colors } from '@/components/theme';
import { useTelemetryField } from '@/session/useTelemetry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const STROKE_WIDTH = 1.6;
/** A louder signal is scaled to the full height. A quieter one shrinks, so that a decay is visible. */
const FULL_HEIGHT_PEAK = 0.08;

function createScopePath(samples: readonly number[], width: number, height: number): string {
  'worklet';
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), FULL_HEIGHT_PEAK);
  const scale = (height / 2 - STROKE_WIDTH) / peak;
  const points = samples.map(
    (sample, index) =>
      `${((index * width) / (samples.length - 1)).toFixed(1)} ${(height / 2 - sample * scale).toFixed(1)}`,
  );
  return `M${points.join('L')}`;
}

/** The output waveform. It fills its parent's free space. */
export function Scope(): ReactElement {
  const [{ width, height }, handleLayout] = useSize();
  const samples = useTelemetryField('scope');
  const animatedProps = useAnimatedProps(() => ({ d: createScopePath(samples.get(), width, height) }));
  return (
    <View aria-hidden testID="scope" style={styles.scope} onLayout={handleLayout}>
      <Svg width={width} height={height} style={styles.graph}>
        <Line x2={width} y1={height / 2} y2={height / 2} stroke={colors.line} />
        <AnimatedPath
          animatedProps={animatedProps}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scope: { flex: 1 }, graph: { position: 'absolute' } });
