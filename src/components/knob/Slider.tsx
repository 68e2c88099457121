import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { normalizeValue } from '@/domain/patch/parameterValue';

import { useSize } from '../common/useSize';
import { colors, radius, TOUCH_TARGET_SIZE, type ColorName } from '../theme';
import { getAdjustableProps, getFillOrigin, useValueDrag, type ValueControl } from './valueControl';

const THUMB_SIZE = 16;
const ACTIVATION_DISTANCE = 5;
const SCROLL_DISTANCE = 8;
/** A short slider moves more slowly than the finger, so that each value stays reachable. */
const MIN_TRAVEL = 200;

interface SliderProps {
  control: ValueControl;
  color?: ColorName;
  testID: string;
}

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Fills the free width of a row. A vertical drag that starts on it scrolls the page; a double tap resets it. */
export function Slider({ control, color = 'accent', testID }: SliderProps): ReactElement {
  const { range, value, onChange } = control;
  const [{ width }, handleLayout] = useSize();
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .withTestId(`${testID}-pan`);
  const precision = useValueDrag(pan, control, Math.max(MIN_TRAVEL, width - THUMB_SIZE));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(() => onChange(range.default));

  const position = normalizeValue(range, value);
  const origin = getFillOrigin(range);
  const fillStyle = {
    left: formatPercentage(Math.min(origin, position)),
    width: formatPercentage(Math.abs(position - origin)),
    backgroundColor: colors[color],
  };
  return (
    <GestureDetector gesture={Gesture.Race(pan, doubleTap)} touchAction="pan-y">
      <View testID={testID} style={styles.slider} onLayout={handleLayout} {...getAdjustableProps(control)}>
        <View style={styles.track}>
          <View style={[styles.fill, fillStyle]} />
          <View
            style={[
              styles.thumb,
              precision !== null && styles.activeThumb,
              { left: formatPercentage(position) },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 5,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.line,
    pointerEvents: 'none',
  },
  fill: { position: 'absolute', height: '100%', borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  activeThumb: { transform: [{ scale: 1.3 }] },
});
