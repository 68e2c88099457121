import type { StoreApi } from 'zustand/vanilla';

import type { Parameter } from '@/domain/patch/parameters';
import type { PluginHost } from '@/services/pluginHost';
import type { PluginServices } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

import { connectEngine, getChangedParameters } from './engineSync';
import { createHostSession, getHostChangedValues } from './hostSession';
import { selectPatch, type SessionState } from './sessionState';
import type { Session } from './sessionStore';
import { serializeSession } from './storedSession';

/** Tells the host of the user's edits, and keeps the session in the state that the host saves. */
function reportEdits(
  host: PluginHost,
  store: StoreApi<SessionState>,
  touchedParameters: Set<Parameter>,
): Unsubscribe {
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
    if (state.gesture === 'none') finishEdits(host, state, touchedParameters);
  });
}

function finishEdits(host: PluginHost, state: SessionState, touchedParameters: Set<Parameter>): void {
  for (const { id, address } of touchedParameters)
    host.reportEdit(address, selectPatch(state).params[id], 'release');
  touchedParameters.clear();
  host.writeSession(serializeSession(state));
}

/** Keeps a plug-in view's session, its engine and its host in step while the view is open. */
export function connectHost(
  { engine, pluginHost: host }: PluginServices,
  { store, actions }: Session,
): Unsubscribe {
  const touchedParameters = new Set<Parameter>();

  function connectOutgoing(): Unsubscribe {
    const disconnectEngine = connectEngine(engine, store);
    const disconnectReports = reportEdits(host, store, touchedParameters);
    return () => {
      disconnectEngine();
      disconnectReports();
    };
  }
  let disconnectOutgoing = connectOutgoing();

  const unsubscribeFromHost = host.subscribeToChanges((change) => {
    const snapshot = host.readSnapshot();
    const { undoStack, redoStack } = store.getState();
    // The engine already has the host's change; sending it back could overwrite a later one.
    disconnectOutgoing();
    if (change === 'state') store.setState({ ...createHostSession(snapshot), undoStack, redoStack });
    else actions.applyHostValues(getHostChangedValues(store.getState(), snapshot));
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
