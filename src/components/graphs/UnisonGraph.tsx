import type { ReactElement } from 'react';

import { createUnisonPath, type UnisonValues } from '@/domain/graphs/unison';

import { Plot, type GraphProps } from './Plot';

export function UnisonGraph({ values, color, ...size }: GraphProps & { values: UnisonValues }): ReactElement {
  return <Plot {...size} color={color} path={createUnisonPath(values, size)} strokeWidth={4} />;
}
