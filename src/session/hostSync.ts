import type { StoreApi } from 'zustand/vanilla';

import { encodeParameter } from '@/domain/engine/messages';
import type { Parameter } from '@/domain/patch/parameters';
import type { HostSnapshot } from '@/services/pluginHost';
import type { PluginServices } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

import { connectEngine, getChangedParameters, sendSession } from './engineSync';
import { createHostSession, getHostChangedValues } from './hostSession';
import { selectPatch, type SessionState } from './sessionState';
import type { Session } from './sessionStore';
import { serializeSession } from './storedSession';

/** Tells the host of the user's edits, and keeps the session in the state that the host saves. */
function reportEdits(
  services: PluginServices,
  store: StoreApi<SessionState>,
  touchedParameters: Set<Parameter>,
): Unsubscribe {
  const host = services.pluginHost;
  return store.subscribe((state, previous) => {
    const patch = selectPatch(state);
    const changedParameters = getChangedParameters(patch, selectPatch(previous)).filter(
      ({ automatable }) => automatable,
    );
    if (state.patchOrigin === 'load') {
      if (changedParameters.length > 0) host.reportAllValuesChanged();
    } else {
      for (const parameter of changedParameters) {
        host.reportEdit(
          parameter.address,
          patch.params[parameter.id],
          touchedParameters.has(parameter) ? 'value' : 'touch',
        );
        touchedParameters.add(parameter);
      }
    }
    if (state.gesture !== 'none') return;
    releaseParameters(services, state, touchedParameters);
    host.writeSession(serializeSession(state));
  });
}

function releaseParameters(
  { engine, pluginHost: host }: PluginServices,
  state: SessionState,
  touchedParameters: Set<Parameter>,
): void {
  const { params } = selectPatch(state);
  for (const { id, address } of touchedParameters) {
    // The host may have changed the engine's value while the session ignored it.
    engine.sendMessage(encodeParameter(id, params[id]));
    host.reportEdit(address, params[id], 'release');
  }
  touchedParameters.clear();
}

/** Keeps a plug-in view's session, its engine and its host in step while the view is open. */
export function connectHost(services: PluginServices, { store, actions }: Session): Unsubscribe {
  const { engine, pluginHost: host } = services;
  const touchedParameters = new Set<Parameter>();

  function connectOutgoing(): Unsubscribe {
    const disconnectEngine = connectEngine(engine, store);
    const disconnectReports = reportEdits(services, store, touchedParameters);
    return () => {
      disconnectEngine();
      disconnectReports();
    };
  }
  let disconnectOutgoing = connectOutgoing();

  function applyHostState(snapshot: HostSnapshot): void {
    const { undoStack, redoStack, previewTuning } = store.getState();
    store.setState({ ...createHostSession(snapshot), undoStack, redoStack });
    releaseParameters(services, store.getState(), touchedParameters);
    // A preset with no tuning leaves the previewed one in the engine.
    if (previewTuning !== null) sendSession(engine, store.getState());
  }

  /** A control that the user holds follows neither automation nor a late echo of its own report. */
  function applyHostValues(snapshot: HostSnapshot): void {
    const values = getHostChangedValues(store.getState(), snapshot);
    for (const { id } of touchedParameters) delete values[id];
    actions.applyHostValues(values);
  }

  const unsubscribeFromHost = host.subscribeToChanges((change) => {
    const snapshot = host.readSnapshot();
    // The engine already has the host's change; sending it back could overwrite a later one.
    disconnectOutgoing();
    if (change === 'state') applyHostState(snapshot);
    else applyHostValues(snapshot);
    disconnectOutgoing = connectOutgoing();
  });

  return () => {
    // A view can close during a gesture or a tuning preview, neither of which may outlast it.
    const { gesture, previewTuning } = store.getState();
    if (gesture !== 'none' || previewTuning !== null)
      store.setState({ gesture: 'none', previewTuning: null });
    unsubscribeFromHost();
    disconnectOutgoing();
  };
}
