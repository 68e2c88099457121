import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius } from '@/components/theme';
import type { FlowStage } from '@/domain/anatomy/describeSound';

/** Below this width, the labels need smaller type to fit at the largest text size. */
const NARROW_WIDTH_LIMIT = 380;

interface SignalFlowProps {
  flow: readonly FlowStage[];
  onSelect: (stage: FlowStage) => void;
}

/** The stages that a note passes through. One that this sound does not use is dashed. */
export function SignalFlow({ flow, onSelect }: SignalFlowProps): ReactElement {
  const { width } = useLayoutClass();
  return (
    <View testID="signal-flow" style={styles.row}>
      {flow.map((item, index) => (
        <Fragment key={item.stage}>
          {index > 0 && <Icon glyph={ChevronRight} size={11} color="textTertiary" />}
          <Touchable
            label={item.isActive ? `${item.label}: show card` : `${item.label}, not used: go to control`}
            testID={`flow-${item.stage}`}
            style={styles.target}
            onPress={() => onSelect(item)}
          >
            <View style={[styles.chip, !item.isActive && styles.unused]}>
              <Text
                variant={width < NARROW_WIDTH_LIMIT ? 'caption' : 'label'}
                color={item.isActive ? 'text' : 'textTertiary'}
                numberOfLines={1}
              >
                {item.label}
              </Text>
            </View>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flexGrow: 1, flexShrink: 1 },
  chip: {
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.inset,
    backgroundColor: colors.control,
  },
  unused: { borderStyle: 'dashed', borderColor: colors.selected, backgroundColor: 'transparent' },
});
