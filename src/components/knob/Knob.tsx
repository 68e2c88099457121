import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatValue } from '@/domain/patch/formatValue';
import type { ModulationRange } from '@/domain/patch/modulationRange';
import type { ParameterRange } from '@/domain/patch/parameterDefinition';
import { normalizeValue } from '@/domain/patch/parameterValue';
import { useServices } from '@/session/instrument';

import { Text } from '../common/Text';
import { DISABLED_OPACITY, spacing, TOUCH_TARGET_SIZE, type ColorName } from '../theme';
import { useControlPan } from './ControlScrollView';
import { Dial } from './Dial';
import { getAdjustableProps, getFillOrigin, useValueDrag, type ValueControl } from './valueControl';

export const DEFAULT_DIAL_SIZE = 62;
const TRAVEL = 200;
const TRAVEL_PER_SEMITONE = 8;
const LONG_PRESS_DURATION_MS = 550;
const DOUBLE_TAP_INTERVAL_MS = 280;
const TAP_MAX_DISTANCE = 10;
/** Fraction of the dial's height that is empty below the track. */
const DIAL_BOTTOM_GAP = 0.12;

/** In whole points, so that the measured heights of Edit's rows add up to their positions. */
function getBottomGap(size: number): number {
  return Math.round(size * DIAL_BOTTOM_GAP);
}

export const DIAL_HEIGHT_IN_COLUMN = DEFAULT_DIAL_SIZE - getBottomGap(DEFAULT_DIAL_SIZE);

export interface KnobAppearance {
  color?: ColorName;
  /** Side of the dial in points, its modulation ring included. */
  size?: number;
  /** Puts the label and the value beside the dial. */
  isHorizontal?: boolean;
  /** Shown instead of the value while another setting overrides it, which also dims the dial. */
  overrideText?: string;
  /** The most lines that the label can take; 1 by default. */
  labelLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

interface KnobProps extends KnobAppearance {
  control: ValueControl;
  label: string;
  modulationRanges: readonly ModulationRange[];
  /** A tap on the label or the value. */
  onOpenValue: () => void;
  /** A long press. Without it, a long press calls onOpenValue. */
  onAssignMacro?: () => void;
  /** The dial's id is `${testID}-dial`, and that of the value is `${testID}-value`. */
  testID: string;
  /** Drawn over the dial. */
  children?: ReactNode;
}

function getTravel({ unit, min, max }: ParameterRange): number {
  return unit === 'semitones' ? (max - min) * TRAVEL_PER_SEMITONE : TRAVEL;
}

/** Only the dial turns the knob, so a drag that starts on its text scrolls the page. */
export function Knob({
  control,
  label,
  modulationRanges,
  onOpenValue,
  onAssignMacro,
  testID,
  children,
  color = 'accent',
  size = DEFAULT_DIAL_SIZE,
  isHorizontal = false,
  overrideText,
  labelLineCount = 1,
  style,
}: KnobProps): ReactElement {
  const { range, value, onChange } = control;
  const { haptics } = useServices();
  const pan = useControlPan();
  const precision = useValueDrag(pan.withTestId(`${testID}-pan`), control, getTravel(range));

  const resetValue = (): void => {
    haptics.playImpact();
    onChange(range.default);
  };
  const handleLongPress = (): void => {
    haptics.playImpact();
    (onAssignMacro ?? onOpenValue)();
  };
  const createTap = () => Gesture.Tap().runOnJS(true).maxDistance(TAP_MAX_DISTANCE);
  const createDoubleTap = () =>
    createTap().numberOfTaps(2).maxDelay(DOUBLE_TAP_INTERVAL_MS).onStart(resetValue);
  const createLongPress = () =>
    Gesture.LongPress().runOnJS(true).minDuration(LONG_PRESS_DURATION_MS).onStart(handleLongPress);
  const dialGesture = Gesture.Race(
    pan,
    createDoubleTap().withTestId(`${testID}-double-tap`),
    createLongPress().withTestId(`${testID}-long-press`),
  );
  const textGesture = Gesture.Race(
    Gesture.Exclusive(createDoubleTap(), createTap().onStart(onOpenValue)),
    createLongPress(),
  );

  const adjustableProps = getAdjustableProps(control, [
    { name: 'activate', label: 'Type a value', run: onOpenValue },
    { name: 'reset', label: 'Reset', run: resetValue },
    ...(onAssignMacro ? [{ name: 'assignMacro', label: 'Assign to a macro', run: onAssignMacro }] : []),
  ]);
  const isDragging = precision !== null;
  const isOverridden = overrideText !== undefined && !isDragging;

  return (
    <View
      testID={testID}
      style={[isHorizontal ? styles.horizontal : styles.vertical, style]}
      {...adjustableProps}
    >
      <GestureDetector gesture={dialGesture}>
        <View
          testID={`${testID}-dial`}
          collapsable={false}
          style={[styles.dialTarget, !isHorizontal && { marginBottom: -getBottomGap(size) }]}
        >
          <View style={[styles.dial, isOverridden && styles.overridden]}>
            <Dial
              size={size}
              color={color}
              normalizedValue={normalizeValue(range, value)}
              fillOrigin={getFillOrigin(range)}
              modulationRanges={modulationRanges}
              isActive={isDragging}
            />
            {children}
          </View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={textGesture} touchAction="pan-y">
        <View collapsable={false} style={isHorizontal ? styles.sideText : styles.bottomText}>
          <Text variant="label" numberOfLines={labelLineCount} style={!isHorizontal && styles.centeredLabel}>
            {precision === 'fine' ? 'Fine adjust' : label}
          </Text>
          <Text
            variant="label"
            color={isDragging ? color : 'textTertiary'}
            isNumeric
            numberOfLines={1}
            testID={`${testID}-value`}
          >
            {isOverridden ? overrideText : formatValue(range, value)}
          </Text>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  vertical: { alignItems: 'center' },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  dialTarget: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dial: { pointerEvents: 'none' },
  overridden: { opacity: DISABLED_OPACITY },
  // The padding extends the target to 44 points, into the gap below the knob.
  bottomText: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingBottom: spacing.md,
    marginBottom: -spacing.md,
  },
  centeredLabel: { textAlign: 'center' },
  sideText: {
    flexShrink: 1,
    paddingLeft: 2,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
});
