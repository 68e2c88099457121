import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/common/Segmented';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';
import { OCTAVE_COUNTS } from '@/domain/keyboard/keyboardPlan';
import { createKeyboardScale } from '@/domain/keyboard/keyboardScale';
import { supportsPianoLayout } from '@/domain/keyboard/pianoLayout';
import { isOctaveScale } from '@/domain/tuning/scale';
import { selectAudibleTuning } from '@/session/sessionState';
import { useSession, useSessionActions } from '@/session/useSession';

import { GestureList } from './GestureHints';

const LAYOUT_DESCRIPTIONS = {
  auto: 'The layout that suits this tuning and screen.',
  piano: 'Seven long keys, with the steps between them stacked.',
  hex: 'A chord has the same shape wherever you play it.',
  steps: 'One equal key for each step, in rows.',
};

const TOUCH_MODE_DESCRIPTIONS = {
  glide: 'The note bends with your finger and settles on a step.',
  retrigger: 'Each key you cross plays a new note.',
};

const TOUCH_MODE_OPTIONS = [
  { value: 'glide', label: 'Glide' },
  { value: 'retrigger', label: 'Retrigger' },
] as const;

const SPAN_OPTIONS = [
  { value: 'auto', label: 'Auto' } as const,
  ...OCTAVE_COUNTS.map((value) => ({ value, label: String(value) })),
];

function Section({
  title,
  description,
  children,
}: {
  title: string;
  description?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="overline" color="textTertiary">
        {title}
      </Text>
      {children}
      {description !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

export function KeyboardOptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const tuning = useSession(selectAudibleTuning);
  const { layout, periodCount, touchMode } = useSession((state) => state.keyboard);
  const { updateKeyboard } = useSessionActions();
  const hasPiano = supportsPianoLayout(createKeyboardScale(tuning));
  const layoutOptions = [
    { value: 'auto', label: 'Auto' },
    { value: 'piano', label: 'Piano', isDisabled: !hasPiano },
    { value: 'hex', label: 'Hex' },
    { value: 'steps', label: 'Steps' },
  ] as const;
  const layoutDescription =
    LAYOUT_DESCRIPTIONS[layout ?? 'auto'] + (hasPiano ? '' : ` ${tuning.name} does not fit a piano.`);
  const spanTitle = isOctaveScale(tuning) ? 'Octaves' : 'Periods';

  return (
    <Sheet title="Keyboard" testID="keyboard-options-sheet" onClose={onClose}>
      <Section title="Layout" description={layoutDescription}>
        <Segmented
          label="Layout"
          options={layoutOptions}
          value={layout ?? 'auto'}
          testID="keyboard-layout"
          onChange={(value) => updateKeyboard({ layout: value === 'auto' ? null : value })}
        />
      </Section>
      <Section title={spanTitle}>
        <Segmented
          label={spanTitle}
          options={SPAN_OPTIONS}
          value={periodCount ?? 'auto'}
          testID="keyboard-span"
          onChange={(value) => updateKeyboard({ periodCount: value === 'auto' ? null : value })}
        />
      </Section>
      <Section title="Dragging sideways" description={TOUCH_MODE_DESCRIPTIONS[touchMode]}>
        <Segmented
          label="Dragging sideways"
          options={TOUCH_MODE_OPTIONS}
          value={touchMode}
          testID="keyboard-touch-mode"
          onChange={(value) => updateKeyboard({ touchMode: value })}
        />
      </Section>
      <Section title="Gestures">
        <GestureList />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingBottom: spacing.xs } });
