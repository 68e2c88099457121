import { useState } from 'react';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';

import { getCoarseStepValue, getDraggedValue, isDetent, type Precision } from '@/domain/patch/adjustValue';
import { formatValue } from '@/domain/patch/formatValue';
import type { ParameterRange } from '@/domain/patch/parameterDefinition';
import { normalizeValue } from '@/domain/patch/parameterValue';
import { useServices } from '@/session/instrument';

import { DragTracker } from './dragTracker';
import { useEditGesture } from './useEditGesture';

/** What a knob, a slider and the value sheet need to edit one number. */
export interface ValueControl {
  /** Unique name, which a screen reader announces. */
  name: string;
  range: ParameterRange;
  value: number;
  onChange: (value: number) => void;
}

/** Returns the normalized value from which a control is filled: the center of a bipolar range, otherwise 0. */
export function getFillOrigin(range: ParameterRange): number {
  return range.min === -range.max ? 0.5 : 0;
}

/**
 * Makes `pan` edit the value, as one undo step and with haptics at detents. `travel` is the distance
 * in points that crosses the range. Returns the precision of the current drag, or null without one.
 */
export function useValueDrag(
  pan: PanGesture,
  { range, value, onChange }: ValueControl,
  travel: number,
): Precision | null {
  const { haptics } = useServices();
  const editGesture = useEditGesture();
  const [tracker] = useState(() => new DragTracker());
  const [precision, setPrecision] = useState<Precision | null>(null);

  pan
    .onStart((translation) => {
      tracker.start(normalizeValue(range, value), translation);
      setPrecision('coarse');
    })
    .onUpdate((translation) => {
      if (!tracker.move(translation, travel)) return;
      const draggedValue = getDraggedValue(range, tracker.normalizedValue, tracker.precision);
      setPrecision(tracker.precision);
      if (draggedValue !== value && isDetent(range, draggedValue)) haptics.playDetent();
      editGesture.begin();
      onChange(draggedValue);
    })
    .onFinalize(() => {
      editGesture.end();
      setPrecision(null);
    });
  return precision;
}

export interface ControlAction {
  name: string;
  label: string;
  run: () => void;
}

/** Returns the props that let a screen reader adjust the value and run `extraActions`. */
export function getAdjustableProps(
  { name, range, value, onChange }: ValueControl,
  extraActions: readonly ControlAction[] = [],
): ViewProps {
  const actions = [
    { name: 'increment', label: 'Increase', run: () => onChange(getCoarseStepValue(range, value, 1)) },
    { name: 'decrement', label: 'Decrease', run: () => onChange(getCoarseStepValue(range, value, -1)) },
    ...extraActions,
  ];
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': name,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * normalizeValue(range, value)),
    'aria-valuetext': formatValue(range, value),
    accessibilityActions: actions.map((action) => ({ name: action.name, label: action.label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find((action) => action.name === nativeEvent.actionName)?.run(),
  };
}
