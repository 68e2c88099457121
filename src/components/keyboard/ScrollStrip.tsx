import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createRange } from '@/domain/arrays';
import { computeScrollIndex, type KeyboardGeometry } from '@/domain/keyboard/geometry';
import { clamp } from '@/domain/math';
import { formatStepName, type LabeledScale } from '@/domain/tuning/labels';

import { Text } from '../common/Text';
import { computeStepColor } from '../pitch/pitchColor';
import { colors, radius, spacing } from '../theme';

const MIN_THUMB_WIDTH = 44;
const TICK_SPACING = 7;
const TRACK_MARGIN = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrackProps {
  tuning: LabeledScale;
  firstStep: number;
  /** Keys in the whole span, visible or not. */
  keyCount: number;
  octaveCount: number;
  width: number;
}

interface ScrollStripProps extends TrackProps {
  geometry: KeyboardGeometry;
  height: number;
  scrollFraction: number;
  onScroll: (scrollFraction: number) => void;
  testID: string;
}

/** A map of the whole span: the name of each octave, then ticks in its pitch colors. */
const Track = memo(function Track({
  tuning,
  firstStep,
  keyCount,
  octaveCount,
  width,
}: TrackProps): ReactElement {
  const stepCount = keyCount / octaveCount;
  const tickCount = Math.max(0, Math.floor((width / octaveCount - MIN_THUMB_WIDTH) / TICK_SPACING));
  return (
    <View style={styles.track}>
      {createRange(octaveCount).map((octave) => {
        const rootStep = firstStep + octave * stepCount;
        return (
          <View key={octave} style={styles.octave}>
            <Text variant="caption" color="textSecondary" allowFontScaling={false}>
              {formatStepName(tuning, rootStep)}
            </Text>
            {createRange(tickCount).map((index) => {
              const backgroundColor = computeStepColor(
                tuning,
                rootStep + Math.floor((index * stepCount) / tickCount),
              );
              return <View key={index} style={[styles.tick, { backgroundColor }]} />;
            })}
          </View>
        );
      })}
    </View>
  );
});

/** Scrolls a keyboard whose keys do not all fit. The thumb centers on the finger. */
export function ScrollStrip({
  geometry,
  height,
  scrollFraction,
  onScroll,
  testID,
  ...trackProps
}: ScrollStripProps): ReactElement {
  const { tuning, firstStep, keyCount, width } = trackProps;
  const { keys, scrollPositionCount } = geometry;
  const lastIndex = scrollPositionCount - 1;
  const thumbWidth = Math.max(MIN_THUMB_WIDTH, (width * keys.length) / keyCount);
  const travel = width - thumbWidth;

  const scrollTo = (fraction: number): void =>
    onScroll(computeScrollIndex(clamp(fraction, 0, 1), scrollPositionCount) / lastIndex);
  const handleDrag = ({ x }: { x: number }): void => scrollTo((x - thumbWidth / 2) / travel);
  const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(handleDrag).onUpdate(handleDrag);
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const pageFraction = Math.max(1 / lastIndex, keys.length / keyCount / 2);
    scrollTo(scrollFraction + (nativeEvent.actionName === 'increment' ? pageFraction : -pageFraction));
  };
  const lowestStep = firstStep + Math.min(...keys.map(({ step }) => step));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // On iOS, role="slider" sets no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label="Keyboard position"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={computeScrollIndex(scrollFraction, scrollPositionCount)}
        aria-valuetext={`From ${formatStepName(tuning, lowestStep)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        testID={testID}
        style={{ height }}
      >
        <Track {...trackProps} />
        <View style={[styles.thumb, { left: scrollFraction * travel, width: thumbWidth }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: 'row',
    marginBottom: TRACK_MARGIN,
    borderRadius: radius.inset,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  octave: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  tick: { width: 2, height: 10, borderRadius: 1 },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: TRACK_MARGIN,
    borderRadius: radius.inset,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: `${colors.text}1F`,
    pointerEvents: 'none',
  },
});
