import type { ReactElement } from 'react';

import { createGlidePath } from '@/domain/graphs/glide';

import { Plot, type GraphProps } from './Plot';

export function GlideGraph({
  glideSeconds,
  color,
  ...size
}: GraphProps & { glideSeconds: number }): ReactElement {
  return <Plot {...size} color={color} path={createGlidePath(glideSeconds, size)} />;
}
