import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { RADII, SPACING } from '@/constants/layout';
import { useAppearance } from '@/hooks/use-appearance';
import { formatDate } from '@/i18n/format';
import { joinLabels } from '@/i18n/source-labels';
import type { OwnReport } from '@contracts/submissions';

export function ReportCard({ report }: { report: OwnReport }): ReactNode {
  const { t } = useTranslation();
  const { colors, uiLanguage } = useAppearance();
  const { status, category, createdAt, questionPreview, comment, note, resolvedAt } = report;
  const details = [t(`reports.categories.${category}`), formatDate(createdAt, uiLanguage)];
  return (
    <Card isPadded>
      <View style={styles.header}>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinLabels(details, uiLanguage)}
        </AppText>
        <Badge
          label={t(`reports.statuses.${status}`)}
          tone={status === 'resolved' ? 'primary' : 'neutral'}
        />
      </View>
      <View style={styles.texts}>
        <AppText weight="semibold" isContent>
          {questionPreview}
        </AppText>
        {comment !== '' && (
          <AppText variant="secondary" color="onSurfaceVariant" isContent>
            {comment}
          </AppText>
        )}
      </View>
      {resolvedAt !== null && (
        <View style={[styles.texts, styles.note, { backgroundColor: colors.surfaceVariant }]}>
          <AppText variant="caption" weight="semibold" color="primary">
            {t('reports.reviewedOn', { date: formatDate(resolvedAt, uiLanguage) })}
          </AppText>
          <AppText variant="secondary" isContent selectable>
            {note || t('reports.defaultNote')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  texts: { gap: SPACING.xs },
  note: { padding: SPACING.md, borderRadius: RADII.block },
});
