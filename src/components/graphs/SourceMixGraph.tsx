import type { ReactElement } from 'react';

import { createSourceMix, createWaveformPath, type SourceMixValues } from '@/domain/graphs/oscillator';

import { Plot, type GraphProps } from './Plot';

/** The waveform that enters the filter: both oscillators after FM, ring modulation and sync, plus noise. */
export function SourceMixGraph({
  values,
  color,
  ...size
}: GraphProps & { values: SourceMixValues }): ReactElement {
  return <Plot {...size} color={color} path={createWaveformPath(createSourceMix(values), size)} />;
}
