import { Children, use, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { DIAL_HEIGHT_IN_COLUMN } from '@/components/knob/Knob';
import { ParameterKnob, type ParameterKnobProps } from '@/components/knob/ParameterKnob';
import { MAX_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import { clamp } from '@/domain/math';
import { formatValue } from '@/domain/patch/formatValue';
import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import { useParameter } from '@/session/useSession';

import { Highlight } from '../Highlight';
import { CARD_PADDING, CardSizeContext } from '../SectionCard';
import { usePatchValues } from '../usePatchValues';
import { ParameterToggle } from './ParameterToggle';

const MIN_CELL_WIDTH = 66;
const MIN_COMPACT_CELL_WIDTH = 112;
const SIDE_DIAL_SIZE = 50;
/** A compact grid extends into the card's padding, since a dial has its own blank margin. */
const COMPACT_OVERHANG = 6;

/** Lays out its children in as few rows as fit the card, with about the same number in each. */
export function ControlGrid({ children }: { children: ReactNode }): ReactElement {
  const { cardWidth, isCompact } = use(CardSizeContext);
  const cellCount = Children.count(children);
  const gridWidth = cardWidth - 2 * (CARD_PADDING - (isCompact ? COMPACT_OVERHANG : 0));
  const minCellWidth =
    (isCompact ? MIN_COMPACT_CELL_WIDTH : MIN_CELL_WIDTH) *
    clamp(PixelRatio.getFontScale(), 1, MAX_FONT_SCALE);
  const maxColumnCount = Math.max(1, Math.floor(gridWidth / minCellWidth));
  const columnCount = Math.ceil(cellCount / Math.ceil(cellCount / maxColumnCount));
  const cellWidth = Math.floor(gridWidth / columnCount);
  return (
    <View style={[styles.grid, isCompact ? styles.compactGrid : styles.regularGrid]}>
      {Children.map(children, (child) => (
        <View style={{ width: cellWidth }}>{child}</View>
      ))}
    </View>
  );
}

export function KnobCell(props: ParameterKnobProps): ReactElement {
  const { isCompact, hasSideGraph } = use(CardSizeContext);
  const compactSize = hasSideGraph ? SIDE_DIAL_SIZE : TOUCH_TARGET_SIZE;
  return (
    <>
      <Highlight control={props.id} isInGrid />
      <ParameterKnob isHorizontal={isCompact} size={isCompact ? compactSize : undefined} {...props} />
    </>
  );
}

/** A rate or a time that has no effect while the parameter `divisionId` follows the tempo. */
export function FreeTimeCell({
  divisionId,
  ...props
}: ParameterKnobProps & { divisionId: ParameterId }): ReactElement {
  const isSynced = usePatchValues((params) => params[divisionId] !== 0);
  return <KnobCell overrideText={isSynced ? 'Synced' : undefined} {...props} />;
}

/** A switch with the label and the value of a knob. */
export function ToggleCell({ id }: { id: ParameterId }): ReactElement {
  const parameter = PARAMETER_BY_ID[id];
  const value = useParameter(id);
  const { isCompact } = use(CardSizeContext);
  return (
    <View style={[styles.centered, isCompact && styles.compactToggleCell]}>
      <View style={!isCompact && styles.toggle}>
        <ParameterToggle id={id} />
      </View>
      <View style={!isCompact && styles.centered}>
        <Text variant="label" numberOfLines={1} aria-hidden>
          {parameter.label}
        </Text>
        <Text variant="label" color="textTertiary" aria-hidden>
          {formatValue(parameter, value)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  regularGrid: { justifyContent: 'center', rowGap: spacing.sm, marginTop: -spacing.xs },
  compactGrid: { alignItems: 'center', marginHorizontal: -COMPACT_OVERHANG },
  compactToggleCell: { flexDirection: 'row', gap: 6, paddingLeft: 2 },
  centered: { alignItems: 'center' },
  toggle: { height: DIAL_HEIGHT_IN_COLUMN, justifyContent: 'flex-end' },
});
