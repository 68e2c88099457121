import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Segmented } from '@/components/common/Segmented';
import { LfoGraph } from '@/components/graphs/LfoGraph';
import { useNoteTelemetry } from '@/components/knob/useNoteTelemetry';
import { colors, radius } from '@/components/theme';
import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import type { Size } from '@/domain/geometry';
import { getDisplayedCycleCount, isRandomWaveform } from '@/domain/graphs/lfo';
import { getBipolarY } from '@/domain/graphs/path';
import { SECTION_LABELS } from '@/domain/patch/labels';
import { MODULATION_SOURCES } from '@/domain/patch/patch';
import { useParameter } from '@/session/useSession';

import { ConnectRow } from '../controls/ConnectRow';
import { ControlGrid, FreeTimeCell, KnobCell, ToggleCell } from '../controls/ControlGrid';
import { ParameterPicker } from '../controls/ParameterPicker';
import { useSectionTab } from '../Highlight';
import { GraphFrame, GraphWithControls, SectionCard } from '../SectionCard';

const TABS = [
  { value: 'lfo1', label: '1' },
  { value: 'lfo2', label: '2' },
] as const;
const LFO_IDS = TABS.map(({ value }) => value);
const DOT_SIZE = 8;

type LfoId = (typeof LFO_IDS)[number];

function useOutputY(lfo: LfoId, size: Size): SharedValue<number | null> {
  return useNoteTelemetry((telemetry) =>
    getBipolarY(telemetry[TELEMETRY_OFFSETS.sourceValues + MODULATION_SOURCES.indexOf(lfo)], size),
  );
}

/** Marks the output of a random LFO, which has no position on the graph's example curve. */
function LfoOutputLine({ lfo, size }: { lfo: LfoId; size: Size }): ReactElement {
  const y = useOutputY(lfo, size);
  const positionStyle = useAnimatedStyle(() => ({
    opacity: y.get() === null ? 0 : 1,
    transform: [{ translateY: y.get() ?? 0 }],
  }));
  return <Animated.View testID="lfo-output-line" style={[styles.outputLine, positionStyle]} />;
}

/** Marks the phase and the output of the newest note's LFO within the graph's first cycle. */
function LfoDot({ lfo, cycleWidth, size }: { lfo: LfoId; cycleWidth: number; size: Size }): ReactElement {
  const x = useNoteTelemetry(
    (telemetry) => cycleWidth * telemetry[TELEMETRY_OFFSETS.lfoPhases + LFO_IDS.indexOf(lfo)],
  );
  const y = useOutputY(lfo, size);
  const positionStyle = useAnimatedStyle(() => ({
    opacity: x.get() === null ? 0 : 1,
    transform: [{ translateX: x.get() ?? 0 }, { translateY: y.get() ?? 0 }],
  }));
  return <Animated.View testID="lfo-dot" style={[styles.dot, positionStyle]} />;
}

function LiveLfoGraph({ lfo }: { lfo: LfoId }): ReactElement {
  const waveform = useParameter(`${lfo}Waveform`);
  const depth = useParameter(`${lfo}Depth`);
  return (
    <GraphFrame label={`${SECTION_LABELS[lfo]} shape`} testID="graph-lfo">
      {(size) => (
        <>
          <LfoGraph values={{ waveform, depth }} {...size} />
          {isRandomWaveform(waveform) ? (
            <LfoOutputLine lfo={lfo} size={size} />
          ) : (
            <LfoDot lfo={lfo} cycleWidth={size.width / getDisplayedCycleCount(waveform)} size={size} />
          )}
        </>
      )}
    </GraphFrame>
  );
}

export function LfoCard(): ReactElement {
  const [lfo, setLfo] = useSectionTab(LFO_IDS);
  const headerControls = (
    <>
      <ParameterPicker
        id={`${lfo}Waveform`}
        color="lfo"
        renderPreview={(waveform, graphProps) => <LfoGraph values={{ waveform, depth: 1 }} {...graphProps} />}
      />
      <Segmented label="LFO" options={TABS} value={lfo} testID="lfo-tab" onChange={setLfo} />
    </>
  );
  return (
    <SectionCard
      title="LFO"
      sourceColor="lfo"
      headerControls={headerControls}
      notice={<ConnectRow source={lfo} />}
    >
      <GraphWithControls graph={<LiveLfoGraph lfo={lfo} />}>
        <ControlGrid key={lfo}>
          <FreeTimeCell id={`${lfo}RateHz`} divisionId={`${lfo}Division`} color="lfo" />
          <KnobCell id={`${lfo}Division`} label="Sync" color="lfo" />
          <KnobCell id={`${lfo}Depth`} color="lfo" />
          <KnobCell id={`${lfo}FadeInSeconds`} color="lfo" />
          <ToggleCell id={`${lfo}Retrigger`} />
        </ControlGrid>
      </GraphWithControls>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  outputLine: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
