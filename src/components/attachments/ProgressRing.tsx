import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useAppearance } from '@/hooks/use-appearance';

export const PROGRESS_RING_SIZE = 24;

const CENTER = PROGRESS_RING_SIZE / 2;
const CIRCLE = { cx: CENTER, cy: CENTER, r: 10.5, strokeWidth: 2.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** A decorative ring for `progress` in 0..1. The text beside it states the percentage. */
export function ProgressRing({ progress }: { progress: number }): ReactNode {
  const { colors } = useAppearance();
  return (
    <Svg aria-hidden width={PROGRESS_RING_SIZE} height={PROGRESS_RING_SIZE}>
      <Circle {...CIRCLE} stroke={colors.outlineVariant} />
      <Circle
        {...CIRCLE}
        stroke={colors.primary}
        strokeLinecap="round"
        strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}
