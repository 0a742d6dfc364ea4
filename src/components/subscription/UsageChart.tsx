import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { formatDate } from '@/i18n/format';
import type { UsageDay } from '@/services/billing/usage';

const CHART_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 4;

/** One bar a day. A screen reader gets the days that have charges as one label. */
export function UsageChart({ days }: { days: UsageDay[] }): ReactNode {
  const { t } = useTranslation();
  const { colors, uiLanguage } = useAppearance();
  const maxCredits = Math.max(...days.map((day) => day.credits));
  const formatDay = (day: UsageDay): string => formatDate(day.start, uiLanguage, 'll');
  const axisDays = days.filter((_day, index) => index === 0 || index === days.length - 1);
  const description = days
    .filter((day) => day.credits > 0)
    .map((day) => `${formatDay(day)}: ${t('common.creditCount', { count: day.credits })}`)
    .join('\n');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('common.creditCount', { count: maxCredits })}
      </AppText>
      <View style={[styles.bars, { borderColor: colors.outlineVariant }]}>
        {days.map(({ start, credits }) => (
          <View
            key={start}
            style={[
              styles.bar,
              {
                width: `${70 / days.length}%`,
                height: Math.max(EMPTY_BAR_HEIGHT, (CHART_HEIGHT * credits) / maxCredits),
                backgroundColor: credits > 0 ? colors.primary : colors.outlineVariant,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {axisDays.map((day) => (
          <AppText key={day.start} variant="caption" color="onSurfaceVariant">
            {formatDay(day)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    borderTopWidth: 1,
  },
  bar: { maxWidth: 28, borderRadius: 3 },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    justifyContent: 'space-between',
  },
});
