import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { SPACING } from '@/constants/layout';
import { useHelpNumbers } from '@/hooks/crisis/use-help-numbers';
import { useOpenHelpLink } from '@/hooks/crisis/use-open-help-link';

import { CountryRow } from './CountryRow';
import { PhoneRow } from './PhoneRow';

const DIRECTORY_HOST = 'findahelpline.com';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { country, emergencyNumbers, helplines } = useHelpNumbers();
  const openHelpLink = useOpenHelpLink();
  return (
    <Screen title={t('help.title')}>
      <View style={styles.intro}>
        <AppText role="heading" variant="display">
          {t('help.heading')}
        </AppText>
        <AppText color="onSurfaceVariant">{t('help.intro')}</AppText>
      </View>
      <Section title={t('help.emergencyTitle')}>
        {emergencyNumbers.map(({ service, phoneNumber }) => (
          <PhoneRow key={service} name={t(`help.services.${service}`)} phoneNumber={phoneNumber} />
        ))}
        {country.code === null && <ListRow icon="phone" title={t('help.localEmergency')} />}
        <CountryRow selectedCountry={country} />
      </Section>
      <Section title={t('help.helplinesTitle')}>
        {helplines.map(({ name, phoneNumber, topics }) => (
          <PhoneRow
            key={phoneNumber}
            name={name}
            description={topics
              .map((topic) => t(`help.topics.${topic}`))
              .join(t('common.listSeparator'))}
            phoneNumber={phoneNumber}
          />
        ))}
        <ListRow
          role="link"
          icon="earth"
          title={t('help.directoryTitle')}
          description={DIRECTORY_HOST}
          trailing={<AppIcon name="open-in-new" size={20} />}
          onPress={() => openHelpLink('https://', DIRECTORY_HOST)}
        />
      </Section>
      <Section title={t('help.stepsTitle')}>
        <ListRow icon="account-heart-outline" title={t('help.steps.tellSomeone')} />
        <ListRow icon="shield-outline" title={t('help.steps.moveAway')} />
      </Section>
      <Banner icon="eye-off-outline" message={t('help.privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { gap: SPACING.sm } });
