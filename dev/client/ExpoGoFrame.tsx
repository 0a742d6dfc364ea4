import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppearance } from '@/hooks/use-appearance';

/** Expo Go resets `I18nManager` at each load, so this view sets the layout direction instead. */
export function ExpoGoFrame({ children }: PropsWithChildren): ReactNode {
  const { direction } = useAppearance();
  return <View style={{ flex: 1, direction }}>{children}</View>;
}
