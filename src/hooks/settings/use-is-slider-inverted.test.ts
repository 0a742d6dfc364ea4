import { renderHook } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { useIsSliderInverted } from './use-is-slider-inverted';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function isInvertedInEnglishUi(deviceLanguageTag: string) {
  getLocales.mockReturnValue([{ languageTag: deviceLanguageTag }]);
  return renderHook(useIsSliderInverted).result.current;
}

it('inverts the slider on an Arabic device, on iOS only', () => {
  expect(isInvertedInEnglishUi('ar-SA')).toBe(Platform.OS === 'ios');
});

it('ignores a right-to-left device language that the app lacks, as iOS does', () => {
  expect(isInvertedInEnglishUi('he-IL')).toBe(false);
});
