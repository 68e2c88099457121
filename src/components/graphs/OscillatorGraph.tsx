import { useMemo, type ReactElement } from 'react';

import {
  createStackedFramePath,
  createWaveform,
  createWaveformPath,
  createWavetableStackPath,
  findWavetableFamily,
} from '@/domain/graphs/oscillator';

import { isThumbnail, Plot, type GraphProps } from './Plot';

interface OscillatorGraphProps extends GraphProps {
  /** The value of a waveform parameter. */
  waveform: number;
  position: number;
}

/** Two cycles of a waveform. Unless it is a thumbnail, a wavetable is drawn within the stack of its frames. */
export function OscillatorGraph({
  waveform,
  position,
  color,
  width,
  height,
}: OscillatorGraphProps): ReactElement {
  const size = { width, height };
  const stackedFamily = isThumbnail(size) ? undefined : findWavetableFamily(waveform);
  const stackPath = useMemo(
    () => stackedFamily && createWavetableStackPath(stackedFamily, { width, height }),
    [stackedFamily, width, height],
  );
  const path = stackedFamily
    ? createStackedFramePath(stackedFamily, position, size)
    : createWaveformPath(createWaveform(waveform, position), size);
  return <Plot {...size} color={color} path={path} referencePath={stackPath} />;
}
