import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

const SHORT_HEIGHT_LIMIT = 500;
const WIDE_WIDTH_LIMIT = 700;

/** The size of the whole instrument view, which in a plug-in is not the size of the screen. */
export interface LayoutClass {
  width: number;
  height: number;
  /** A phone in landscape, or a plug-in strip. */
  isShort: boolean;
  isWide: boolean;
  /** The app's tabs are in a rail beside the screen, and its header has one row. */
  hasRail: boolean;
  isTablet: boolean;
  /** False in an app extension, where the system reports a font scale of 0, and in FixedFontScale. */
  allowsFontScaling: boolean;
}

const LayoutContext = createContext<LayoutClass | null>(null);

export function useLayoutClass(): LayoutClass {
  const layoutClass = use(LayoutContext);
  if (layoutClass === null) throw new Error('useLayoutClass requires a LayoutRoot ancestor');
  return layoutClass;
}

/** Keeps the text in `children` at its normal size, for a row that has no room for more. */
export function FixedFontScale({ children }: { children: ReactNode }): ReactElement {
  const layoutClass = useLayoutClass();
  const fixedLayoutClass = useMemo(() => ({ ...layoutClass, allowsFontScaling: false }), [layoutClass]);
  return <LayoutContext value={fixedLayoutClass}>{children}</LayoutContext>;
}

interface LayoutRootProps {
  allowsFontScaling: boolean;
  children: ReactNode;
}

/** Measures the view, and renders `children` once its size is known. */
export function LayoutRoot({ allowsFontScaling, children }: LayoutRootProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const layoutClass = useMemo(() => {
    const isShort = height < SHORT_HEIGHT_LIMIT;
    const isWide = width >= WIDE_WIDTH_LIMIT;
    return {
      width,
      height,
      isShort,
      isWide,
      hasRail: isWide || width > height,
      isTablet: isWide && !isShort,
      allowsFontScaling,
    };
  }, [width, height, allowsFontScaling]);

  return (
    <View
      testID="layout-root"
      style={styles.root}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && <LayoutContext value={layoutClass}>{children}</LayoutContext>}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
