import { createContext, use, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/components/theme';
import type { Section } from '@/domain/patch/parameterDefinition';
import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';

import type { EditTarget } from '../navigation';

/** The control that "Go to control" asked for, and the ref through which the screen measures its outline. */
export const HighlightContext = createContext<{ target: EditTarget; outlineRef: Ref<View> } | null>(null);

interface HighlightProps {
  control: ParameterId | number;
  /** Keeps the outline within the cell's width, clear of its neighbors. */
  isInGrid?: boolean;
}

/** Outlines its parent while `control`, a parameter id or the index of a matrix slot, is the target. */
export function Highlight({ control, isInGrid = false }: HighlightProps): ReactElement | null {
  const highlight = use(HighlightContext);
  if (highlight === null) return null;
  const { target, outlineRef } = highlight;
  if (control !== ('slotIndex' in target ? target.slotIndex : target.parameterId)) return null;
  return (
    <View
      ref={outlineRef}
      testID={`highlight-${control}`}
      style={[styles.outline, isInGrid && styles.gridOutline]}
    />
  );
}

/** The selected tab of a card that shows one of `sections`. A target in one of them selects it. */
export function useSectionTab<Tab extends Section>(sections: readonly Tab[]): [Tab, (tab: Tab) => void] {
  const target = use(HighlightContext)?.target;
  const [tab, setTab] = useState(sections[0]);
  const [appliedTarget, setAppliedTarget] = useState<EditTarget>();
  if (target !== appliedTarget) {
    setAppliedTarget(target);
    const targetSection = target && 'parameterId' in target && PARAMETER_BY_ID[target.parameterId].section;
    setTab(sections.find((section) => section === targetSection) ?? tab);
  }
  return [tab, setTab];
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    top: -3,
    right: -4,
    bottom: -4,
    left: -4,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: `${colors.accent}14`,
    pointerEvents: 'none',
  },
  gridOutline: { right: 0, left: 0 },
});
