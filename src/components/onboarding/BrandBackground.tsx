import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  Pattern,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/colors';

const TILE_SIZE = 72;
/** Two squares form an eight-pointed star, whose points meet those of the neighbouring tiles. */
const TILE_PATH =
  'M10.5 10.5H61.5V61.5H10.5ZM36 0 72 36 36 72 0 36ZM0 0 10.5 10.5M72 0 61.5 10.5M72 72 61.5 61.5M0 72 10.5 61.5';

/** Fills its parent with the brand gradient and a star pattern that fades out behind the centre. */
export function BrandBackground(): ReactNode {
  const { gradientStart, gradientEnd, gold } = BRAND_COLORS;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="gradient" x1="0" y1="0" x2="0.6" y2="1">
          <Stop offset="0" stopColor={gradientStart} />
          <Stop offset="1" stopColor={gradientEnd} />
        </LinearGradient>
        <Pattern id="stars" width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          <Path d={TILE_PATH} fill="none" stroke={gold} strokeOpacity={0.2} />
        </Pattern>
        <RadialGradient id="highlight" cx="50%" cy="55%" r="58%">
          <Stop offset="0.3" stopColor={gradientStart} stopOpacity={0.85} />
          <Stop offset="1" stopColor={gradientStart} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#gradient)" />
      <Rect width="100%" height="100%" fill="url(#stars)" />
      <Rect width="100%" height="100%" fill="url(#highlight)" />
    </Svg>
  );
}
