import type { ReactElement } from 'react';

import { UnisonGraph } from '@/components/graphs/UnisonGraph';
import { formatCount } from '@/domain/formatCount';
import { computeNoteLimit, getUnisonValues } from '@/domain/graphs/unison';
import { SECTION_LABELS } from '@/domain/patch/labels';
import { VOICE_MODE_OPTIONS } from '@/domain/patch/parameterOptions';
import { useParameter, useSession } from '@/session/useSession';

import { ControlGrid, KnobCell } from '../controls/ControlGrid';
import { ParameterStepper } from '../controls/ParameterStepper';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';
import { usePatchValues } from '../usePatchValues';

function LiveUnisonGraph(): ReactElement {
  const values = usePatchValues(getUnisonValues);
  const maxVoices = useSession((state) => state.settings.maxVoices);
  const isPolyphonic = VOICE_MODE_OPTIONS[useParameter('voiceMode')].id === 'poly';
  const noteLimit = isPolyphonic ? computeNoteLimit(maxVoices, values.voiceCount) : 1;
  return (
    <GraphFrame
      label="Pitch and stereo position of each voice"
      caption={noteLimit === 1 ? '1 note at a time' : `Up to ${noteLimit} notes`}
      testID="graph-unison"
    >
      {(size) => <UnisonGraph values={values} {...size} />}
    </GraphFrame>
  );
}

export function UnisonCard(): ReactElement {
  const color = useParameter('unisonVoiceCount') === 1 ? 'textTertiary' : 'accent';
  return (
    <SectionCard
      title={SECTION_LABELS.unison}
      headerControls={
        <ParameterStepper id="unisonVoiceCount" formatText={(count) => formatCount(count, 'voice')} />
      }
    >
      <GraphWithControls graph={<LiveUnisonGraph />}>
        <ControlGrid>
          <KnobCell id="unisonDetuneCents" color={color} />
          <KnobCell id="unisonSpread" color={color} />
          <KnobCell id="unisonBlend" color={color} />
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}
