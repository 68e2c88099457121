import type { ReactElement } from 'react';

import { createArpeggioPath, type ArpeggioValues } from '@/domain/graphs/arpeggio';

import { Plot, type GraphProps } from './Plot';

export function ArpeggioGraph({
  values,
  color,
  ...size
}: GraphProps & { values: ArpeggioValues }): ReactElement {
  return <Plot {...size} color={color} path={createArpeggioPath(values, size)} strokeWidth={4} />;
}
