import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { CardSizeContext } from './SectionCard';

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

interface CardGridProps {
  cardIds: readonly CardId[];
  onCardHeight: (cardId: CardId, height: number) => void;
}

/**
 * Cards that wrap into rows. They share one parent, so a new column count keeps each card's tab and open sheet.
 * The elements are constant, so a render of the grid renders no card.
 */
export function CardGrid({ cardIds, onCardHeight }: CardGridProps): ReactElement {
  const { cardWidth } = use(CardSizeContext);
  return (
    <View style={styles.grid}>
      {cardIds.map((cardId) => (
        <View
          key={cardId}
          testID={`card-${cardId}`}
          style={{ width: cardWidth }}
          onLayout={({ nativeEvent }) => onCardHeight(cardId, nativeEvent.layout.height)}
        >
          {CARDS[cardId]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP, paddingBottom: CARD_GAP },
});
