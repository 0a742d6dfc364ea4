import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Checkbox } from '@/components/common/Checkbox';
import { ErrorText } from '@/components/common/ErrorText';
import { Screen } from '@/components/common/Screen';
import { SPACING } from '@/constants/layout';
import { useConsentForm } from '@/hooks/account/use-consent-form';
import { useDeclineConsents } from '@/hooks/account/use-consents';

import { LegalDetailsLoader } from './LegalDetailsLoader';
import { LegalLink } from './LegalLink';
import { UsageNotices } from './UsageNotices';

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useConsentForm();
  const declineConsents = useDeclineConsents();

  const footer = (
    <>
      {form.hasError && (
        <View style={styles.error}>
          <ErrorText message={t('consent.allRequired')} />
        </View>
      )}
      <Button
        label={t('consent.agreeAndContinue')}
        isLoading={form.isSubmitting}
        onPress={form.submitConsents}
      />
      <Button label={t('common.notNow')} variant="text" isCompact onPress={declineConsents} />
    </>
  );

  return (
    <Screen navigation="none" footer={footer}>
      <AppText role="heading" variant="display" style={styles.title}>
        {t(form.isFirstConsent ? 'consent.title' : 'consent.renewalTitle')}
      </AppText>
      <UsageNotices />
      <LegalDetailsLoader skeletonRowCount={3}>
        {(details) => (
          <View>
            {form.statements.map((statement) => (
              <View key={statement} style={styles.statement}>
                <View style={styles.checkbox}>
                  <Checkbox
                    label={t(`consent.statements.${statement}`, details)}
                    isChecked={form.acceptedStatements.includes(statement)}
                    hasError={form.hasError}
                    onChange={(isChecked) => form.setIsAccepted(statement, isChecked)}
                  />
                </View>
                {(statement === 'terms' || statement === 'privacy') && (
                  <LegalLink document={statement} isShort />
                )}
              </View>
            ))}
          </View>
        )}
      </LegalDetailsLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.lg },
  statement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  checkbox: { flexGrow: 1, flexBasis: 240 },
  error: { alignItems: 'center' },
});
