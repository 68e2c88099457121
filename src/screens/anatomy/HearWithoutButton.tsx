import Ear from 'lucide-react-native/icons/ear';
import EarOff from 'lucide-react-native/icons/ear-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/components/theme';
import type { AnatomyCard } from '@/domain/anatomy/card';
import type { AnatomyInput } from '@/domain/anatomy/describeSound';

import type { Comparison, HearWithout } from './hearWithout';

/** A shorter press is a tap, or the start of a scroll. */
const HOLD_DELAY_MS = 180;
/** Keeps the button's size while its label changes under the finger. */
const MIN_WIDTH = 138;
const LABELS = { idle: 'Hear without', without: 'Without it…', with: 'Now with it…' };

interface HearWithoutButtonProps {
  input: AnatomyInput;
  card: AnatomyCard;
  phase: Comparison['phase'] | undefined;
  hearWithout: HearWithout;
}

export function HearWithoutButton({ input, card, phase, hearWithout }: HearWithoutButtonProps): ReactElement {
  const label = LABELS[phase ?? 'idle'];
  return (
    <Button
      label={label}
      aria-label={`${label}: ${card.partName}`}
      accessibilityHint="Plays the sound without this part for a few seconds, then with it"
      icon={phase === 'without' ? EarOff : Ear}
      variant={phase ? 'primary' : 'secondary'}
      testID={`hear-without-${card.ruleId}`}
      style={styles.button}
      delayLongPress={HOLD_DELAY_MS}
      onPressIn={() => hearWithout.prepare(input, card)}
      onLongPress={() => hearWithout.start(input, card, 'held')}
      onPressOut={hearWithout.release}
      onPress={() => (phase ? hearWithout.cancel() : hearWithout.start(input, card, 'timed'))}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_WIDTH, justifyContent: 'flex-start', paddingHorizontal: spacing.md },
});
