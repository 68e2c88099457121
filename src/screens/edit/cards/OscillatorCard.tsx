import type { ReactElement } from 'react';

import { OscillatorGraph } from '@/components/graphs/OscillatorGraph';
import { findWavetableFamily } from '@/domain/graphs/oscillator';
import { SECTION_LABELS } from '@/domain/patch/labels';
import { WAVEFORM_OPTIONS } from '@/domain/patch/parameterOptions';
import { getOptionValue } from '@/domain/patch/parameterValue';
import { WAVETABLE_FAMILIES } from '@/domain/patch/wavetables';
import { useParameter } from '@/session/useSession';

import { ControlGrid, KnobCell } from '../controls/ControlGrid';
import { ParameterPicker } from '../controls/ParameterPicker';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';
import { usePatchValues } from '../usePatchValues';

interface OscillatorProps {
  oscillator: 'osc1' | 'osc2';
}

const WAVEFORM_HEADINGS = {
  0: 'Analog',
  [getOptionValue('osc1Waveform', WAVETABLE_FAMILIES[0])]: 'Wavetables',
};
const PREVIEW_POSITION = 0.4;

function LiveOscillatorGraph({ oscillator }: OscillatorProps): ReactElement {
  const waveform = useParameter(`${oscillator}Waveform`);
  const position = useParameter(`${oscillator}Position`);
  const isSilent = usePatchValues((params) => params[`${oscillator}Level`] === 0);
  return (
    <GraphFrame
      label={`${SECTION_LABELS[oscillator]} waveform`}
      caption={isSilent ? 'Level is off' : undefined}
      testID={`graph-${oscillator}`}
    >
      {(size) => (
        <OscillatorGraph
          waveform={waveform}
          position={position}
          color={isSilent ? 'textDisabled' : 'accent'}
          {...size}
        />
      )}
    </GraphFrame>
  );
}

export function OscillatorCard({ oscillator }: OscillatorProps): ReactElement {
  const waveform = useParameter(`${oscillator}Waveform`);
  const isWavetable = findWavetableFamily(waveform) !== undefined;
  const isPulse = WAVEFORM_OPTIONS[waveform].id === 'pulse';
  const picker = (
    <ParameterPicker
      id={`${oscillator}Waveform`}
      valuePrefix={isWavetable ? 'Wavetable · ' : ''}
      headings={WAVEFORM_HEADINGS}
      renderPreview={(value, graphProps) => (
        <OscillatorGraph waveform={value} position={PREVIEW_POSITION} {...graphProps} />
      )}
    />
  );
  return (
    <SectionCard title={SECTION_LABELS[oscillator]} headerControls={picker}>
      <GraphWithControls graph={<LiveOscillatorGraph oscillator={oscillator} />}>
        <ControlGrid>
          <KnobCell
            id={`${oscillator}Position`}
            label={isPulse ? 'Narrow' : 'Position'}
            overrideText={isWavetable || isPulse ? undefined : 'Not used'}
          />
          <KnobCell id={`${oscillator}Level`} />
          <KnobCell id={`${oscillator}Pan`} />
          <KnobCell id={`${oscillator}Octave`} />
          <KnobCell id={`${oscillator}Semitones`} />
          <KnobCell id={`${oscillator}FineCents`} />
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}
