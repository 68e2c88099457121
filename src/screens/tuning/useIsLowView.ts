import { useLayoutClass } from '@/components/common/LayoutRoot';

const LOW_VIEW_HEIGHT_LIMIT = 720;

/** True on a small phone, on any phone in landscape, and in most plug-in views. */
export function useIsLowView(): boolean {
  return useLayoutClass().height < LOW_VIEW_HEIGHT_LIMIT;
}
