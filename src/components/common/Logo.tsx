import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/colors';
import { LOGO } from '@/constants/logo';
import { useAppearance } from '@/hooks/use-appearance';

interface LogoProps {
  size: number;
  /** Gold, for the green brand background. */
  isOnBrand?: boolean;
}

export function Logo({ size, isOnBrand }: LogoProps): ReactNode {
  const { colors } = useAppearance();
  const starColor = isOnBrand ? BRAND_COLORS.gold : colors.primary;
  const bookColor = isOnBrand ? BRAND_COLORS.gradientEnd : colors.onPrimary;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={LOGO.starPath}
        fill={starColor}
        stroke={starColor}
        strokeWidth={LOGO.starStrokeWidth}
        strokeLinejoin="round"
      />
      <Path
        d={LOGO.bookPath}
        fill="none"
        stroke={bookColor}
        strokeWidth={LOGO.bookStrokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
