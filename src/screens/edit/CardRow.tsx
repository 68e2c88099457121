import { type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_GAP, type CardId } from './cardLayout';
import { ArpCard } from './cards/ArpCard';
import { EffectCard } from './cards/EffectCard';
import { EnvelopeCard } from './cards/EnvelopeCard';
import { FilterCard } from './cards/FilterCard';
import { FmCard } from './cards/FmCard';
import { LfoCard } from './cards/LfoCard';
import { MacrosCard } from './cards/MacrosCard';
import { MatrixCard } from './cards/MatrixCard';
import { OscillatorCard } from './cards/OscillatorCard';
import { OutputCard } from './cards/OutputCard';
import { UnisonCard } from './cards/UnisonCard';
import { VoiceCard } from './cards/VoiceCard';

const CARDS: Record<CardId, ReactElement> = {
  osc1: <OscillatorCard oscillator="osc1" />,
  osc2: <OscillatorCard oscillator="osc2" />,
  unison: <UnisonCard />,
  fm: <FmCard />,
  filter: <FilterCard />,
  envelope: <EnvelopeCard />,
  lfo: <LfoCard />,
  matrix: <MatrixCard />,
  drive: <EffectCard effect="drive" />,
  phaser: <EffectCard effect="phaser" />,
  chorus: <EffectCard effect="chorus" />,
  delay: <EffectCard effect="delay" />,
  reverb: <EffectCard effect="reverb" />,
  compressor: <EffectCard effect="compressor" />,
  arp: <ArpCard />,
  voice: <VoiceCard />,
  output: <OutputCard />,
  macros: <MacrosCard />,
};

/** Cards of equal width and height. The elements are constant, so a render of the row renders no card. */
export function CardRow({
  cardIds,
  onLayout,
}: {
  cardIds: readonly CardId[];
  onLayout: ViewProps['onLayout'];
}): ReactElement {
  return (
    <View testID={`row-${cardIds[0]}`} style={styles.row} onLayout={onLayout}>
      {cardIds.map((cardId) => (
        <View key={cardId} testID={`card-${cardId}`} style={styles.cell}>
          {CARDS[cardId]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
  cell: { flex: 1 },
});
