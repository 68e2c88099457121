import type { ReactElement } from 'react';

import { ArpeggioGraph } from '@/components/graphs/ArpeggioGraph';
import { ARPEGGIO_IDS } from '@/domain/graphs/arpeggio';
import { SECTION_LABELS } from '@/domain/patch/labels';
import { useParameter } from '@/session/useSession';

import { ControlGrid, KnobCell } from '../controls/ControlGrid';
import { ParameterPicker } from '../controls/ParameterPicker';
import { ParameterToggle } from '../controls/ParameterToggle';
import { TempoRow } from '../controls/TempoRow';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';
import { useParameters } from '../usePatchValues';

const PREVIEW_VALUES = { arpOctaveCount: 2, arpGate: 0.5, arpSwing: 0 };

function LiveArpeggioGraph({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const values = useParameters(ARPEGGIO_IDS);
  return (
    <GraphFrame
      label="The pattern for a chord of three notes"
      caption={isEnabled ? undefined : 'Off'}
      testID="graph-arp"
    >
      {(size) => <ArpeggioGraph values={values} color={isEnabled ? 'accent' : 'textDisabled'} {...size} />}
    </GraphFrame>
  );
}

export function ArpCard(): ReactElement {
  const isEnabled = useParameter('arpEnabled') === 1;
  const color = isEnabled ? 'accent' : 'textTertiary';
  const headerControls = (
    <>
      <ParameterPicker
        id="arpMode"
        renderPreview={(arpMode, graphProps) => (
          <ArpeggioGraph values={{ ...PREVIEW_VALUES, arpMode }} {...graphProps} />
        )}
      />
      <ParameterToggle id="arpEnabled" label={SECTION_LABELS.arp} />
    </>
  );
  return (
    <SectionCard title={SECTION_LABELS.arp} headerControls={headerControls}>
      <GraphWithControls graph={<LiveArpeggioGraph isEnabled={isEnabled} />}>
        <ControlGrid>
          <KnobCell id="arpDivision" color={color} />
          <KnobCell id="arpOctaveCount" color={color} />
          <KnobCell id="arpGate" color={color} />
          <KnobCell id="arpSwing" color={color} />
        </ControlGrid>
        <TempoRow />
      </GraphWithControls>
    </SectionCard>
  );
}
