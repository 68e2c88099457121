import type { ReactElement } from 'react';

import { ControlGrid, KnobCell } from '../controls/ControlGrid';
import { GraphWithControls, SectionCard } from '../SectionCard';
import { LiveEffectGraph } from './EffectCard';

export function OutputCard(): ReactElement {
  return (
    <SectionCard title="Output and limiter">
      <GraphWithControls graph={<LiveEffectGraph effect="limiter" extraIds={['masterGainDb']} />}>
        <ControlGrid>
          <KnobCell id="masterGainDb" />
          <KnobCell id="limiterCeilingDb" />
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}
