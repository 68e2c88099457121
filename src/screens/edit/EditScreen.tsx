import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import { useSize } from '@/components/common/useSize';
import { ControlScrollView } from '@/components/knob/ControlScrollView';

import { useScreenNavigation, type EditTarget, type TabParams } from '../navigation';
import { CardGrid } from './CardGrid';
import { CHIP_BY_CARD, computeCardLayout, findChipCard, getChips, type CardLayout } from './cardLayout';
import { HighlightContext } from './Highlight';
import { CardSizeContext } from './SectionCard';
import { SectionChips } from './SectionChips';
import { useCardScrolling } from './useCardScrolling';
import { useMountedCards } from './useMountedCards';

interface CardPageProps {
  layout: CardLayout;
  target: EditTarget | undefined;
  onBack: () => void;
}

function CardPage({ layout, target, onBack }: CardPageProps): ReactElement {
  const { rows, cardSize, pageMargin, hasChipColumn } = layout;
  const { topCardId, scrollToCard, setCardHeight, scrollViewRef, contentRef, outlineRef, scrollViewProps } =
    useCardScrolling(layout, target);
  const cardIds = useMountedCards(rows, topCardId);
  const highlight = useMemo(() => (target ? { target, outlineRef } : null), [target, outlineRef]);
  return (
    <View style={[styles.fill, hasChipColumn && styles.sideBySide]}>
      <SectionChips
        chips={getChips(rows)}
        selectedChip={CHIP_BY_CARD[topCardId]}
        isColumn={hasChipColumn}
        onSelect={(chip) => scrollToCard(findChipCard(rows, chip))}
        onBack={target && onBack}
      />
      <ControlScrollView ref={scrollViewRef} testID="edit-scroll" style={styles.fill} {...scrollViewProps}>
        <View
          ref={contentRef}
          collapsable={false}
          // An explicit width keeps the cards from wrapping differently before they have their new size.
          style={{
            width: layout.gridWidth,
            marginLeft: hasChipColumn ? 0 : pageMargin,
          }}
        >
          <CardSizeContext value={cardSize}>
            <HighlightContext value={highlight}>
              <CardGrid cardIds={cardIds} onCardHeight={setCardHeight} />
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
  const layout = useMemo(() => computeCardLayout(size, isShort), [size, isShort]);

  // The outline and the way back last until the user leaves the screen.
  useEffect(() => {
    if (target) return navigation.addListener('blur', () => navigation.setParams({ target: undefined }));
  }, [navigation, target]);

  return (
    <View testID="edit-screen" style={styles.fill} onLayout={handleLayout}>
      {size.width > 0 && (
        <CardPage layout={layout} target={target} onBack={() => navigation.navigate('Anatomy')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
