import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import Animated, { LinearTransition, useReducedMotion } from 'react-native-reanimated';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { Text } from '@/components/common/Text';
import { useSize } from '@/components/common/useSize';
import { ControlScrollView } from '@/components/knob/ControlScrollView';
import { spacing } from '@/components/theme';
import type { AnatomyCard, CardTarget } from '@/domain/anatomy/card';
import { describeSound, type FlowStage } from '@/domain/anatomy/describeSound';
import { clamp } from '@/domain/math';

import { useScreenNavigation } from '../navigation';
import { CardView } from './CardView';
import { Glossary } from './Glossary';
import { SignalFlow } from './SignalFlow';
import { useAnatomyInput } from './useAnatomyInput';
import { useHearWithout } from './useHearWithout';
import { useIsTouched } from './useIsTouched';
import { useRankedCards } from './useRankedCards';

const CARD_GAP = 10;
const MIN_CARD_WIDTH = 312;
const MAX_COLUMN_COUNT = 3;
const FLOW_WIDTH = 361;
const REORDERING = LinearTransition.duration(250);

export function AnatomyScreen(): ReactElement {
  const navigation = useScreenNavigation();
  const { isShort } = useLayoutClass();
  const isReducedMotion = useReducedMotion();
  const [{ width }, handleLayout] = useSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const cardViews = useRef(new Map<string, View | null>());

  const input = useAnatomyInput();
  const { summary, flow, diagnoses, cards, params } = useMemo(() => describeSound(input), [input]);
  const { hearWithout, comparison } = useHearWithout();
  const [isTouched, touchHandlers] = useIsTouched();
  const { rankedCards, isMeasured } = useRankedCards(input, cards, isTouched || comparison !== null);

  const goToControl = useCallback(
    (target: CardTarget) => {
      if (target === 'tuning') navigation.navigate('Tuning');
      // Edit scrolls again only for a new target object.
      else navigation.navigate('Edit', { target: { ...target } });
    },
    [navigation],
  );

  const showStage = ({ stage, parameterId }: FlowStage): void => {
    const card = rankedCards.find((candidate) => candidate.stage === stage);
    if (!card || !contentRef.current) return goToControl({ parameterId });
    cardViews.current
      .get(card.ruleId)
      ?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - spacing.xs, animated: !isReducedMotion }),
      );
  };

  const gridWidth = width - 2 * spacing.lg + CARD_GAP;
  const columnCount = clamp(Math.floor(gridWidth / (MIN_CARD_WIDTH + CARD_GAP)), 1, MAX_COLUMN_COUNT);
  const cardCount = diagnoses.length + cards.length;
  const cardWidth = Math.floor(gridWidth / clamp(cardCount, 1, columnCount)) - CARD_GAP;
  const isHeaderRow = columnCount >= (isShort ? 2 : MAX_COLUMN_COUNT);
  const partCards = rankedCards.filter((card) => !card.isPerformanceControl);
  const controlCards = rankedCards.filter((card) => card.isPerformanceControl);
  const renderCard = (card: AnatomyCard): ReactElement => (
    <Animated.View
      // A new key keeps REORDERING from sliding the cards across each other during a rotation.
      key={`${card.ruleId}-${cardWidth}`}
      ref={(view: View | null) => void cardViews.current.set(card.ruleId, view)}
      // In a grid, sliding cards would cover each other.
      layout={columnCount === 1 ? REORDERING : undefined}
      style={{ width: cardWidth }}
    >
      <CardView
        card={card}
        input={input}
        params={params}
        phase={comparison?.ruleId === card.ruleId ? comparison.phase : undefined}
        hearWithout={hearWithout}
        onGoToControl={goToControl}
      />
    </Animated.View>
  );

  return (
    <View testID="anatomy-screen" style={styles.fill} onLayout={handleLayout}>
      {width > 0 && (
        <ControlScrollView ref={scrollViewRef} testID="anatomy-scroll" {...touchHandlers}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <View style={[styles.header, isHeaderRow && styles.headerRow]}>
              <Text
                variant={isShort ? 'heading' : 'title'}
                role="heading"
                testID="anatomy-summary"
                style={isHeaderRow && styles.fill}
              >
                {summary.text}
              </Text>
              <View style={isHeaderRow && styles.flowBesideSummary}>
                <SignalFlow flow={flow} onSelect={showStage} />
              </View>
            </View>
            <View style={styles.grid}>{[...diagnoses, ...partCards].map(renderCard)}</View>
            {controlCards.length > 0 && (
              <Text variant="overline" color="textTertiary" role="heading" style={styles.sectionHeading}>
                Change it as you play
              </Text>
            )}
            <View style={styles.grid}>{controlCards.map(renderCard)}</View>
            {cards.length > 0 && <Glossary isMeasured={isMeasured} />}
          </View>
        </ControlScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: 2, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  flowBesideSummary: { width: FLOW_WIDTH },
  sectionHeading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
