// React Native's responder system follows one finger, so a Pressable misses a tap made while keys are held.
import { useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const TAP_MAX_DISTANCE = 20;
const TAP_MAX_DURATION_MS = 2000;
/** Larger than any screen, in points. */
const UNLIMITED_RETENTION_OFFSET = 10000;

export interface MultitouchPressableProps extends Omit<PressableProps, 'onPress' | 'onTouchStart' | 'style'> {
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  /** Added to `style` while a finger is down. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/**
 * Android sends every finger to the view under the first one, so a gesture receives the later ones.
 * It ignores a first finger even if that causes no press, as when it stops a scroll view's fling.
 */
function AndroidPressable({ style, pressedStyle, ...props }: MultitouchPressableProps): ReactElement {
  const hasFirstFinger = useRef(false);
  const [isTapActive, setIsTapActive] = useState(false);
  const handleTouchStart = ({ nativeEvent }: GestureResponderEvent): void => {
    // Only a finalized gesture resets the flag, and none begins if disabled or for a finger elsewhere.
    if (!props.disabled && nativeEvent.touches.length === 1) hasFirstFinger.current = true;
  };
  const handleTapBegin = (): void => setIsTapActive(!hasFirstFinger.current);
  const handleTapFinalize = (_: unknown, isRecognized: boolean): void => {
    if (isRecognized && !hasFirstFinger.current) props.onPress?.();
    hasFirstFinger.current = false;
    setIsTapActive(false);
  };
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!props.disabled)
    .maxDistance(TAP_MAX_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .withTestId(`${props.testID}-tap`);
  // eslint-disable-next-line react-hooks/refs -- These methods store the callbacks and do not call them.
  tap.onBegin(handleTapBegin).onFinalize(handleTapFinalize);

  return (
    <GestureDetector gesture={tap}>
      <Pressable
        style={({ pressed }) => [style, (pressed || isTapActive) && pressedStyle]}
        onTouchStart={handleTouchStart}
        {...props}
      />
    </GestureDetector>
  );
}

/** A press follows whichever touch is listed first, so a finger on a key would count as leaving the button. */
function IosPressable({ style, pressedStyle, ...props }: MultitouchPressableProps): ReactElement {
  const [hasOtherTouches, setHasOtherTouches] = useState(false);
  return (
    <Pressable
      pressRetentionOffset={hasOtherTouches ? UNLIMITED_RETENTION_OFFSET : undefined}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      onTouchStart={({ nativeEvent }) => setHasOtherTouches(nativeEvent.touches.length > 1)}
      {...props}
    />
  );
}

/** A Pressable that also responds while other fingers are down. */
export function MultitouchPressable(props: MultitouchPressableProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPressable {...props} /> : <IosPressable {...props} />;
}
