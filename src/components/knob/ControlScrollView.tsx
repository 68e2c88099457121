import { createContext, use, type ReactElement, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Gesture, ScrollView, type PanGesture } from 'react-native-gesture-handler';

/** Below the distance at which either platform starts to scroll, and above a resting finger's jitter. */
const DRAG_ACTIVATION_DISTANCE = 5;

type ScrollViewRef = RefObject<ScrollView | null>;

const ScrollViewContext = createContext<ScrollViewRef | null>(null);

/** A scroll view that stays still during a drag that starts on one of its knobs or graph handles. */
export function ControlScrollView({ ref, ...props }: ScrollViewProps & { ref: ScrollViewRef }): ReactElement {
  return (
    <ScrollViewContext value={ref}>
      <ScrollView ref={ref} {...props} />
    </ScrollViewContext>
  );
}

/** Returns a pan gesture in any direction that takes precedence over an enclosing ControlScrollView. */
export function useControlPan(): PanGesture {
  const scrollViewRef = use(ScrollViewContext);
  const pan = Gesture.Pan().runOnJS(true).maxPointers(1).minDistance(DRAG_ACTIVATION_DISTANCE);
  return scrollViewRef === null ? pan : pan.blocksExternalGesture(scrollViewRef);
}
