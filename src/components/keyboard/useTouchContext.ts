import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { KeyboardGeometry } from '@/domain/keyboard/geometry';
import { NOTE_ID_BLOCK_LENGTH } from '@/domain/keyboard/noteIds';
import type { TouchContext } from '@/domain/keyboard/touchModel';
import type { Scale } from '@/domain/tuning/scale';
import { useInstrument } from '@/session/instrument';
import { useSession } from '@/session/useSession';

/** Everything that the touch model needs, in a form that can be copied to the UI runtime. */
export function useTouchContext(
  geometry: KeyboardGeometry,
  { degreeCents }: Scale,
  firstStep: number,
): TouchContext {
  const { services, allocateNoteIdBlock } = useInstrument();
  const { sendCommand } = services.engine;
  const touchMode = useSession((state) => state.keyboard.touchMode);
  const [firstNoteId] = useState(allocateNoteIdBlock);
  const noteCount = useSharedValue(0);

  return useMemo(() => {
    const createNoteId = (): number => {
      'worklet';
      noteCount.set(noteCount.get() + 1);
      return firstNoteId + (noteCount.get() % NOTE_ID_BLOCK_LENGTH);
    };
    return { geometry, firstStep, scale: { degreeCents }, touchMode, sendCommand, createNoteId };
  }, [geometry, firstStep, degreeCents, touchMode, sendCommand, firstNoteId, noteCount]);
}
