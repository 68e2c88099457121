import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { MAX_COLUMN_WIDTH, spacing } from '@/components/theme';

const ENTRIES = [
  ['Oscillator', 'makes the raw tone, by repeating a wave.'],
  ['Overtones', 'are the fainter, higher tones inside a note. More of them sound brighter.'],
  ['Cutoff', 'is the frequency where the filter starts to act. Middle C is 262 Hz, and 1 kHz is 1000 Hz.'],
  ['Envelope', '(Env) is a rise and fall that happens once per note. 1000 ms is one second.'],
  ['LFO', 'is a slow, repeating wave that turns another knob for you.'],
  ['Cents', 'measure pitch: 100 make a semitone, the step from one piano key to the next.'],
  ['dB', 'measures level: 10 dB less sounds about half as loud.'],
] as const;

export function Glossary({ isMeasured }: { isMeasured: boolean }): ReactElement {
  return (
    <View style={styles.glossary}>
      <Text
        variant="secondary"
        color="textTertiary"
        testID={isMeasured ? 'anatomy-ranked' : 'anatomy-unranked'}
      >
        {isMeasured ? 'The parts that change the sound most come first. ' : ''}
        Figures are for the tuning’s first note, near C3.
      </Text>
      <Text variant="overline" color="textTertiary" role="heading" style={styles.heading}>
        Words used here
      </Text>
      {ENTRIES.map(([term, meaning]) => (
        <Text key={term} variant="secondary" color="textSecondary">
          <Text variant="secondary">{term}</Text> {meaning}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  glossary: { maxWidth: MAX_COLUMN_WIDTH, gap: spacing.xs, paddingTop: spacing.lg },
  heading: { paddingTop: spacing.md },
});
