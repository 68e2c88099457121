import { memo, useDeferredValue, type ReactElement } from 'react';

import { SourceMixGraph } from '@/components/graphs/SourceMixGraph';
import { SOURCE_MIX_IDS } from '@/domain/graphs/oscillator';

import { ControlGrid, KnobCell, ToggleCell } from '../controls/ControlGrid';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';
import { useParameters } from '../usePatchValues';

const MemoizedSourceMixGraph = memo(SourceMixGraph);

function LiveSourceMixGraph(): ReactElement {
  // Every oscillator knob changes this graph too, so it is drawn at low priority.
  const values = useDeferredValue(useParameters(SOURCE_MIX_IDS));
  return (
    <GraphFrame label="Both oscillators and the noise together" testID="graph-fm">
      {(size) => <MemoizedSourceMixGraph values={values} {...size} />}
    </GraphFrame>
  );
}

export function FmCard(): ReactElement {
  return (
    <SectionCard title="FM, ring, sync and noise">
      <GraphWithControls graph={<LiveSourceMixGraph />}>
        <ControlGrid>
          <KnobCell id="fmAmount" label="FM" />
          <KnobCell id="ringAmount" label="Ring" />
          <ToggleCell id="syncEnabled" />
          <KnobCell id="noiseLevel" label="Noise" />
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}
