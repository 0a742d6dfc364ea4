import { useWindowDimensions } from 'react-native';

import { useAppearance } from '@/hooks/use-appearance';

/** In dp at a text scale of 1. */
const MIN_REGULAR_WIDTH = 290;

/** Returns true when the scaled text needs the width that icons and padding normally take. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useAppearance();
  return width / (fontScale * textScale) < MIN_REGULAR_WIDTH;
}
