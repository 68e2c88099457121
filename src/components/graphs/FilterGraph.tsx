import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { computeEnvelopePeakHz, createFilterPath, type FilterValues } from '@/domain/graphs/filter';

import { colors } from '../theme';
import { FrequencyGrid, FrequencyLabels, getFrequencyPlotSize } from './FrequencyGrid';
import { Plot, type GraphProps } from './Plot';

interface FilterGraphProps extends GraphProps {
  values: FilterValues;
  /** Adds a dashed curve for the peak of the filter envelope. */
  envOctaves?: number;
}

export function FilterGraph({ values, envOctaves = 0, color, ...size }: FilterGraphProps): ReactElement {
  const peakHz = computeEnvelopePeakHz(values.cutoffHz, envOctaves);
  const plotSize = getFrequencyPlotSize(size);
  return (
    <>
      <Plot {...plotSize} color={color} path={createFilterPath(values, plotSize)} isFilled>
        <FrequencyGrid {...plotSize} />
        {peakHz !== values.cutoffHz && (
          <Path
            testID="filter-envelope-curve"
            d={createFilterPath({ ...values, cutoffHz: peakHz }, plotSize)}
            stroke={colors.envelope}
            strokeWidth={1.2}
            strokeDasharray="3 4"
          />
        )}
      </Plot>
      {plotSize.height < size.height && <FrequencyLabels {...size} />}
    </>
  );
}
