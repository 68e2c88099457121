import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { GraphProps } from '@/components/graphs/Plot';
import { useParameterControl } from '@/components/knob/useParameterControl';
import { colors, radius, spacing, type ColorName } from '@/components/theme';
import { formatValue } from '@/domain/patch/formatValue';
import type { ParameterId } from '@/domain/patch/parameters';

import { Highlight } from '../Highlight';

const PREVIEW_SIZE = { width: 64, height: 44 };
const MAX_THREE_COLUMN_OPTION_COUNT = 6;

interface ParameterPickerProps {
  id: ParameterId;
  /** Draws the option whose stored value is `value`. */
  renderPreview: (value: number, graphProps: GraphProps) => ReactNode;
  /** Precedes the option's label on the button. */
  valuePrefix?: string;
  /** Headings in the sheet, by the stored value of the first option under each. */
  headings?: Partial<Record<number, string>>;
  color?: ColorName;
}

/** A button that opens a sheet with a picture of each option of a choice parameter. */
export function ParameterPicker({
  id,
  renderPreview,
  valuePrefix = '',
  headings = {},
  color = 'accent',
}: ParameterPickerProps): ReactElement {
  const { name, range, value, onChange } = useParameterControl(id);
  const [isOpen, setIsOpen] = useState(false);
  const hasFourColumns = range.options.length > MAX_THREE_COLUMN_OPTION_COUNT;
  const valueText = valuePrefix + formatValue(range, value);
  const selectOption = (optionValue: number): void => {
    onChange(optionValue);
    setIsOpen(false);
  };

  return (
    <View>
      <Highlight control={id} />
      <Touchable
        label={`${name}, ${valueText}`}
        testID={`picker-${id}`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="button" numberOfLines={1} style={styles.value}>
          {valueText}
        </Text>
        <Icon glyph={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <Sheet title={name} testID="option-sheet" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={name} style={styles.options}>
            {range.options.map((option, optionValue) => {
              const isSelected = optionValue === value;
              return (
                <Fragment key={option.id}>
                  {headings[optionValue] !== undefined && (
                    <Text variant="overline" color="textTertiary" style={styles.heading}>
                      {headings[optionValue]}
                    </Text>
                  )}
                  <Touchable
                    role="radio"
                    label={option.label}
                    aria-checked={isSelected}
                    testID={`option-${option.id}`}
                    style={[styles.option, hasFourColumns && styles.narrowOption]}
                    onPress={() => selectOption(optionValue)}
                  >
                    <View style={[styles.tile, isSelected && { borderColor: colors[color] }]}>
                      {renderPreview(optionValue, {
                        ...PREVIEW_SIZE,
                        color: isSelected ? color : 'textSecondary',
                      })}
                      <Text
                        variant="label"
                        color={isSelected ? color : 'text'}
                        numberOfLines={2}
                        style={styles.optionLabel}
                      >
                        {option.label}
                      </Text>
                    </View>
                  </Touchable>
                </Fragment>
              );
            })}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.control,
  },
  value: { flexShrink: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  heading: { width: '100%', padding: spacing.xs, paddingTop: spacing.sm },
  option: { width: '33.3%', padding: spacing.xs },
  narrowOption: { width: '25%' },
  optionLabel: { textAlign: 'center' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
});
