import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { SheetChoice } from '@/components/common/SheetContent';
import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';
import { getSourceLabel, SECTION_LABELS } from '@/domain/patch/labels';
import {
  isModulationDestination,
  PARAMETER_BY_ID,
  PARAMETERS,
  type ParameterId,
} from '@/domain/patch/parameters';
import type { ModulationSource } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

const DESTINATIONS = PARAMETERS.filter(isModulationDestination);
const SECTIONS = [...new Set(DESTINATIONS.map(({ section }) => section))];

interface DestinationSheetProps {
  source: ModulationSource;
  selectedIds: readonly ParameterId[];
  onSelect: (id: ParameterId) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Every parameter that can be modulated, by section. */
export function DestinationSheet({
  source,
  selectedIds,
  onSelect,
  ...sheetProps
}: DestinationSheetProps): ReactElement {
  const sourceLabel = useSession((state) => getSourceLabel(source, selectPatch(state).macros));
  return (
    <Sheet title={`What should ${sourceLabel} move?`} testID="destination-sheet" {...sheetProps}>
      {SECTIONS.map((section) => (
        <SheetChoice
          key={section}
          isSelected={selectedIds.some((id) => PARAMETER_BY_ID[id].section === section)}
          role="radiogroup"
          aria-label={SECTION_LABELS[section]}
        >
          <Text variant="overline" color="textTertiary">
            {SECTION_LABELS[section]}
          </Text>
          <View style={styles.chips}>
            {DESTINATIONS.filter((parameter) => parameter.section === section).map(({ id, name, label }) => (
              <Chip
                key={id}
                label={label}
                aria-label={name}
                isSelected={selectedIds.includes(id)}
                testID={`destination-${id}`}
                onPress={() => onSelect(id)}
              />
            ))}
          </View>
        </SheetChoice>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
