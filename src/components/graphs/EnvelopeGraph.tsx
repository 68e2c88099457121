import type { ReactElement } from 'react';

import { createEnvelopePath, type EnvelopeValues } from '@/domain/graphs/envelope';

import { Plot, type GraphProps } from './Plot';

export function EnvelopeGraph({
  values,
  color = 'envelope',
  ...size
}: GraphProps & { values: EnvelopeValues }): ReactElement {
  return <Plot {...size} color={color} path={createEnvelopePath(values, size)} isFilled />;
}
