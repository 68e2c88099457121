import type { ReactElement } from 'react';

import { createLfoPath, type LfoValues } from '@/domain/graphs/lfo';

import { Plot, type GraphProps } from './Plot';

export function LfoGraph({
  values,
  color = 'lfo',
  ...size
}: GraphProps & { values: LfoValues }): ReactElement {
  return <Plot {...size} color={color} path={createLfoPath(values, size)} />;
}
