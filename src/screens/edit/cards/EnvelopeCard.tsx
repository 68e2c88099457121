import type { ReactElement } from 'react';

import { Segmented } from '@/components/common/Segmented';
import { EnvelopeGraph } from '@/components/graphs/EnvelopeGraph';
import type { Size } from '@/domain/geometry';
import {
  computeEnvelopeLayout,
  getEnvelopeValues,
  type EnvelopeId,
  type EnvelopeValues,
} from '@/domain/graphs/envelope';
import { SECTION_LABELS } from '@/domain/patch/labels';

import { ConnectRow } from '../controls/ConnectRow';
import { ControlGrid, KnobCell } from '../controls/ControlGrid';
import { GraphHandle } from '../controls/GraphHandle';
import { useSectionTab } from '../Highlight';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';
import { usePatchValues } from '../usePatchValues';

const TABS = [
  { value: 'env1', label: 'Amp' },
  { value: 'env2', label: 'Filter' },
  { value: 'env3', label: 'Mod' },
] as const;
const ENVELOPE_IDS = TABS.map(({ value }) => value);

function EnvelopeHandles({
  envelope,
  values,
  size,
}: {
  envelope: EnvelopeId;
  values: EnvelopeValues;
  size: Size;
}): ReactElement {
  const { start, peak, sustainStart, releaseStart, maxStageWidth } = computeEnvelopeLayout(values, size);
  const sustainAxis = {
    axis: 'y',
    id: `${envelope}SustainLevel`,
    value: values.sustainLevel,
    travel: peak.y - start.y,
  } as const;
  return (
    <>
      <GraphHandle
        point={peak}
        axes={[
          { axis: 'x', id: `${envelope}AttackSeconds`, value: values.attackSeconds, travel: maxStageWidth },
        ]}
        testID="handle-attack"
      />
      <GraphHandle
        point={sustainStart}
        axes={[
          { axis: 'x', id: `${envelope}DecaySeconds`, value: values.decaySeconds, travel: maxStageWidth },
          sustainAxis,
        ]}
        testID="handle-decay"
      />
      <GraphHandle
        point={releaseStart}
        axes={[
          {
            axis: 'x',
            id: `${envelope}ReleaseSeconds`,
            value: values.releaseSeconds,
            travel: -maxStageWidth,
          },
          sustainAxis,
        ]}
        testID="handle-release"
      />
    </>
  );
}

function EnvelopeEditor({ envelope }: { envelope: EnvelopeId }): ReactElement {
  const values = usePatchValues((params) => getEnvelopeValues(params, envelope));
  return (
    <GraphFrame label={SECTION_LABELS[envelope]} testID="graph-envelope">
      {(size) => (
        <>
          <EnvelopeGraph values={values} {...size} />
          <EnvelopeHandles envelope={envelope} values={values} size={size} />
        </>
      )}
    </GraphFrame>
  );
}

export function EnvelopeCard(): ReactElement {
  const [envelope, setEnvelope] = useSectionTab(ENVELOPE_IDS);
  return (
    <SectionCard
      title={`Envelope ${ENVELOPE_IDS.indexOf(envelope) + 1}`}
      sourceColor="envelope"
      notice={<ConnectRow source={envelope} />}
      headerControls={
        <Segmented
          label="Envelope"
          options={TABS}
          value={envelope}
          testID="envelope-tab"
          onChange={setEnvelope}
        />
      }
    >
      <GraphWithControls graph={<EnvelopeEditor envelope={envelope} />}>
        <ControlGrid key={envelope}>
          <KnobCell id={`${envelope}AttackSeconds`} color="envelope" />
          <KnobCell id={`${envelope}DecaySeconds`} color="envelope" />
          <KnobCell id={`${envelope}SustainLevel`} color="envelope" />
          <KnobCell id={`${envelope}ReleaseSeconds`} color="envelope" />
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}
