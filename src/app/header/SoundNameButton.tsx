import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/components/theme';
import { useCurrentPreset } from '@/screens/library/useCurrentPreset';
import { selectSound } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

interface SoundNameButtonProps {
  isCompact?: boolean;
  onPress: () => void;
}

export function SoundNameButton({ isCompact = false, onPress }: SoundNameButtonProps): ReactElement {
  const name = useSession((state) => selectSound(state).name);
  const isModified = useSession((state) => selectSound(state).isModified);
  const { isMissing } = useCurrentPreset();
  const label = `${name}${isMissing ? ' (missing)' : ''}${isModified ? ', modified' : ''}. Choose a sound`;
  return (
    <Touchable label={label} testID="sound-name-button" style={styles.button} onPress={onPress}>
      <Text
        variant={isCompact ? 'heading' : 'name'}
        numberOfLines={1}
        testID="sound-name"
        style={styles.name}
      >
        {name}
      </Text>
      {isMissing && (
        <Text variant="secondary" color="textSecondary" testID="sound-missing">
          (missing)
        </Text>
      )}
      {isModified && <View testID="modified-dot" style={styles.dot} />}
      <View>
        <Icon glyph={ChevronDown} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
  name: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
});
