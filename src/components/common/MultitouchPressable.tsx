// React Native's responder system follows one finger, so a Pressable misses a tap made while keys are held.
import { useRef, type ReactElement } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const TAP_MAX_DISTANCE = 20;
const TAP_MAX_DURATION_MS = 2000;
/** Larger than any screen, in points. */
const UNLIMITED_RETENTION_OFFSET = 10000;

export interface MultitouchPressableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
}

/** Android sends every finger to the view under the first one. A gesture receives the later ones. */
function AndroidPressable({ onPressIn, ...props }: MultitouchPressableProps): ReactElement {
  const isResponder = useRef(false);
  const handlePressIn = (event: GestureResponderEvent): void => {
    isResponder.current = true;
    onPressIn?.(event);
  };
  const handleTapFinalized = (_: unknown, isRecognized: boolean): void => {
    if (isRecognized && !isResponder.current) props.onPress?.();
    isResponder.current = false;
  };
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!props.disabled)
    .maxDistance(TAP_MAX_DISTANCE)
    .maxDuration(TAP_MAX_DURATION_MS)
    .withTestId(`${props.testID}-tap`);
  // eslint-disable-next-line react-hooks/refs -- onFinalize stores the callback and does not call it.
  tap.onFinalize(handleTapFinalized);

  return (
    <GestureDetector gesture={tap}>
      <Pressable onPressIn={handlePressIn} {...props} />
    </GestureDetector>
  );
}

/**
 * A Pressable that also responds while other fingers are down. On iOS a press follows whichever touch is
 * listed first, so a finger that moves on a key would otherwise count as leaving the button.
 */
export function MultitouchPressable(props: MultitouchPressableProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidPressable {...props} />;
  return <Pressable pressRetentionOffset={UNLIMITED_RETENTION_OFFSET} {...props} />;
}
