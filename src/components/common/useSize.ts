import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/geometry';

/** Returns a view's size, 0 × 0 until it is measured, and the onLayout handler that measures it. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden tab measures 0 × 0; keeping its size saves a second layout when it returns.
    if (width === 0 && height === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
