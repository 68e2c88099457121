import type { StoreApi } from 'zustand/vanilla';

import {
  encodeParameter,
  encodePatch,
  encodeRoutes,
  encodeSetting,
  encodeSettings,
  encodeTuning,
  type Message,
} from '@/domain/engine/messages';
import { PARAMETERS, type Parameter } from '@/domain/patch/parameters';
import type { Patch } from '@/domain/patch/patch';
import { computeTuningTable } from '@/domain/tuning/pitch';
import type { SynthEngine } from '@/services/synthEngine';
import type { Unsubscribe } from '@/services/unsubscribe';

import { selectAudibleTuning, selectPatch, type SessionState } from './sessionState';

export function getChangedParameters(patch: Patch, previousPatch: Patch): Parameter[] {
  return PARAMETERS.filter(({ id }) => patch.params[id] !== previousPatch.params[id]);
}

function encodeSessionTuning(state: SessionState): Message {
  return encodeTuning(computeTuningTable(selectAudibleTuning(state), state.referencePitchHz));
}

function encodeHold(state: SessionState): Message {
  return encodeSetting('hold', Number(state.isHoldEnabled));
}

function encodeKeepTuning(state: SessionState): Message {
  return encodeSetting('keepTuning', Number(state.isTuningKept));
}

function encodePatchChange(state: SessionState, previous: SessionState): Message[] {
  const patch = selectPatch(state);
  const previousPatch = selectPatch(previous);
  if (patch === previousPatch) return [];
  if (state.patchOrigin === 'load') return [encodePatch(patch)];
  const messages = getChangedParameters(patch, previousPatch).map(({ id }) =>
    encodeParameter(id, patch.params[id]),
  );
  const haveRoutesChanged =
    patch.modSlots !== previousPatch.modSlots || patch.macros !== previousPatch.macros;
  return haveRoutesChanged ? [...messages, encodeRoutes(patch)] : messages;
}

/** Each setting is sent only when it changes, since resending one would undo a controller's own configuration. */
function encodeSettingsChange(state: SessionState, previous: SessionState): Message[] {
  if (state.settings === previous.settings) return [];
  const previousMessages = encodeSettings(previous.settings);
  return encodeSettings(state.settings).filter(
    (message, index) => message.join() !== previousMessages[index].join(),
  );
}

export function sendSession(engine: SynthEngine, state: SessionState): void {
  const messages = [
    ...encodeSettings(state.settings),
    encodeHold(state),
    encodeKeepTuning(state),
    encodeSessionTuning(state),
    encodePatch(selectPatch(state)),
  ];
  for (const message of messages) engine.sendMessage(message);
}

/** Sends each later change of the session to the engine. */
export function connectEngine(engine: SynthEngine, store: StoreApi<SessionState>): Unsubscribe {
  return store.subscribe((state, previous) => {
    const messages = [...encodeSettingsChange(state, previous), ...encodePatchChange(state, previous)];
    if (state.isHoldEnabled !== previous.isHoldEnabled) messages.push(encodeHold(state));
    if (state.isTuningKept !== previous.isTuningKept) messages.push(encodeKeepTuning(state));
    if (
      selectAudibleTuning(state) !== selectAudibleTuning(previous) ||
      state.referencePitchHz !== previous.referencePitchHz
    ) {
      messages.push(encodeSessionTuning(state));
    }
    for (const message of messages) engine.sendMessage(message);
  });
}
