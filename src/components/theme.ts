import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0B0D12',
  card: '#14171F',
  control: '#1E222D',
  line: '#2B3141',
  selected: '#3A4057',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F2F4F8',
  textSecondary: '#A9B1C3',
  textTertiary: '#8590A6',
  textDisabled: '#4B5368',
  accent: '#FFB454',
  accentSurface: '#2B2113',
  danger: '#FF6B7A',
  dangerSurface: '#2E171C',
  envelope: '#FF8573',
  lfo: '#45D6C4',
  macro: '#B59CFF',
  touch: '#6CB6FF',
  keyNatural: '#DFE3EC',
  keyAccidental: '#1B1F2A',
  keyOther: '#363D50',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textVariants = {
  name: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semibold, fontSize: 21, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { card: 16, button: 12, inset: 9, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 1.3;
/** Width limit of a single column of text or rows on a wide screen. */
export const MAX_COLUMN_WIDTH = 640;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
