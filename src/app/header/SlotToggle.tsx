import type { ReactElement } from 'react';

import { Segmented, type SegmentedOption } from '@/components/common/Segmented';
import type { SlotId } from '@/session/sessionState';
import { useSession, useSessionActions } from '@/session/useSession';

const SLOT_OPTIONS: SegmentedOption<SlotId>[] = [
  { value: 'A', label: 'A' },
  { value: 'B', label: 'B' },
];

export function SlotToggle({ isSlim }: { isSlim?: boolean }): ReactElement {
  const activeSlot = useSession((state) => state.activeSlot);
  const { selectSlot } = useSessionActions();
  return (
    <Segmented
      label="Compare two versions"
      options={SLOT_OPTIONS}
      value={activeSlot}
      isSlim={isSlim}
      testID="slot"
      onChange={selectSlot}
    />
  );
}
