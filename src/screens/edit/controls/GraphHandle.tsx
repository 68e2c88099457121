import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useControlPan } from '@/components/knob/ControlScrollView';
import { useEditGesture } from '@/components/knob/useEditGesture';
import { colors, radius, TOUCH_TARGET_SIZE } from '@/components/theme';
import type { Point } from '@/domain/geometry';
import { getDraggedValue } from '@/domain/patch/adjustValue';
import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import { normalizeValue } from '@/domain/patch/parameterValue';
import { useSessionActions } from '@/session/useSession';

const HANDLE_SIZE = 15;

interface HandleAxis {
  axis: keyof Point;
  id: ParameterId;
  value: number;
  /** Signed distance in points from the parameter's minimum to its maximum. */
  travel: number;
}

interface GraphHandleProps {
  point: Point;
  axes: readonly HandleAxis[];
  testID: string;
}

/** A point of a graph that edits up to two parameters. A screen reader uses their knobs instead. */
export function GraphHandle({ point, axes, testID }: GraphHandleProps): ReactElement {
  const { setParameters } = useSessionActions();
  const editGesture = useEditGesture();
  const [startAxes, setStartAxes] = useState<readonly HandleAxis[] | null>(null);

  const pan = useControlPan()
    .withTestId(`${testID}-pan`)
    .onStart(() => setStartAxes(axes))
    .onUpdate(({ translationX, translationY }) => {
      const entries = (startAxes ?? axes).map(({ axis, id, value, travel }) => {
        const parameter = PARAMETER_BY_ID[id];
        const change = (axis === 'x' ? translationX : translationY) / travel;
        if (change === 0) return [id, value];
        return [id, getDraggedValue(parameter, normalizeValue(parameter, value) + change, 'coarse')];
      });
      editGesture.begin();
      setParameters(Object.fromEntries(entries));
    })
    .onFinalize(() => {
      editGesture.end();
      setStartAxes(null);
    });

  return (
    <GestureDetector gesture={pan}>
      <View testID={testID} collapsable={false} style={[styles.target, { left: point.x, top: point.y }]}>
        <View style={[styles.handle, startAxes !== null && styles.activeHandle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginLeft: -TOUCH_TARGET_SIZE / 2,
    marginTop: -TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  activeHandle: { backgroundColor: colors.text, transform: [{ scale: 1.3 }] },
});
