import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { LegalDetailsLoader } from '@/components/onboarding/LegalDetailsLoader';
import { SPACING } from '@/constants/layout';
import { localizeDigits } from '@/i18n/format';
import { CONSENT_VERSIONS } from '@contracts/consents';
import { legalDocumentSchema } from '@contracts/legal';

export function LegalScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const document = legalDocumentSchema.safeParse(useLocalSearchParams().document).data;
  if (!document) return <NotFoundScreen />;

  return (
    <Screen title={t(`legal.${document}.title`)}>
      <LegalDetailsLoader skeletonRowCount={6}>
        {(details) => {
          const sections = t(`legal.${document}.sections`, { ...details, returnObjects: true });
          return Object.values(sections).map(({ title, text }) => (
            <View key={title} style={styles.section}>
              <AppText role="heading" weight="semibold" color="primary">
                {title}
              </AppText>
              <AppText selectable>{text}</AppText>
            </View>
          ));
        }}
      </LegalDetailsLoader>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('info.version', { version: localizeDigits(CONSENT_VERSIONS[document], i18n.language) })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
