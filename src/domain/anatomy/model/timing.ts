import { ARP_DIVISION_OPTIONS, LFO_DIVISION_OPTIONS } from '../../patch/parameterOptions';
import type { ParameterValues } from '../../patch/patch';
import type { LfoId } from '../card';

export function computeLfoRateHz(params: ParameterValues, lfo: LfoId): number {
  const { beatCount } = LFO_DIVISION_OPTIONS[params[`${lfo}Division`]];
  return beatCount === 0 ? params[`${lfo}RateHz`] : params.tempoBpm / 60 / beatCount;
}

export function computeArpStepSeconds({ arpDivision, tempoBpm }: ParameterValues): number {
  return (ARP_DIVISION_OPTIONS[arpDivision].beatCount * 60) / tempoBpm;
}

/** How long a held key holds one note: without the arpeggiator, forever. */
export function computeGateSeconds(params: ParameterValues): number {
  return params.arpEnabled ? computeArpStepSeconds(params) * params.arpGate : Infinity;
}
