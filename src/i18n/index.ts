import './plural-rules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from './format';
import { LOCALES } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof LOCALES.en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(LOCALES).map(([language, translation]) => [language, { translation }]),
  ),
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', (value, language = 'en') => formatNumber(value, language));
