import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EnvelopeGraph } from '@/components/graphs/EnvelopeGraph';
import { colors, radius, type ColorName } from '@/components/theme';
import { getEnvelopeValues } from '@/domain/graphs/envelope';
import type { Preset } from '@/domain/presets/preset';

const THUMBNAIL_SIZE = { width: 54, height: 42 };

/** By a preset's first tag. */
const CATEGORY_COLORS = new Map<string, ColorName>([
  ['bass', 'accent'],
  ['lead', 'danger'],
  ['pad', 'macro'],
  ['keys', 'touch'],
  ['pluck', 'envelope'],
  ['bell', 'lfo'],
  ['arp', 'accent'],
  ['texture', 'touch'],
]);

/** The amp envelope, in the color of the preset's category. */
export function PresetThumbnail({ preset: { patch, tags } }: { preset: Preset }): ReactElement {
  const color = CATEGORY_COLORS.get(tags[0]?.toLowerCase()) ?? 'textSecondary';
  return (
    <View style={styles.frame}>
      <EnvelopeGraph values={getEnvelopeValues(patch.params, 'env1')} color={color} {...THUMBNAIL_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...THUMBNAIL_SIZE, overflow: 'hidden', borderRadius: radius.inset, backgroundColor: colors.card },
});
