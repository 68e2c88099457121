import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import { MACRO_IDS } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useParameter, useSession, useSessionActions } from '@/session/useSession';

import type { ValueControl } from './valueControl';

/** Binds a control to parameter `id` of the session's patch. A macro has the name that the patch gives it. */
export function useParameterControl(id: ParameterId): ValueControl {
  const { setParameter } = useSessionActions();
  const range = PARAMETER_BY_ID[id];
  const macroIndex = MACRO_IDS.findIndex((macroId) => macroId === id);
  const name = useSession((state) =>
    macroIndex < 0 ? range.name : selectPatch(state).macros[macroIndex].name,
  );
  return { name, range, value: useParameter(id), onChange: (value) => setParameter(id, value) };
}
