import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Save from 'lucide-react-native/icons/save';
import SaveAll from 'lucide-react-native/icons/save-all';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { useToast } from '@/components/common/Toast';
import { spacing } from '@/components/theme';
import { MessageType } from '@/domain/engine/protocol';
import { useSaveSound } from '@/screens/library/useSaveSound';
import { useServices } from '@/session/instrument';
import { selectSound } from '@/session/sessionState';
import { useSession, useSessionActions } from '@/session/useSession';

import { AdjacentPresetButton } from './AdjacentPresetButton';
import { RedoButton, UndoButton } from './HistoryButtons';

interface HeaderMenuProps {
  extraItems: readonly MenuItem[];
}

function HeaderMenuSheet({ extraItems, onClose }: HeaderMenuProps & { onClose: () => void }): ReactElement {
  const { engine } = useServices();
  const actions = useSessionActions();
  const name = useSession((state) => selectSound(state).name);
  const activeSlot = useSession((state) => state.activeSlot);
  const showToast = useToast();
  const { isShort } = useLayoutClass();
  const { save, saveAs } = useSaveSound();

  const otherSlot = activeSlot === 'A' ? 'B' : 'A';
  const copySlot = (): void => {
    actions.copyToOtherSlot();
    showToast({ icon: Copy, message: `Copied ${activeSlot} to ${otherSlot}` });
  };
  const items: MenuItem[] = [
    {
      id: 'stop-all-sound',
      label: 'Stop all sound',
      icon: VolumeX,
      onPress: () => engine.sendCommand(MessageType.stopAllSound, 0, 0, 0),
    },
    { id: 'save', label: 'Save', icon: Save, onPress: save },
    { id: 'save-as', label: 'Save as…', icon: SaveAll, onPress: saveAs },
    { id: 'new-sound', label: 'New sound', icon: FilePlus, onPress: actions.startNewSound },
    { id: 'copy-slot', label: `Copy ${activeSlot} → ${otherSlot}`, icon: Copy, onPress: copySlot },
    ...extraItems,
  ];

  return (
    <MenuSheet
      hasTwoColumns={isShort}
      title={name}
      items={items}
      testID="header-menu-sheet"
      onClose={onClose}
    >
      <View style={styles.toolbar}>
        <AdjacentPresetButton offset={-1} hasBackground />
        <AdjacentPresetButton offset={1} hasBackground />
        <Text variant="secondary" color="textSecondary" style={styles.caption}>
          Browse sounds
        </Text>
        <UndoButton testID="menu-undo" />
        <RedoButton testID="menu-redo" />
      </View>
    </MenuSheet>
  );
}

export function HeaderMenu({ extraItems }: HeaderMenuProps): ReactElement {
  const openSheet = useOpenSheet();
  const openMenu = (): void =>
    openSheet((close) => <HeaderMenuSheet extraItems={extraItems} onClose={close} />);
  return <IconButton label="More" icon={Ellipsis} testID="header-menu" onPress={openMenu} />;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1, marginLeft: spacing.xs },
});
