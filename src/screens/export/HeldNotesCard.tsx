import X from 'lucide-react-native/icons/x';
import { useCallback, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { Text } from '@/components/common/Text';
import { Keyboard } from '@/components/keyboard/Keyboard';
import { OctaveStepper } from '@/components/keyboard/OctaveStepper';
import { spacing } from '@/components/theme';
import { describeChord, type ChordDescription } from '@/domain/chord/describeChord';
import { countSoundingNotes, toggleStep } from '@/domain/take/heldNotes';
import { selectPatch } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

const NO_CHORD: ChordDescription = { title: 'Choose notes', detail: 'Tap one key or several' };
const KEYBOARD_HEIGHTS = { short: 186, phone: 230, tablet: 460 };

interface HeldNotesCardProps {
  steps: readonly number[];
  onChange: Dispatch<SetStateAction<number[]>>;
}

export function HeldNotesCard({ steps, onChange }: HeldNotesCardProps): ReactElement {
  const { isShort, isTablet, isWide } = useLayoutClass();
  const tuning = useSession((state) => state.tuning);
  const referencePitchHz = useSession((state) => state.referencePitchHz);
  const soundingCount = useSession((state) =>
    countSoundingNotes(steps.length, selectPatch(state).params, state.settings.maxVoices),
  );
  const handleTapStep = useCallback(
    (step: number) => onChange((previous) => toggleStep(previous, step)),
    [onChange],
  );
  const chord = describeChord(tuning, referencePitchHz, steps) ?? NO_CHORD;
  const isLimited = soundingCount < steps.length;
  const tallHeight = isTablet ? KEYBOARD_HEIGHTS.tablet : KEYBOARD_HEIGHTS.phone;
  // It never wraps, since the keys would move between two taps.
  const detail = (
    <Text
      variant="secondary"
      color="textSecondary"
      numberOfLines={1}
      ellipsizeMode="middle"
      testID="held-notes-detail"
    >
      {chord.detail}
    </Text>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={1} testID="held-notes-title">
            {chord.title}
          </Text>
          {isWide && detail}
        </View>
        {steps.length > 0 && (
          <IconButton
            label="Clear the notes"
            icon={X}
            testID="held-notes-clear"
            onPress={() => onChange([])}
          />
        )}
        <OctaveStepper testID="export-octave" />
      </View>
      {!isWide && <View style={styles.detailRow}>{detail}</View>}
      <Keyboard
        selection={{ steps, onTapStep: handleTapStep }}
        testID="export-keyboard"
        style={[styles.keyboard, { height: isShort ? KEYBOARD_HEIGHTS.short : tallHeight }]}
      />
      {isLimited && (
        <Text variant="secondary" color="accent" testID="held-notes-limit">
          {`This sound plays ${soundingCount === 1 ? 'one note' : `${soundingCount} notes`} at a time, so some won’t be heard.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  detailRow: { marginTop: -spacing.sm },
  keyboard: { marginHorizontal: -spacing.xs },
});
