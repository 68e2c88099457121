// Hold keeps a note after its keyboard unmounts, so each mounted keyboard takes a new block of ids.
import { Limit } from '../engine/protocol';

/** Lower ids are free for notes that no keyboard plays. */
const FIRST_KEYBOARD_NOTE_ID = 2 ** 20;
export const NOTE_ID_BLOCK_LENGTH = 2 ** 16;
const BLOCK_COUNT = (Limit.firstEngineNoteId - FIRST_KEYBOARD_NOTE_ID) / NOTE_ID_BLOCK_LENGTH;

/** Returns a function that returns the first id of the next block. It wraps after BLOCK_COUNT blocks. */
export function createNoteIdBlockAllocator(): () => number {
  let allocationCount = 0;
  return () => FIRST_KEYBOARD_NOTE_ID + (allocationCount++ % BLOCK_COUNT) * NOTE_ID_BLOCK_LENGTH;
}
