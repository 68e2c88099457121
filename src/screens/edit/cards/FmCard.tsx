import type { ReactElement } from 'react';

import { SourceMixGraph } from '@/components/graphs/SourceMixGraph';
import { SOURCE_MIX_IDS } from '@/domain/graphs/oscillator';

import { ControlGrid, KnobCell, ToggleCell } from '../controls/ControlGrid';
import { GraphFrame, SectionCard } from '../SectionCard';
import { useParameters } from '../usePatchValues';

function LiveSourceMixGraph(): ReactElement {
  const values = useParameters(SOURCE_MIX_IDS);
  return (
    <GraphFrame label="Both oscillators and the noise together" testID="graph-fm">
      {(size) => <SourceMixGraph values={values} {...size} />}
    </GraphFrame>
  );
}

export function FmCard(): ReactElement {
  return (
    <SectionCard title="FM, ring, sync and noise">
      <LiveSourceMixGraph />
      <ControlGrid>
        <KnobCell id="fmAmount" label="FM" />
        <KnobCell id="ringAmount" label="Ring" />
        <ToggleCell id="syncEnabled" />
        <KnobCell id="noiseLevel" label="Noise" />
      </ControlGrid>
    </SectionCard>
  );
}
