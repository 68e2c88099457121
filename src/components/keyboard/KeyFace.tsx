import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { Key } from '@/domain/keyboard/geometry';
import { listHexagonCorners } from '@/domain/keyboard/hexLattice';

import { Text } from '../common/Text';
import { colors, fonts } from '../theme';
import type { KeyAppearance } from './keyAppearance';

const KIND_COLORS = { natural: colors.keyNatural, accidental: colors.keyAccidental, other: colors.keyOther };
const KEY_GAP = 2;
const HEXAGON_CORNER_RADIUS = 3;
/** How far a hexagon's corners reach beyond its key's rectangle, as a fraction of the key's size. */
const HEXAGON_OVERHANG = 0.08;
/** From this height, a key has its label at the bottom, and from the next, a long key has a pitch mark. */
const BOTTOM_LABEL_HEIGHT = 56;
const PITCH_MARK_HEIGHT = 84;
/** Average advance of a label's characters, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.72;
/** Limit of the font size, as a fraction of the key's height. */
const LABEL_HEIGHT = 0.32;
const MIN_FONT_SIZE = 11;
/** At most the keyboard's margin, so that no label leaves the screen. */
const LABEL_OVERHANG = 8;

interface KeyFaceProps extends Pick<Key, 'width' | 'height' | 'shape'> {
  appearance: KeyAppearance;
  rotationRadians: number;
  isLit: boolean;
}

function Hexagon({ width, height, rotationRadians, color }: KeyFaceProps & { color: string }): ReactElement {
  // The stroke rounds the corners and widens the polygon to the key's size, less the gap.
  const inset = KEY_GAP + 2 * HEXAGON_CORNER_RADIUS;
  const points = listHexagonCorners(rotationRadians).map(
    ({ x, y }) => `${x * (width - inset)},${y * (height - inset)}`,
  );
  const margin = Math.ceil(Math.max(width, height) * HEXAGON_OVERHANG);
  const [boxWidth, boxHeight] = [width + 2 * margin, height + 2 * margin];
  return (
    <Svg
      width={boxWidth}
      height={boxHeight}
      viewBox={`${-boxWidth / 2} ${-boxHeight / 2} ${boxWidth} ${boxHeight}`}
      style={[styles.hexagon, { left: -margin, top: -margin }]}
    >
      <Polygon
        points={points.join(' ')}
        fill={color}
        stroke={color}
        strokeWidth={2 * HEXAGON_CORNER_RADIUS}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function KeyLabel({ width, height, shape, appearance, isLit }: KeyFaceProps): ReactElement {
  const { label, kind, pitchColor, isRoot } = appearance;
  const maxFontSize = Math.min(shape === 'raised' ? 13 : 15, Math.floor(height * LABEL_HEIGHT));
  const fittingFontSize = Math.floor((width - 2 * KEY_GAP) / (label.length * CHARACTER_WIDTH));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingFontSize));
  const isWrapped = fittingFontSize < MIN_FONT_SIZE && shape !== 'raised';
  const isDark = isLit || kind === 'natural';
  const style = {
    // Wider than the key, so that a label which barely fits is neither wrapped nor cut.
    width: width + 2 * LABEL_OVERHANG,
    fontSize,
    lineHeight: fontSize + (isWrapped ? 0 : 3),
    fontFamily: isRoot ? fonts.bold : isDark ? fonts.medium : fonts.semibold,
    color: isDark ? colors.background : pitchColor,
  };
  return (
    <Text allowFontScaling={false} style={[styles.label, style]}>
      {isWrapped ? label.replace(/[↑↓]+/, '\n$&') : label}
    </Text>
  );
}

/** One key, drawn either at rest or lit. It fills its parent, and does not render again when that moves. */
export const KeyFace = memo(function KeyFace(props: KeyFaceProps): ReactElement {
  const { shape, height, appearance, isLit } = props;
  const color = isLit ? appearance.pitchColor : KIND_COLORS[appearance.kind];
  if (shape === 'hexagon') {
    return (
      <View style={styles.face}>
        {isLit && <View style={[styles.glow, { boxShadow: `0 0 14px 2px ${color}99` }]} />}
        <Hexagon {...props} color={color} />
        <KeyLabel {...props} />
      </View>
    );
  }
  const isTall = height >= BOTTOM_LABEL_HEIGHT;
  const hasPitchMark = shape === 'long' && height >= PITCH_MARK_HEIGHT;
  return (
    <View
      style={[
        styles.face,
        styles[shape],
        shape === 'long' && color === colors.keyAccidental && styles.outlined,
        isTall && styles.tall,
        hasPitchMark && styles.spacedRow,
        { backgroundColor: color },
      ]}
    >
      <KeyLabel {...props} />
      {hasPitchMark && (
        <View
          style={[styles.pitchMark, { backgroundColor: isLit ? colors.background : appearance.pitchColor }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  long: { margin: KEY_GAP / 2, borderRadius: 7 },
  raised: { marginVertical: -0.5, borderRadius: 6, borderWidth: 1.5, borderColor: colors.background },
  outlined: { boxShadow: `inset 0 0 0 1px ${colors.line}` },
  tall: { justifyContent: 'flex-end', paddingBottom: 6 },
  spacedRow: { marginBottom: 4 },
  hexagon: { position: 'absolute' },
  glow: { position: 'absolute', inset: KEY_GAP, borderRadius: 999 },
  label: { textAlign: 'center' },
  pitchMark: { width: 16, height: 3, marginTop: 4, borderRadius: 2 },
});
