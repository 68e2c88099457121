import Ear from 'lucide-react-native/icons/ear';
import EarOff from 'lucide-react-native/icons/ear-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/common/Button';
import { PRESSED_OPACITY, spacing } from '@/components/theme';
import type { AnatomyCard } from '@/domain/anatomy/card';
import type { AnatomyInput } from '@/domain/anatomy/describeSound';

import type { Comparison, HearWithout } from './hearWithout';

/** A shorter press is a tap, or the start of a scroll. */
const HOLD_DELAY_MS = 180;
const HOLD_MAX_DISTANCE = 24;
/** Keeps the button's size while its label changes under the finger. */
const MIN_WIDTH = 138;
const LABELS = { idle: 'Hear without', without: 'Without it…', with: 'Now with it…' };

/** A Pressable with a long-press handler reports no press at the end of a hold. */
function suppressPress(): void {}

interface HearWithoutButtonProps {
  input: AnatomyInput;
  card: AnatomyCard;
  phase: Comparison['phase'] | undefined;
  hearWithout: HearWithout;
}

export function HearWithoutButton({ input, card, phase, hearWithout }: HearWithoutButtonProps): ReactElement {
  const label = LABELS[phase ?? 'idle'];
  // Unlike a press, a gesture also follows a finger that lands while another one holds a key.
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DELAY_MS)
    .maxDistance(HOLD_MAX_DISTANCE)
    .withTestId(`hear-without-${card.ruleId}-hold`)
    .onBegin(() => hearWithout.prepare(input, card))
    .onStart(() => hearWithout.start(input, card, 'held'))
    .onFinalize(() => hearWithout.release());
  return (
    <GestureDetector gesture={hold} touchAction="pan-y">
      <View collapsable={false}>
        <Button
          label={label}
          aria-label={`${label}: ${card.partName}`}
          accessibilityHint="Plays the sound without this part for a few seconds, then with it"
          icon={phase === 'without' ? EarOff : Ear}
          variant={phase ? 'primary' : 'secondary'}
          testID={`hear-without-${card.ruleId}`}
          style={styles.button}
          pressedStyle={phase === undefined && styles.pressed}
          delayLongPress={HOLD_DELAY_MS}
          onLongPress={suppressPress}
          onPress={() => (phase ? hearWithout.cancel() : hearWithout.start(input, card, 'timed'))}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_WIDTH, justifyContent: 'flex-start', paddingHorizontal: spacing.md },
  // Not applied during a comparison, when the label is read under the finger.
  pressed: { opacity: PRESSED_OPACITY },
});
