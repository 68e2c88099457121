import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/components/theme';
import { getPresetKeywords, type LibraryPreset } from '@/domain/presets/preset';
import { selectSound } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { PresetThumbnail } from './PresetThumbnail';
import { usePreset } from './useCurrentPreset';
import { usePresetActions } from './usePresetActions';

export function getPresetRowHeight(isShort: boolean): number {
  return isShort ? 52 : 62;
}

export interface PresetRowHandlers {
  onLoad: (preset: LibraryPreset) => void;
  onOpenMenu: (preset: LibraryPreset) => void;
}

export function PresetRow({
  id,
  onLoad,
  onOpenMenu,
}: PresetRowHandlers & { id: string }): ReactElement | null {
  const { isShort } = useLayoutClass();
  const preset = usePreset(id);
  const isCurrent = useSession((state) => selectSound(state).presetId === id);
  const { toggleFavorite, restore } = usePresetActions();
  if (preset === null) return null;

  const { name, isFavorite } = preset;
  const keywords = getPresetKeywords(preset).join(' · ');
  return (
    <View
      testID="preset-row"
      style={[styles.row, { height: getPresetRowHeight(isShort) }, isCurrent && styles.currentRow]}
    >
      <Touchable
        label={[name, keywords, isCurrent && 'loaded'].filter(Boolean).join(', ')}
        testID="preset-load"
        style={styles.main}
        onPress={() => onLoad(preset)}
      >
        <PresetThumbnail preset={preset} />
        <View style={styles.text}>
          <Text
            variant="heading"
            color={isCurrent ? 'accent' : 'text'}
            numberOfLines={1}
            testID="preset-name"
          >
            {name}
          </Text>
          {keywords !== '' && (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {keywords}
            </Text>
          )}
        </View>
      </Touchable>
      {preset.trashedAt === null ? (
        <IconButton
          role="switch"
          aria-checked={isFavorite}
          label={`Favorite ${name}`}
          icon={Star}
          color={isFavorite ? 'accent' : 'textTertiary'}
          isIconFilled={isFavorite}
          testID="preset-favorite"
          onPress={() => toggleFavorite(preset)}
        />
      ) : (
        <IconButton
          label={`Restore ${name}`}
          icon={Undo2}
          color="accent"
          testID="preset-restore"
          onPress={() => restore(preset)}
        />
      )}
      <IconButton
        label={`Actions for ${name}`}
        icon={Ellipsis}
        color="textTertiary"
        testID="preset-menu"
        onPress={() => onOpenMenu(preset)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
  },
  currentRow: { backgroundColor: colors.card },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
  },
  text: { flex: 1 },
});
