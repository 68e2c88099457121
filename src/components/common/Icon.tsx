// Import each icon from its own file, since the package index would bundle all of them:
// import Star from 'lucide-react-native/icons/star';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type ColorName } from '../theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ glyph: Glyph, size = 20, color = 'text', isFilled = false }: IconProps): ReactElement {
  return (
    <Glyph
      style={styles.icon}
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
