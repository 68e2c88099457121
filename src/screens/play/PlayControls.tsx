// Everything above the keyboard, arranged for the space that the screen has.
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import type { Size } from '@/domain/geometry';
import { clamp } from '@/domain/math';

import { MacroKnobs } from './MacroKnobs';
import { MonitorCard, MonitorStrip } from './Monitor';
import { PlayToolbar } from './PlayToolbar';

/** Screen widths from which the toolbar also holds the chord, the macros, or both. */
const CHORD_TOOLBAR_WIDTH = 520;
const MACRO_TOOLBAR_WIDTH = 680;
const FULL_TOOLBAR_WIDTH = 940;
/** Below this screen height, a row of macros appears only on request. */
const MACRO_ROW_HEIGHT = 280;
const TALL_PHONE_HEIGHT = 560;
const SIDE_BY_SIDE_WIDTH = 960;
/** Below this screen height, stacked cards would leave the keys too little of it. */
const STACKED_CARDS_HEIGHT = 760;

function PhoneControls({ height }: Size): ReactElement {
  const isTall = height >= TALL_PHONE_HEIGHT;
  return (
    <>
      <MonitorCard height={isTall ? 108 : 80} />
      <MacroKnobs size={isTall ? 62 : TOUCH_TARGET_SIZE} />
      <PlayToolbar />
    </>
  );
}

function TabletControls({ width, height }: Size): ReactElement {
  const isSpacious = width >= SIDE_BY_SIDE_WIDTH;
  const isSideBySide = isSpacious || height < STACKED_CARDS_HEIGHT;
  return (
    <>
      <View style={[styles.cards, isSideBySide && styles.sideBySide]}>
        <View style={isSideBySide && styles.monitor}>
          <MonitorCard height={clamp(Math.round(height * 0.28), 128, 260)} />
        </View>
        <Card style={[styles.macroCard, isSideBySide && styles.sideMacroCard]}>
          <MacroKnobs size={isSideBySide && !isSpacious ? 62 : 88} />
        </Card>
      </View>
      <PlayToolbar />
    </>
  );
}

function StripControls({ width }: Size): ReactElement {
  return (
    <PlayToolbar>
      <MacroKnobs size={TOUCH_TARGET_SIZE} isHorizontal style={styles.toolbarMacros} />
      {width >= FULL_TOOLBAR_WIDTH && <MonitorStrip />}
    </PlayToolbar>
  );
}

function CompactControls({ width, height }: Size): ReactElement {
  const [areMacrosRequested, setAreMacrosRequested] = useState(false);
  const hasMacroRoom = height >= MACRO_ROW_HEIGHT;
  return (
    <>
      <PlayToolbar>
        {!hasMacroRoom && (
          <IconButton
            label="Macros"
            icon={CircleGauge}
            color={areMacrosRequested ? 'macro' : 'text'}
            aria-expanded={areMacrosRequested}
            hasBackground
            testID="show-macros"
            onPress={() => setAreMacrosRequested(!areMacrosRequested)}
          />
        )}
        {width >= CHORD_TOOLBAR_WIDTH && <MonitorStrip />}
      </PlayToolbar>
      {(hasMacroRoom || areMacrosRequested) && <MacroKnobs size={TOUCH_TARGET_SIZE} isHorizontal />}
    </>
  );
}

export function PlayControls(size: Size): ReactElement {
  const { isShort, isTablet } = useLayoutClass();
  if (isTablet) return <TabletControls {...size} />;
  if (!isShort) return <PhoneControls {...size} />;
  return size.width >= MACRO_TOOLBAR_WIDTH ? <StripControls {...size} /> : <CompactControls {...size} />;
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingBottom: spacing.xs },
  sideBySide: { flexDirection: 'row' },
  monitor: { flex: 3 },
  macroCard: { justifyContent: 'center' },
  sideMacroCard: { flex: 2 },
  toolbarMacros: { flex: 2, maxWidth: 440 },
});
