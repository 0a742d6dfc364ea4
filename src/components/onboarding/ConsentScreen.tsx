import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SPACING } from '@/constants/layout';
import { useDeclineConsents } from '@/hooks/account/use-consents';
import { useAccount } from '@/hooks/use-session';

import { ConsentForm } from './ConsentForm';
import { LegalDetailsLoader } from './LegalDetailsLoader';
import { UsageNotices } from './UsageNotices';

/** The buttons scroll with the content, so that a small screen shows the checkboxes before them. */
export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const isFirstConsent = useAccount()?.consents.length === 0;
  const declineConsents = useDeclineConsents();
  return (
    <Screen navigation="none">
      <AppText role="heading" variant="display" style={styles.title}>
        {t(isFirstConsent ? 'consent.title' : 'consent.renewalTitle')}
      </AppText>
      <UsageNotices />
      <View style={styles.choices}>
        <LegalDetailsLoader skeletonRowCount={3}>
          {(details) => <ConsentForm details={details} />}
        </LegalDetailsLoader>
        <Button label={t('common.notNow')} variant="text" isCompact onPress={declineConsents} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.lg },
  choices: { flexGrow: 1, gap: SPACING.sm },
});
