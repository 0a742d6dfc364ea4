import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { RadioRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { SCHOOLS } from '@contracts/sources';

const SCHOOL_OPTIONS = [null, ...SCHOOLS].map((school) => ({
  school,
  key: school ?? ('mainViews' as const),
}));

export function SchoolScreen(): ReactNode {
  const { t } = useTranslation();
  const selectedSchool = useSettings((settings) => settings.school);
  const updateSettings = useUpdateSettings();
  return (
    <Screen title={t('library.schoolTitle')}>
      <AppText color="onSurfaceVariant">{t('library.schoolIntroduction')}</AppText>
      <Section radioGroupLabel={t('library.schoolTitle')}>
        {SCHOOL_OPTIONS.map(({ school, key }) => (
          <RadioRow
            key={key}
            title={t(`schools.${key}`)}
            description={t(`library.schoolDescriptions.${key}`)}
            isSelected={school === selectedSchool}
            onPress={() => updateSettings({ school })}
          />
        ))}
      </Section>
      <Banner icon="cellphone-lock" message={t('library.schoolPrivacy')} />
    </Screen>
  );
}
