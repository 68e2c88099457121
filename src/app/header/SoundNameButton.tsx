import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius } from '@/components/theme';
import { useCurrentPreset } from '@/screens/library/useCurrentPreset';
import { selectSound } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

interface SoundNameButtonProps {
  variant: 'name' | 'title' | 'heading';
  onPress: () => void;
}

export function SoundNameButton({ variant, onPress }: SoundNameButtonProps): ReactElement {
  const name = useSession((state) => selectSound(state).name);
  const isModified = useSession((state) => selectSound(state).isModified);
  const { isMissing } = useCurrentPreset();
  const label = `${name}${isMissing ? ' (missing)' : ''}${isModified ? ', modified' : ''}. Choose a sound`;
  return (
    <Touchable label={label} testID="sound-name-button" style={styles.button} onPress={onPress}>
      <View style={styles.name}>
        <Text
          variant={variant}
          // It is already larger than enlarged body text, and scaling would only truncate it.
          allowFontScaling={false}
          numberOfLines={1}
          testID="sound-name"
        >
          {name}
        </Text>
        {isMissing && (
          <Text variant="caption" color="textSecondary" testID="sound-missing" style={styles.missing}>
            (missing)
          </Text>
        )}
      </View>
      {isModified && <View testID="modified-dot" style={styles.dot} />}
      <Icon glyph={ChevronDown} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: { flexShrink: 1 },
  missing: { marginTop: -4 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
});
