import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/common/MenuSheet';
import { Sheet } from '@/components/common/Sheet';
import { SheetChoice } from '@/components/common/SheetContent';
import { spacing } from '@/components/theme';
import { getSourceLabel, SOURCE_DESCRIPTIONS } from '@/domain/patch/labels';
import { MODULATION_SOURCES, type ModulationSource } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { ColorDot } from '../SectionCard';

const SOURCE_HINTS: Record<ModulationSource, string> = {
  env1: 'The amp envelope',
  env2: 'The filter envelope',
  env3: 'The mod envelope',
  lfo1: 'A repeating wave',
  lfo2: 'A second repeating wave',
  velocity: 'How hard a note is struck',
  modwheel: 'From a MIDI keyboard',
  pressure: 'Pressing a key, or moving down it',
  slide: 'Moving up a key',
  macro1: 'The first macro knob',
  macro2: 'The second macro knob',
  macro3: 'The third macro knob',
  macro4: 'The fourth macro knob',
};

interface SourceSheetProps {
  selectedSource: ModulationSource | null;
  onSelect: (source: ModulationSource) => void;
  onClose: () => void;
}

export function SourceSheet({ selectedSource, onSelect, onClose }: SourceSheetProps): ReactElement {
  const macros = useSession((state) => selectPatch(state).macros);
  return (
    <Sheet title="Modulation source" testID="source-sheet" onClose={onClose}>
      <View role="radiogroup" aria-label="Modulation source">
        {MODULATION_SOURCES.map((source) => (
          <SheetChoice key={source} isSelected={source === selectedSource} style={styles.row}>
            <ColorDot color={SOURCE_DESCRIPTIONS[source].kind} />
            <View style={styles.item}>
              <MenuRow
                id={source}
                label={getSourceLabel(source, macros)}
                description={SOURCE_HINTS[source]}
                isSelected={source === selectedSource}
                onPress={() => onSelect(source)}
              />
            </View>
          </SheetChoice>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  item: { flex: 1 },
});
