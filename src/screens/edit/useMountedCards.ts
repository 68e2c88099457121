import { startTransition, useEffect, useState } from 'react';

import type { CardId } from './cardLayout';

/** Rows from the top of the view that mount at once. */
const EAGER_ROW_COUNT = 2;

/** Returns the cards to render. Those below the view follow row by row, at low priority. */
export function useMountedCards(rows: readonly CardId[][], topCardId: CardId): CardId[] {
  const cardIds = rows.flat();
  const columnCount = rows[0].length;
  const eagerCount = columnCount * (rows.findIndex((row) => row.includes(topCardId)) + EAGER_ROW_COUNT);
  const [mountedCount, setMountedCount] = useState(eagerCount);
  if (mountedCount < eagerCount) setMountedCount(eagerCount);

  useEffect(() => {
    if (mountedCount >= cardIds.length) return;
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setMountedCount((count) => count + columnCount)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [mountedCount, cardIds.length, columnCount]);

  return cardIds.slice(0, mountedCount);
}
