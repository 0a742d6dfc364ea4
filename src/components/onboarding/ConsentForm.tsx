import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Checkbox } from '@/components/common/Checkbox';
import { ErrorText } from '@/components/common/ErrorText';
import { SPACING } from '@/constants/layout';
import { useConsentForm } from '@/hooks/account/use-consent-form';
import type { LegalDetails } from '@contracts/legal';

import { LegalLink } from './LegalLink';

export function ConsentForm({ details }: { details: LegalDetails }): ReactNode {
  const { t } = useTranslation();
  const form = useConsentForm();
  return (
    <View style={styles.form}>
      <View style={styles.statements}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: SPACING.md },
  statements: { flexGrow: 1 },
  statement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  checkbox: { flexGrow: 1, flexBasis: 240 },
  error: { alignItems: 'center' },
});
