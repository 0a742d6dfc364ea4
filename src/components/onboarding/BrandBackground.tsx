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
/** Two nested eight-pointed stars. The outer one touches its neighbours, which leaves crosses between. */
const TILE_PATH = [
  'M36 0 46.5 10.5H61.5V25.5L72 36 61.5 46.5V61.5H46.5L36 72 25.5 61.5H10.5V46.5L0 36 10.5 25.5V10.5H25.5Z',
  'M22 22H50V50H22ZM36 16 56 36 36 56 16 36Z',
].join('');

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
