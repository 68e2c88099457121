import { useId, type ReactElement, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Size } from '@/domain/geometry';
import { createAreaPath, type Picture } from '@/domain/graphs/path';

import { colors, type ColorName } from '../theme';

const THUMBNAIL_WIDTH_LIMIT = 140;

/** What every graph takes besides its values. A graph has no background and fills any size. */
export interface GraphProps extends Size {
  color?: ColorName;
}

/** A thumbnail has thinner lines, and no grid or labels. */
export function isThumbnail({ width }: Size): boolean {
  return width < THUMBNAIL_WIDTH_LIMIT;
}

interface PlotProps extends GraphProps, Picture {
  /** SVG elements behind the path. */
  children?: ReactNode;
}

export function Plot({
  width,
  height,
  color = 'accent',
  path,
  isFilled = false,
  strokeWidth = 2,
  referencePath,
  children,
}: PlotProps): ReactElement {
  const gradientId = useId();
  const size = { width, height };
  return (
    <Svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round" aria-hidden>
      {isFilled && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors[color]} stopOpacity={0.34} />
              <Stop offset={1} stopColor={colors[color]} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={createAreaPath(path, size)} fill={`url(#${gradientId})`} />
        </>
      )}
      {referencePath !== undefined && <Path d={referencePath} stroke={colors.selected} strokeWidth={1} />}
      {children}
      <Path
        testID="graph-curve"
        d={path}
        stroke={colors[color]}
        strokeWidth={isThumbnail(size) ? 0.8 * strokeWidth : strokeWidth}
      />
    </Svg>
  );
}
