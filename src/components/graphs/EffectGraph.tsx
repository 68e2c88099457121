import type { ReactElement } from 'react';

import { createEffectPicture, type EffectId } from '@/domain/graphs/effects';
import type { ParameterValues } from '@/domain/patch/patch';

import { Plot, type GraphProps } from './Plot';

interface EffectGraphProps extends GraphProps {
  effect: EffectId;
  params: ParameterValues;
}

export function EffectGraph({ effect, params, color, ...size }: EffectGraphProps): ReactElement {
  return <Plot {...size} color={color} {...createEffectPicture(effect, params, size)} />;
}
