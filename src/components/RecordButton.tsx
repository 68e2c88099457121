import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatClockTime } from '@/domain/take/take';
import { useServices } from '@/session/instrument';
import { useRecorderState, useTakeControllers } from '@/session/useTakes';

import { Icon } from './common/Icon';
import { Text } from './common/Text';
import { Touchable } from './common/Touchable';
import { colors, radius } from './theme';

/** Standalone only. It keeps its size while recording, so that no control moves under a finger. */
export function RecordButton({ testID }: { testID: string }): ReactElement {
  const { haptics } = useServices();
  const { recorder } = useTakeControllers();
  const isRecording = useRecorderState((state) => state.isRecording);
  const timeText = formatClockTime(useRecorderState((state) => state.elapsedSeconds));
  const handlePress = (): void => {
    haptics.playImpact();
    if (isRecording) recorder.stopRecording();
    else recorder.startRecording();
  };

  return (
    <Touchable
      label={isRecording ? `Stop recording, ${timeText}` : 'Record a take'}
      testID={testID}
      style={[styles.button, isRecording && styles.recording]}
      onPress={handlePress}
    >
      {isRecording ? (
        <>
          <Icon glyph={Square} size={12} color="background" isFilled />
          <Text variant="caption" color="background" isNumeric>
            {timeText}
          </Text>
        </>
      ) : (
        <Icon glyph={CircleDot} color="danger" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 2, borderRadius: radius.button, backgroundColor: colors.control },
  recording: { paddingTop: 3, backgroundColor: colors.danger },
});
