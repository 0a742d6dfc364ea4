import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { useUsage } from '@/hooks/billing/use-usage';
import type { Entitlement } from '@contracts/entitlement';
import { getErrorCode } from '@contracts/errors';

import { UsageChart } from './UsageChart';

export function UsageCard({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { days, total, remainingQuestionCount, error, reloadUsage } = useUsage(entitlement);

  function renderChart(): ReactNode {
    if (days && total.credits > 0) return <UsageChart days={days} />;
    if (days) return <Banner icon="chart-bar" message={t('subscription.usage.empty')} />;
    if (!error) return <Skeleton rowCount={1} rowHeight={107} />;
    return (
      <>
        <Banner icon="cloud-off-outline" message={t(`errors.${getErrorCode(error)}`)} />
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="tonal"
          isCompact
          onPress={reloadUsage}
        />
      </>
    );
  }

  return (
    <Card testID="usage-card" isPadded>
      <View>
        <AppText role="heading" weight="semibold">
          {t('subscription.usage.title')}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {remainingQuestionCount > 0
            ? t('subscription.usage.questionsLeft', { count: remainingQuestionCount })
            : t('subscription.usage.noQuestionsLeft')}
        </AppText>
      </View>
      {renderChart()}
    </Card>
  );
}
