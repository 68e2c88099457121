import { useStore } from 'zustand';

import type { ParameterId } from '@/domain/patch/parameters';

import { useInstrument } from './instrument';
import { selectPatch, type SessionState } from './sessionState';
import type { SessionActions } from './sessionStore';

/** Renders again when the selected value changes. Wrap a selector that builds an object in zustand's useShallow. */
export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useInstrument().session.store, selector);
}

export function useSessionActions(): SessionActions {
  return useInstrument().session.actions;
}

export function useParameter(id: ParameterId): number {
  return useSession((state) => selectPatch(state).params[id]);
}
