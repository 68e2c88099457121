import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radius } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 140;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function Toggle({ value, onChange, ...props }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) }],
  }));
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
      <View style={[styles.track, value && styles.enabledTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 2, borderRadius: radius.pill, backgroundColor: colors.selected },
  enabledTrack: { backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.text },
});
