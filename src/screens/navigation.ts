import { useNavigation, type NavigationProp, type NavigatorScreenParams } from '@react-navigation/native';

import type { ParameterId } from '@/domain/patch/parameters';

export type EditTarget = { parameterId: ParameterId } | { slotIndex: number };

export type TabParams = {
  Play: undefined;
  /** With `target`, Edit scrolls to that control, highlights it, and offers a way back to Anatomy. */
  Edit: { target?: EditTarget } | undefined;
  /** In picker mode, choosing a sound returns to the previous tab. */
  Library: { isPicker: boolean } | undefined;
  Tuning: undefined;
  Anatomy: undefined;
};

/** Screens that only the standalone app has. */
export type PageParams = {
  Settings: undefined;
  Export: { takeId: string } | undefined;
};

export type TabName = keyof TabParams;
export type PageName = keyof PageParams;
export type RootParams = PageParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

/** For a screen inside a tab. */
export function useScreenNavigation(): NavigationProp<TabParams & PageParams> {
  return useNavigation();
}
