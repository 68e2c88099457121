import { memo, useMemo, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '@/domain/geometry';
import { planKeyboard } from '@/domain/keyboard/keyboardPlan';
import { createKeyboardScale } from '@/domain/keyboard/keyboardScale';
import { computeFirstStep } from '@/domain/keyboard/periodShift';
import { selectAudibleTuning } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { Keys, type KeySelection } from './Keys';
import { ScrollStrip } from './ScrollStrip';
import { useSize } from '../common/useSize';

/** Nothing is drawn in less space, which a plug-in view can have while its host resizes it. */
const MIN_SIZE: Size = { width: 120, height: 44 };

interface KeyboardProps {
  /** Ignores the user's layout and span, and fits a low strip. */
  isMini?: boolean;
  selection?: KeySelection;
  /** The key of a step is `${testID}-key-${step}`; the scroll strip is `${testID}-strip`. */
  testID: string;
  /** Must give the keyboard its size. */
  style: StyleProp<ViewStyle>;
}

function MeasuredKeyboard({
  size,
  isMini = false,
  selection,
  testID,
}: Omit<KeyboardProps, 'style'> & { size: Size }): ReactElement {
  const tuning = useSession(selectAudibleTuning);
  const layout = useSession((state) => (isMini ? null : state.keyboard.layout));
  const octaveCount = useSession((state) => (isMini ? null : state.keyboard.periodCount));
  const firstStep = computeFirstStep(
    tuning,
    useSession((state) => state.keyboard.periodShift),
  );
  const [scrollFraction, setScrollFraction] = useState(0);

  const scale = useMemo(() => createKeyboardScale(tuning), [tuning]);
  const plan = useMemo(
    () => planKeyboard(scale, size, { layout, octaveCount, isMini }),
    [scale, size, layout, octaveCount, isMini],
  );
  const geometry = useMemo(() => plan.createGeometry(scrollFraction), [plan, scrollFraction]);

  return (
    <>
      {plan.stripHeight > 0 && (
        <ScrollStrip
          tuning={tuning}
          firstStep={firstStep}
          keyCount={scale.stepCount * plan.octaveCount}
          octaveCount={plan.octaveCount}
          geometry={geometry}
          width={size.width}
          height={plan.stripHeight}
          scrollFraction={scrollFraction}
          onScroll={setScrollFraction}
          testID={`${testID}-strip`}
        />
      )}
      <Keys
        tuning={tuning}
        scale={scale}
        geometry={geometry}
        firstStep={firstStep}
        selection={selection}
        testID={testID}
      />
    </>
  );
}

/** A multitouch keyboard in the tuning that is heard. Playing it causes no React render. */
export const Keyboard = memo(function Keyboard({ style, ...props }: KeyboardProps): ReactElement {
  const [size, handleLayout] = useSize();
  const hasRoom = size.width >= MIN_SIZE.width && size.height >= MIN_SIZE.height;
  return (
    <View role="group" aria-label="Keyboard" testID={props.testID} style={style} onLayout={handleLayout}>
      {hasRoom && <MeasuredKeyboard size={size} {...props} />}
    </View>
  );
});
