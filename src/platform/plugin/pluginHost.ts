import { PARAMETERS } from '@/domain/patch/parameters';
import type { PluginHost } from '@/services/pluginHost';

import type { SynthPluginModule } from '../../../modules/synth/src/expoModules';
import type { Synth } from '../../../modules/synth/src/Synth.nitro';
import { logFailure } from '../logFailure';

/** Automation arrives on the audio thread, which cannot call JavaScript, so the view polls. */
export const POLL_INTERVAL_MS = 33;

export function createPluginHost(binding: Synth, plugin: SynthPluginModule, instanceId: number): PluginHost {
  const addresses = PARAMETERS.map(({ address }) => address);
  const readRevisions = (): { state: number; parameters: number } => ({
    state: binding.getHostStateRevision(instanceId),
    parameters: binding.getHostParameterRevision(instanceId),
  });
  // As of the last poll. First read before any snapshot, so that a change between a snapshot and
  // a subscription is reported.
  let revisions = readRevisions();

  return {
    readSnapshot: () => ({
      ...binding.readHostState(instanceId),
      parameterValues: binding.readParameters(instanceId, addresses),
    }),
    writeSession: (sessionText) => {
      // A state that the host set after the last poll is newer than the view's session.
      if (readRevisions().state === revisions.state) binding.writeSession(instanceId, sessionText);
    },
    reportEdit: (address, value, phase) =>
      logFailure('reportEdit', plugin.reportEdit(instanceId, address, value, phase)),
    reportAllValuesChanged: () =>
      logFailure('reportAllValuesChanged', plugin.reportAllValuesChanged(instanceId)),
    subscribeToChanges: (listener) => {
      const timer = setInterval(() => {
        const previousRevisions = revisions;
        revisions = readRevisions();
        // A snapshot read for a state change includes the parameters.
        if (revisions.state !== previousRevisions.state) listener('state');
        else if (revisions.parameters !== previousRevisions.parameters) listener('parameters');
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
