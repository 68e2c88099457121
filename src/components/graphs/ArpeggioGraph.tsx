import type { ReactElement } from 'react';

import { createArpeggioPicture, type ArpeggioValues } from '@/domain/graphs/arpeggio';

import { Plot, type GraphProps } from './Plot';

export function ArpeggioGraph({
  values,
  color,
  ...size
}: GraphProps & { values: ArpeggioValues }): ReactElement {
  return <Plot {...size} color={color} {...createArpeggioPicture(values, size)} />;
}
