import type { ReactElement } from 'react';

import { useOpenSheet } from '@/components/common/Overlay';
import { PromptSheet } from '@/components/common/PromptSheet';
import { SettingRow } from '@/components/common/SettingRow';
import { Stepper } from '@/components/common/Stepper';
import { parseSeconds, roundToMilliseconds, type SecondsRange } from '@/domain/take/exportFormat';

interface SecondsRowProps {
  label: string;
  /** Explains the value in the sheet in which it is typed. */
  hint: string;
  seconds: number;
  range: SecondsRange;
  onChange: (seconds: number) => void;
  testID: string;
}

/** A duration that is stepped, or typed after a tap on its value. */
export function SecondsRow({ label, hint, seconds, range, onChange, testID }: SecondsRowProps): ReactElement {
  const openSheet = useOpenSheet();
  const submitText = (text: string): string | null => {
    const typedSeconds = parseSeconds(text, range);
    if (typedSeconds === null) return `Enter a number of seconds from ${range.min} to ${range.max}.`;
    onChange(typedSeconds);
    return null;
  };
  const openPrompt = (): void =>
    openSheet((close) => (
      <PromptSheet
        title={label}
        label={`Seconds, from ${range.min} to ${range.max}`}
        hint={hint}
        initialValue={String(seconds)}
        inputMode="decimal"
        confirmLabel="Set"
        onSubmit={submitText}
        onClose={close}
      />
    ));

  return (
    <SettingRow label={label}>
      <Stepper
        label={label}
        value={seconds}
        valueText={`${seconds} s`}
        {...range}
        testID={testID}
        onChange={(value) => onChange(roundToMilliseconds(value))}
        onPressValue={openPrompt}
      />
    </SettingRow>
  );
}
