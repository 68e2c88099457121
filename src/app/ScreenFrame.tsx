import { DarkTheme, useIsFocused, useNavigation, type Theme } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { colors } from '@/components/theme';
import { useIsVisible, VisibilityContext } from '@/session/useTelemetry';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.background,
    primary: colors.accent,
  },
};

function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isParentVisible = useIsVisible();
  return (
    <VisibilityContext value={isFocused && isParentVisible}>
      <ScreenErrorBoundary onGoBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
        {children}
      </ScreenErrorBoundary>
    </VisibilityContext>
  );
}

/** A navigator's screenLayout: tells a mounted screen whether it is shown, and catches its errors. */
export function renderScreenFrame({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
