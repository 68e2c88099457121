import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';

import { useIsVisible } from '@/session/useTelemetry';

import { useSize } from './useSize';

interface ScrollProps {
  /** For the view around the list. */
  onFrameLayout: (event: LayoutChangeEvent) => void;
  listProps: { ref: RefObject<LegendListRef | null>; onLoad: () => void };
}

/** Scrolls the item with `selectedKey` into view whenever the list appears or is resized, or that key changes. */
export function useScrollToSelection(itemKeys: readonly string[], selectedKey: string | null): ScrollProps {
  const isVisible = useIsVisible();
  const listRef = useRef<LegendListRef>(null);
  const [isReady, setIsReady] = useState(false);
  // The mini keyboard appears just after the screen does, and shortens the list.
  const [{ height }, onFrameLayout] = useSize();

  const scrollToItem = useEffectEvent((key: string) => {
    const index = itemKeys.indexOf(key);
    // The software keyboard shortens the list during a search, whose first results must stay in view.
    if (index >= 0 && !Keyboard.isVisible())
      void listRef.current?.scrollIndexIntoView({ index, animated: false });
  });
  useEffect(() => {
    if (isReady && isVisible && selectedKey !== null) scrollToItem(selectedKey);
  }, [isReady, isVisible, selectedKey, height]);

  return { onFrameLayout, listProps: { ref: listRef, onLoad: () => setIsReady(true) } };
}
