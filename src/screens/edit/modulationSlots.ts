import { findEmptySlotIndex, type ModSlot } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useSession, useSessionActions } from '@/session/useSession';

export const NEW_SLOT_AMOUNT = 0.25;

export function useSlotUpdate(slotIndex: number): (changes: Partial<ModSlot>) => void {
  const { editPatch } = useSessionActions();
  return (changes) =>
    editPatch(({ modSlots }) => {
      Object.assign(modSlots[slotIndex], changes);
    });
}

/** Returns -1 if every slot has a destination. */
export function useFirstEmptySlotIndex(): number {
  return useSession((state) => findEmptySlotIndex(selectPatch(state)));
}
