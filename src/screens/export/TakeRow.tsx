import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/components/theme';
import { describeTake, type Take } from '@/domain/take/take';

import { PianoRoll } from './PianoRoll';

export const TAKE_ROW_HEIGHT = 60;
const THUMBNAIL_SIZE = { width: 76, height: 32 };

interface TakeRowProps {
  take: Take;
  isSelected: boolean;
  onPress: () => void;
}

export function TakeRow({ take, isSelected, onPress }: TakeRowProps): ReactElement {
  const date = new Date(take.createdAt).toLocaleDateString(undefined, { month: 'short', day: 'numeric' });
  const details = `${describeTake(take)} · ${date}`;
  return (
    <Touchable
      role="radio"
      label={`${take.name}, ${details}`}
      aria-checked={isSelected}
      testID={`take-row-${take.id}`}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.thumbnail}>
        <PianoRoll bars={take.summary.bars} {...THUMBNAIL_SIZE} />
      </View>
      <View style={styles.text}>
        <Text variant="heading" color={isSelected ? 'accent' : 'text'} numberOfLines={1}>
          {take.name}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {details}
        </Text>
      </View>
      {isSelected && <Icon glyph={Check} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { height: TAKE_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { padding: spacing.sm, borderRadius: radius.button, backgroundColor: colors.card },
  text: { flex: 1 },
});
