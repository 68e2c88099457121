import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { colors, radius, spacing } from '@/components/theme';
import { isSameVersion, type Tuning } from '@/domain/tuning/tuning';
import { summarizeTuning } from '@/domain/tuning/tuningGroups';
import { useSession } from '@/session/useSession';

export const TUNING_ROW_HEIGHT = 60;
const WHEEL_SIZE = 44;

interface TuningRowProps {
  tuning: Tuning;
  onSelect: (tuning: Tuning) => void;
  onOpenGuide: (tuning: Tuning) => void;
}

/** A tap selects the tuning; a tap on the chevron, or on the selected row, opens its guide. */
export function TuningRow({ tuning, onSelect, onOpenGuide }: TuningRowProps): ReactElement {
  const isInUse = useSession((state) => isSameVersion(state.tuning, tuning));
  const summary = summarizeTuning(tuning);
  return (
    <View style={[styles.row, isInUse && styles.selectedRow]}>
      <Touchable
        role="radio"
        label={`${tuning.name}, ${summary}`}
        aria-checked={isInUse}
        testID={`tuning-row-${tuning.id}`}
        style={styles.choice}
        onPress={() => (isInUse ? onOpenGuide(tuning) : onSelect(tuning))}
      >
        <PitchWheel tuning={tuning} size={WHEEL_SIZE} />
        <View style={styles.text}>
          <Text variant="heading" color={isInUse ? 'accent' : 'text'} numberOfLines={1}>
            {tuning.name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {summary}
          </Text>
        </View>
        {isInUse && <Icon glyph={Check} color="accent" />}
      </Touchable>
      <IconButton
        label={`Guide to ${tuning.name}`}
        icon={ChevronRight}
        testID={`tuning-guide-${tuning.id}`}
        onPress={() => onOpenGuide(tuning)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: TUNING_ROW_HEIGHT,
    flexDirection: 'row',
    marginHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  selectedRow: { backgroundColor: colors.card },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.xs },
});
