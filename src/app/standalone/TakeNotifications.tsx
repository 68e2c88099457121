import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/common/Toast';
import type { ExportState } from '@/session/exporter';
import type { EndReason, RecordingOutcome } from '@/session/takeRecorder';
import { useTakeControllers } from '@/session/useTakes';

const END_EXPLANATIONS: Record<EndReason, string> = {
  stopped: '',
  timeLimit: 'Recording stops at 10 minutes. ',
  interrupted: 'Recording was interrupted. ',
};

interface TakeNotificationsProps {
  isExportScreenOpen: boolean;
  onOpenExport: (takeId?: string) => void;
}

/** Tells the user how each recording and each export ended, whichever screen is open. */
export function TakeNotifications({ isExportScreenOpen, onOpenExport }: TakeNotificationsProps): null {
  const { recorder, exporter } = useTakeControllers();
  const showToast = useToast();

  const handleOutcome = useEffectEvent((outcome: RecordingOutcome) => {
    switch (outcome.type) {
      case 'saved':
        return showToast({
          message: `${END_EXPLANATIONS[outcome.endReason]}“${outcome.name}” saved`,
          action: { label: 'Open', onPress: () => onOpenExport(outcome.takeId) },
        });
      case 'empty':
        return showToast({ isError: true, message: 'No notes were played, so no take was kept.' });
      case 'writeFailed':
        return showToast({
          isError: true,
          message: 'Your take isn’t saved yet. Keep the app open.',
          action: { label: 'Try again', onPress: recorder.saveRecordings },
        });
    }
  });

  const handleExportEnd = useEffectEvent(({ status }: ExportState) => {
    if (isExportScreenOpen) return void exporter.shareExport();
    // On another screen the user may be playing, which a share sheet would interrupt.
    if (status === 'finished') {
      showToast({
        message: 'Your export is ready',
        action: { label: 'Share', onPress: exporter.shareExport },
      });
    } else if (status !== 'idle') {
      showToast({
        isError: true,
        message: 'The export didn’t finish.',
        action: { label: 'See why', onPress: () => onOpenExport() },
      });
    }
  });

  useEffect(
    () =>
      recorder.store.subscribe(({ outcome }, previous) => {
        if (outcome !== null && outcome !== previous.outcome) handleOutcome(outcome);
      }),
    [recorder],
  );
  useEffect(
    () =>
      exporter.store.subscribe((state, previous) => {
        if (previous.status === 'rendering' && state.status !== 'rendering') handleExportEnd(state);
      }),
    [exporter],
  );
  return null;
}
