import type { ReactElement } from 'react';

import { clampPeriodShift, computeFirstStep, computeMaxPeriodShift } from '@/domain/keyboard/periodShift';
import { formatStepName } from '@/domain/tuning/labels';
import { selectAudibleTuning } from '@/session/sessionState';
import { useSession, useSessionActions } from '@/session/useSession';

import { Stepper } from '../common/Stepper';

/** Shifts every keyboard by a period. */
export function OctaveStepper({ testID }: { testID: string }): ReactElement {
  const tuning = useSession(selectAudibleTuning);
  const periodShift = useSession((state) => state.keyboard.periodShift);
  const { updateKeyboard } = useSessionActions();
  const maxPeriodShift = computeMaxPeriodShift(tuning);
  return (
    <Stepper
      label="Octave"
      value={clampPeriodShift(tuning, periodShift)}
      valueText={formatStepName(tuning, computeFirstStep(tuning, periodShift))}
      min={-maxPeriodShift}
      max={maxPeriodShift}
      testID={testID}
      onChange={(value) => updateKeyboard({ periodShift: value })}
    />
  );
}
