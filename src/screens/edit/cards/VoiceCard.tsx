import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Segmented } from '@/components/common/Segmented';
import { GlideGraph } from '@/components/graphs/GlideGraph';
import { useParameterControl } from '@/components/knob/useParameterControl';
import { VOICE_MODE_OPTIONS } from '@/domain/patch/parameterOptions';
import { useParameter } from '@/session/useSession';

import { ControlGrid, KnobCell } from '../controls/ControlGrid';
import { Highlight } from '../Highlight';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';

const MODE_OPTIONS = VOICE_MODE_OPTIONS.map(({ label }, value) => ({ label, value }));

function VoiceModeControl(): ReactElement {
  const { name, value, onChange } = useParameterControl('voiceMode');
  return (
    <View>
      <Highlight control="voiceMode" />
      <Segmented
        label={name}
        options={MODE_OPTIONS}
        value={value}
        testID="segmented-voiceMode"
        onChange={onChange}
      />
    </View>
  );
}

function LiveGlideGraph(): ReactElement {
  const glideSeconds = useParameter('glideSeconds');
  return (
    <GraphFrame label="Pitch from one note to the next" testID="graph-glide">
      {(size) => <GlideGraph glideSeconds={glideSeconds} {...size} />}
    </GraphFrame>
  );
}

export function VoiceCard(): ReactElement {
  return (
    <SectionCard title="Voice" headerControls={<VoiceModeControl />}>
      <GraphWithControls graph={<LiveGlideGraph />}>
        <ControlGrid>
          <KnobCell id="glideSeconds" />
          <KnobCell id="ampVelocityAmount" />
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}
