import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LegalLink } from '@/components/onboarding/LegalLink';
import { SPACING } from '@/constants/layout';
import { useLegalDetails } from '@/hooks/account/use-legal-details';
import { useAccount } from '@/hooks/use-session';
import { useUiLanguage } from '@/hooks/use-settings';
import { formatDate, localizeDigits } from '@/i18n/format';
import { type Consent, type ConsentType, getConsentStatus } from '@contracts/consents';

import { WithdrawConsentButton } from './WithdrawConsentButton';

const STATUS_TONES = { active: 'primary', withdrawn: 'error', missing: 'neutral' } as const;

function ConsentRecord({ version, grantedAt, withdrawnAt }: Consent): ReactNode {
  const { t } = useTranslation();
  const language = useUiLanguage();
  return (
    <View>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('consents.grantedOn', {
          version: localizeDigits(version, language),
          date: formatDate(grantedAt, language),
        })}
      </AppText>
      {withdrawnAt !== null && (
        <AppText variant="secondary" weight="medium" color="onSurfaceVariant">
          {t('consents.withdrawnOn', { date: formatDate(withdrawnAt, language) })}
        </AppText>
      )}
    </View>
  );
}

interface ConsentCardProps {
  type: ConsentType;
  onGrant: () => void;
}

/** The status of one consent, with its records from newest to oldest. */
export function ConsentCard({ type, onGrant }: ConsentCardProps): ReactNode {
  const { t } = useTranslation();
  const details = useLegalDetails().data;
  const records = (useAccount()?.consents ?? [])
    .filter((consent) => consent.type === type)
    .sort((first, second) => Date.parse(second.grantedAt) - Date.parse(first.grantedAt));
  const status = getConsentStatus(records, type);
  // This includes a consent to an earlier version.
  const canWithdraw = records.some(({ withdrawnAt }) => withdrawnAt === null);
  const isAiConsent = type === 'ai_processing';

  return (
    <Card isPadded testID={`consent-${type}`}>
      <View style={styles.row}>
        <AppText role="heading" weight="semibold" style={styles.title}>
          {isAiConsent ? t('consents.aiProcessing') : t(`legal.${type}.title`)}
        </AppText>
        <Badge label={t(`consents.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      {isAiConsent && details && (
        <AppText variant="secondary">{t('consent.statements.ai_processing', details)}</AppText>
      )}
      {records.map((record) => (
        <ConsentRecord key={record.id} {...record} />
      ))}
      <View style={styles.row}>
        {status !== 'active' && <Button label={t('consent.grant')} isCompact onPress={onGrant} />}
        {canWithdraw && <WithdrawConsentButton type={type} />}
        {!isAiConsent && <LegalLink document={type} isShort />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
});
