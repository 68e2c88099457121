import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { useSize } from '@/components/common/useSize';
import { ControlScrollView } from '@/components/knob/ControlScrollView';

import { useScreenNavigation, type EditTarget, type TabParams } from '../navigation';
import { computeCardLayout, getChips, type CardLayout, type ChipLabel } from './cardLayout';
import { CardRow } from './CardRow';
import { HighlightContext } from './Highlight';
import { CardSizeContext } from './SectionCard';
import { SectionChips } from './SectionChips';
import { useCardScrolling } from './useCardScrolling';

interface CardPageProps {
  layout: CardLayout;
  target: EditTarget | undefined;
  initialChip: ChipLabel;
  onChangeChip: (chip: ChipLabel) => void;
  onBack: () => void;
}

function CardPage({
  layout: {
    rows,
    cardWidth,
    minGraphHeight,
    maxGraphHeight,
    isCompact,
    pageMargin,
    viewportHeight,
    hasChipColumn,
  },
  target,
  initialChip,
  onChangeChip,
  onBack,
}: CardPageProps): ReactElement {
  const {
    mountedRowCount,
    selectedChip,
    selectChip,
    setRowHeight,
    bottomPadding,
    scrollViewRef,
    contentRef,
    outlineRef,
    scrollViewProps,
  } = useCardScrolling(rows, viewportHeight, initialChip, target);
  useEffect(() => onChangeChip(selectedChip), [onChangeChip, selectedChip]);
  const cardSize = useMemo(
    () => ({ cardWidth, minGraphHeight, maxGraphHeight, isCompact }),
    [cardWidth, minGraphHeight, maxGraphHeight, isCompact],
  );
  const highlight = useMemo(() => (target ? { target, outlineRef } : null), [target, outlineRef]);
  return (
    <View style={[styles.fill, hasChipColumn && styles.sideBySide]}>
      <SectionChips
        chips={getChips(rows)}
        selectedChip={selectedChip}
        isColumn={hasChipColumn}
        onSelect={selectChip}
        onBack={target && onBack}
      />
      <ControlScrollView ref={scrollViewRef} testID="edit-scroll" style={styles.fill} {...scrollViewProps}>
        <View
          ref={contentRef}
          collapsable={false}
          style={{
            paddingLeft: hasChipColumn ? 0 : pageMargin,
            paddingRight: pageMargin,
            paddingBottom: bottomPadding,
          }}
        >
          <CardSizeContext value={cardSize}>
            <HighlightContext value={highlight}>
              {rows.slice(0, mountedRowCount).map((cardIds, rowIndex) => (
                <CardRow
                  key={cardIds[0]}
                  cardIds={cardIds}
                  onLayout={({ nativeEvent }) => setRowHeight(rowIndex, nativeEvent.layout.height)}
                />
              ))}
            </HighlightContext>
          </CardSizeContext>
        </View>
      </ControlScrollView>
    </View>
  );
}

export function EditScreen(): ReactElement {
  const navigation = useScreenNavigation();
  const target = useRoute<RouteProp<TabParams, 'Edit'>>().params?.target;
  const { isShort } = useLayoutClass();
  const [size, handleLayout] = useSize();
  const layout = computeCardLayout(size, isShort);
  // A rotation remounts the page, which then returns to this section.
  const [lastChip, setLastChip] = useState<ChipLabel>('Osc');

  // The outline and the way back last until the user leaves the screen.
  useEffect(() => {
    if (target) return navigation.addListener('blur', () => navigation.setParams({ target: undefined }));
  }, [navigation, target]);

  return (
    <View testID="edit-screen" style={styles.fill} onLayout={handleLayout}>
      {size.width > 0 && (
        <CardPage
          key={`${layout.rows.length}-${layout.hasChipColumn}-${isShort}`}
          layout={layout}
          target={target}
          initialChip={lastChip}
          onChangeChip={setLastChip}
          onBack={() => navigation.navigate('Anatomy')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
