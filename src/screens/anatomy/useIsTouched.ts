import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Covers the gap between two touches, and most of a fling. */
const RELEASE_DELAY_MS = 700;

/** Returns whether a scroll view is touched or was within RELEASE_DELAY_MS, and the handlers that track it. */
export function useIsTouched(): [boolean, ScrollViewProps] {
  const [isPressed, setIsPressed] = useState(false);
  // A native scroll cancels the touch that began it, so dragging is tracked separately.
  const [isDragged, setIsDragged] = useState(false);
  const [isSettling, setIsSettling] = useState(false);
  const isDown = isPressed || isDragged;
  if (isDown && !isSettling) setIsSettling(true);

  useEffect(() => {
    if (isDown || !isSettling) return;
    const timeoutId = setTimeout(() => setIsSettling(false), RELEASE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isDown, isSettling]);

  return [
    isSettling,
    {
      onTouchStart: () => setIsPressed(true),
      onTouchEnd: () => setIsPressed(false),
      onTouchCancel: () => setIsPressed(false),
      onScrollBeginDrag: () => setIsDragged(true),
      onScrollEndDrag: () => setIsDragged(false),
    },
  ];
}
