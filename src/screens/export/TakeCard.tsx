import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';
import { describeTake, type Take } from '@/domain/take/take';

import { TakeMenu } from './TakeMenu';
import { TakeTimeline } from './TakeTimeline';
import { useTakePlayback } from './useTakePlayback';

const PHONE_TIMELINE_HEIGHT = 88;
const TABLET_TIMELINE_HEIGHT = 260;

/** The selected take. */
export function TakeCard({ take, lengthSeconds }: { take: Take; lengthSeconds: number }): ReactElement {
  const { isTablet } = useLayoutClass();
  const { isPlaying, togglePlayback } = useTakePlayback(take.id);
  const { soundName, tuningName } = take.summary;
  return (
    <Card testID="take-card" style={styles.card}>
      <View style={styles.row}>
        <IconButton
          label={isPlaying ? 'Stop playback' : `Play ${take.name}`}
          icon={isPlaying ? Square : Play}
          color="accent"
          hasBackground
          isIconFilled
          testID="take-play"
          onPress={togglePlayback}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={1} testID="take-name">
            {take.name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2} testID="take-details">
            {`${describeTake(take)}${isTablet ? ' · ' : '\n'}${soundName} · ${tuningName}`}
          </Text>
        </View>
        {/* The key closes an open sheet, which would otherwise act on a take that has just been stored. */}
        <TakeMenu key={take.id} take={take} />
      </View>
      <TakeTimeline
        take={take}
        lengthSeconds={lengthSeconds}
        isPlaying={isPlaying}
        height={isTablet ? TABLET_TIMELINE_HEIGHT : PHONE_TIMELINE_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1, marginLeft: spacing.md },
});
