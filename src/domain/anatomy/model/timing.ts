import { ARP_DIVISION_OPTIONS, LFO_DIVISION_OPTIONS, VOICE_MODE_OPTIONS } from '../../patch/parameterOptions';
import type { ParameterValues } from '../../patch/patch';
import type { LfoId } from '../card';

export function computeLfoRateHz(params: ParameterValues, lfo: LfoId): number {
  const { beatCount } = LFO_DIVISION_OPTIONS[params[`${lfo}Division`]];
  return beatCount === 0 ? params[`${lfo}RateHz`] : params.tempoBpm / 60 / beatCount;
}

export function computeArpStepSeconds({ arpDivision, tempoBpm }: ParameterValues): number {
  return (ARP_DIVISION_OPTIONS[arpDivision].beatCount * 60) / tempoBpm;
}

/** How long a held key holds one note: forever without the arpeggiator, or if its notes are tied in legato. */
export function computeGateSeconds(params: ParameterValues): number {
  const isTied = params.arpGate === 1 && VOICE_MODE_OPTIONS[params.voiceMode].id === 'legato';
  return params.arpEnabled && !isTied ? computeArpStepSeconds(params) * params.arpGate : Infinity;
}
