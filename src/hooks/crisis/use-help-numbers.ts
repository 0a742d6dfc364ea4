import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import {
  COUNTRY_CODES,
  type CountryCode,
  EMERGENCY_NUMBERS,
  EMERGENCY_SERVICES,
  type EmergencyNumbers,
  type EmergencyService,
  type Helpline,
  HELPLINES,
} from '@/services/crisis/help-numbers';

export interface Country {
  /** Null for a country whose numbers the app does not have. */
  code: CountryCode | null;
  name: string;
}

interface HelpNumbers {
  country: Country;
  emergencyNumbers: { service: EmergencyService; phoneNumber: string }[];
  helplines: Helpline[];
}

/** Starts as the device's region. It is never stored, so a visit to Help leaves no record. */
const useCountryStore = create<{ code: CountryCode | null }>(() => {
  const deviceRegion = getLocales()[0].regionCode;
  return { code: COUNTRY_CODES.find((code) => code === deviceRegion) ?? null };
});

export function selectCountry({ code }: Country): void {
  useCountryStore.setState({ code });
}

export function useCountries(): Country[] {
  const { t, i18n } = useTranslation();
  const collator = new Intl.Collator(i18n.language);
  const countries = COUNTRY_CODES.map((code) => ({ code, name: t(`help.countries.${code}`) }));
  countries.sort((first, second) => collator.compare(first.name, second.name));
  return [...countries, { code: null, name: t('help.otherCountry') }];
}

export function useHelpNumbers(): HelpNumbers {
  const { t } = useTranslation();
  const { code } = useCountryStore();
  const numbers: EmergencyNumbers = code ? EMERGENCY_NUMBERS[code] : {};
  return {
    country: { code, name: t(code ? `help.countries.${code}` : 'help.otherCountry') },
    emergencyNumbers: EMERGENCY_SERVICES.flatMap((service) => {
      const phoneNumber = numbers[service];
      return phoneNumber ? [{ service, phoneNumber }] : [];
    }),
    helplines: (code && HELPLINES[code]) ?? [],
  };
}
