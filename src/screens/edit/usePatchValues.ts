import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import type { ParameterId } from '@/domain/patch/parameters';
import type { ParameterValues } from '@/domain/patch/patch';
import { useServices } from '@/session/instrument';
import { selectPatch } from '@/session/sessionState';
import { useSession } from '@/session/useSession';
import { useTelemetryListener } from '@/session/useTelemetry';

/** Renders again only when the selected value, or a field of the selected object, changes. */
export function usePatchValues<Value>(selector: (params: ParameterValues) => Value): Value {
  return useSession(useShallow((state) => selector(selectPatch(state).params)));
}

export function useParameters<Id extends ParameterId>(ids: readonly Id[]): Pick<ParameterValues, Id> {
  return usePatchValues(
    (params) => Object.fromEntries(ids.map((id) => [id, params[id]])) as Pick<ParameterValues, Id>,
  );
}

/** The tempo that the engine follows: the host's in the plug-in, otherwise the patch's. 0 unless `isEnabled`. */
export function useTempoBpm(isEnabled: boolean = true): number {
  const { pluginHost } = useServices();
  const patchTempoBpm = usePatchValues((params) => (isEnabled ? params.tempoBpm : 0));
  const [hostTempoBpm, setHostTempoBpm] = useState(0);
  useTelemetryListener(
    (telemetry) => {
      const tempoBpm = Math.round(10 * telemetry[TELEMETRY_OFFSETS.tempoBpm]) / 10;
      if (tempoBpm !== hostTempoBpm) setHostTempoBpm(tempoBpm);
    },
    isEnabled && pluginHost !== undefined,
  );
  return hostTempoBpm > 0 ? hostTempoBpm : patchTempoBpm;
}
