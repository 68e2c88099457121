import type { ReactElement } from 'react';

import { EffectGraph } from '@/components/graphs/EffectGraph';
import type { ColorName } from '@/components/theme';
import type { EffectId } from '@/domain/graphs/effects';
import { SECTION_LABELS } from '@/domain/patch/labels';
import { PARAMETERS, type Parameter, type ParameterId } from '@/domain/patch/parameters';
import { useParameter } from '@/session/useSession';

import { ControlGrid, FreeTimeCell, KnobCell, ToggleCell } from '../controls/ControlGrid';
import { ParameterToggle } from '../controls/ParameterToggle';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';
import { useParameters, useTempoBpm } from '../usePatchValues';

const GRAPH_LABELS: Record<EffectId, string> = {
  drive: 'A sine wave before and after the drive',
  phaser: 'The notches at both ends of the sweep',
  chorus: 'The pitch of each copy over time',
  delay: 'The echoes over time',
  reverb: 'The reverb tail over time',
  compressor: 'Output level against input level',
  limiter: 'Output level against input level',
};

function getSectionParameters(effect: EffectId): Parameter[] {
  return PARAMETERS.filter(({ section }) => section === effect);
}

interface LiveEffectGraphProps {
  effect: EffectId;
  /** Parameters of other sections that the picture shows. */
  extraIds?: readonly ParameterId[];
  isEnabled?: boolean;
}

export function LiveEffectGraph({
  effect,
  extraIds = [],
  isEnabled = true,
}: LiveEffectGraphProps): ReactElement {
  const params = useParameters([...getSectionParameters(effect).map(({ id }) => id), ...extraIds]);
  const tempoBpm = useTempoBpm(effect === 'delay');
  return (
    <GraphFrame
      label={GRAPH_LABELS[effect]}
      caption={isEnabled ? undefined : 'Off'}
      testID={`graph-${effect}`}
    >
      {(size) => (
        <EffectGraph
          effect={effect}
          params={{ ...params, tempoBpm }}
          color={isEnabled ? 'accent' : 'textDisabled'}
          {...size}
        />
      )}
    </GraphFrame>
  );
}

function renderCell({ id, kind }: Parameter, color: ColorName): ReactElement {
  if (kind === 'toggle') return <ToggleCell key={id} id={id} />;
  if (id === 'delayTimeSeconds')
    return <FreeTimeCell key={id} id={id} divisionId="delayDivision" color={color} />;
  return <KnobCell key={id} id={id} label={id === 'delayDivision' ? 'Sync' : undefined} color={color} />;
}

export function EffectCard({ effect }: { effect: Exclude<EffectId, 'limiter'> }): ReactElement {
  const enabledId = `${effect}Enabled` as const;
  const isEnabled = useParameter(enabledId) === 1;
  const parameters = getSectionParameters(effect).filter(({ id }) => id !== enabledId);
  return (
    <SectionCard
      title={SECTION_LABELS[effect]}
      headerControls={<ParameterToggle id={enabledId} label={SECTION_LABELS[effect]} />}
    >
      <GraphWithControls graph={<LiveEffectGraph effect={effect} isEnabled={isEnabled} />}>
        <ControlGrid>
          {parameters.map((parameter) => renderCell(parameter, isEnabled ? 'accent' : 'textTertiary'))}
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}
