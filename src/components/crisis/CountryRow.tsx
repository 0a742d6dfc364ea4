import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/common/AppIcon';
import { ListRow, RadioRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { type Country, selectCountry, useCountries } from '@/hooks/crisis/use-help-numbers';

/** Names the country of the listed numbers, and opens a sheet to change it. */
export function CountryRow({ selectedCountry }: { selectedCountry: Country }): ReactNode {
  const { t } = useTranslation();
  const countries = useCountries();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={t('help.countryLabel')}
        description={selectedCountry.name}
        trailing={<AppIcon name="chevron-down" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={t('help.countryLabel')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Section radioGroupLabel={t('help.countryLabel')}>
          {countries.map((country) => (
            <RadioRow
              key={country.name}
              title={country.name}
              isSelected={country.code === selectedCountry.code}
              onPress={() => {
                selectCountry(country);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </Section>
      </Sheet>
    </>
  );
}
