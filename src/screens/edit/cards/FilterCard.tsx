import type { ReactElement } from 'react';

import { FilterGraph } from '@/components/graphs/FilterGraph';
import { getFrequencyPlotSize } from '@/components/graphs/FrequencyGrid';
import { getFilterHandlePoint, getFilterValues, getFrequencyX } from '@/domain/graphs/filter';
import { SECTION_LABELS } from '@/domain/patch/labels';
import { PARAMETER_BY_ID } from '@/domain/patch/parameters';
import { useParameter } from '@/session/useSession';

import { ControlGrid, KnobCell } from '../controls/ControlGrid';
import { GraphHandle } from '../controls/GraphHandle';
import { ParameterPicker } from '../controls/ParameterPicker';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';
import { usePatchValues } from '../usePatchValues';

const PREVIEW_VALUES = { cutoffHz: 630, resonance: 0.3 };
const RESONANCE_TRAVEL = 90;

function FilterEditor(): ReactElement {
  const values = usePatchValues(getFilterValues);
  const envOctaves = useParameter('filterEnvOctaves');
  const { min: minCutoffHz, max: maxCutoffHz } = PARAMETER_BY_ID.filterCutoffHz;
  return (
    <GraphFrame label="Filter response" testID="graph-filter">
      {(size) => (
        <>
          <FilterGraph values={values} envOctaves={envOctaves} {...size} />
          <GraphHandle
            point={getFilterHandlePoint(values, getFrequencyPlotSize(size))}
            axes={[
              {
                axis: 'x',
                id: 'filterCutoffHz',
                value: values.cutoffHz,
                travel: getFrequencyX(maxCutoffHz, size) - getFrequencyX(minCutoffHz, size),
              },
              { axis: 'y', id: 'filterResonance', value: values.resonance, travel: -RESONANCE_TRAVEL },
            ]}
            testID="handle-filter"
          />
        </>
      )}
    </GraphFrame>
  );
}

export function FilterCard(): ReactElement {
  const picker = (
    <ParameterPicker
      id="filterType"
      renderPreview={(type, graphProps) => (
        <FilterGraph values={{ ...PREVIEW_VALUES, type }} {...graphProps} />
      )}
    />
  );
  return (
    <SectionCard title={SECTION_LABELS.filter} headerControls={picker}>
      <GraphWithControls graph={<FilterEditor />}>
        <ControlGrid>
          <KnobCell id="filterCutoffHz" />
          <KnobCell id="filterResonance" />
          <KnobCell id="filterDrive" />
          <KnobCell id="filterEnvOctaves" />
          <KnobCell id="filterKeyTracking" />
          <KnobCell id="filterVelocityAmount" />
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}
