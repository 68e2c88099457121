import { useEffect, useMemo, useState } from 'react';

import type { AnatomyCard } from '@/domain/anatomy/card';
import type { AnatomyInput } from '@/domain/anatomy/describeSound';
import { arrangeCards, rankCards, type Scores } from '@/domain/anatomy/ranking';
import { useServices } from '@/session/instrument';
import { useIsVisible } from '@/session/useTelemetry';

import { measureScores } from './measurement';

/** Debounce interval between a change of the patch and its offline renders. */
const MEASUREMENT_DELAY_MS = 150;

interface Measurement {
  input: AnatomyInput;
  scores: Scores;
}

/**
 * Orders `cards` by how much each part changes the sound. The previous scores apply until new ones are
 * measured, and the order stays as it is while `isOrderLocked`.
 */
export function useRankedCards(
  input: AnatomyInput,
  cards: readonly AnatomyCard[],
  isOrderLocked: boolean,
): { rankedCards: AnatomyCard[]; isMeasured: boolean } {
  const { offlineRenderer } = useServices();
  const isVisible = useIsVisible();
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  const isMeasured = measurement?.input === input;

  useEffect(() => {
    if (!isVisible || isMeasured) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(async () => {
      // If a render fails, the cards keep the order of their rules.
      const scores = await measureScores(offlineRenderer, input, cards, controller.signal).catch(() => null);
      if (scores) setMeasurement({ input, scores });
    }, MEASUREMENT_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [offlineRenderer, input, cards, isVisible, isMeasured]);

  const latestOrder = useMemo(() => rankCards(cards, measurement?.scores ?? {}), [cards, measurement]);
  const [order, setOrder] = useState(latestOrder);
  if (!isOrderLocked && order !== latestOrder) setOrder(latestOrder);
  return { rankedCards: arrangeCards(cards, order), isMeasured: isMeasured && order === latestOrder };
}
