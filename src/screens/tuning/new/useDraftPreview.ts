import { useEffect, useMemo, useState } from 'react';

import { buildDraftScale, type DraftError, type TuningDraft } from '@/domain/tuning/draft';
import { createValidTuning, type Tuning } from '@/domain/tuning/tuning';
import { useSessionActions } from '@/session/useSession';
import { useIsVisible } from '@/session/useTelemetry';

interface DraftPreview {
  /** The draft's latest valid state; null if it has had none. */
  tuning: Tuning | null;
  error: DraftError | null;
}

/** Tunes the instrument to `draft` while the calling view is visible. */
export function useDraftPreview(draft: TuningDraft): DraftPreview {
  const { setPreviewTuning } = useSessionActions();
  const isVisible = useIsVisible();
  const result = useMemo((): DraftPreview => {
    const scale = buildDraftScale(draft);
    if ('message' in scale) return { tuning: null, error: scale };
    const source = {
      id: 'draft',
      name: scale.suggestedName,
      sclText: scale.sclText,
      kbmText: null,
      sourceFile: null,
    };
    return { tuning: createValidTuning(source), error: null };
  }, [draft]);

  // Half-typed text is often invalid, and must not make held notes jump to another tuning.
  const [tuning, setTuning] = useState(result.tuning);
  if (result.tuning !== null && result.tuning !== tuning) setTuning(result.tuning);

  useEffect(() => setPreviewTuning(isVisible ? tuning : null), [setPreviewTuning, isVisible, tuning]);
  useEffect(() => () => setPreviewTuning(null), [setPreviewTuning]);
  return { tuning, error: result.error };
}
