import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { IconGlyph } from './Icon';
import { IconButton } from './IconButton';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 60;

interface RepeatButtonProps {
  label: string;
  icon: IconGlyph;
  /** `repeatCount` is 0 for a tap, and counts up while the button is held. */
  onStep: (repeatCount: number) => void;
  onRepeatStart?: () => void;
  onRepeatEnd?: () => void;
  disabled?: boolean;
  hasBackground?: boolean;
  testID?: string;
}

/** An icon button that repeats while it is held. */
export function RepeatButton({
  onStep,
  onRepeatStart,
  onRepeatEnd,
  disabled = false,
  ...props
}: RepeatButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  // A button that is disabled while held receives no press-out event.
  if (disabled && isHeld) setIsHeld(false);
  const handleStart = useEffectEvent(() => onRepeatStart?.());
  const handleStep = useEffectEvent(onStep);
  const handleEnd = useEffectEvent(() => onRepeatEnd?.());

  useEffect(() => {
    if (!isHeld) return;
    let repeatCount = 0;
    handleStart();
    const timer = setInterval(() => handleStep(++repeatCount), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      handleEnd();
    };
  }, [isHeld]);

  return (
    <IconButton
      color="text"
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(0)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}
