import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

/**
 * LegendList's renderScrollComponent on a screen with keys. On Android, React Native's ScrollView cancels every
 * gesture when it starts to scroll, which ends the held notes. This one cancels only those of its own pointer.
 */
export function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} />;
}
