import { Platform } from 'react-native';

import { getDeviceLanguage } from '@/services/device/device-language';
import { getLanguageDirection } from '@contracts/languages';

import { useAppearance } from '../use-appearance';

/** On iOS a slider ignores `I18nManager` and takes the direction of the device language. */
export function useIsSliderInverted(): boolean {
  const { direction } = useAppearance();
  return Platform.OS === 'ios' && getLanguageDirection(getDeviceLanguage()) !== direction;
}
