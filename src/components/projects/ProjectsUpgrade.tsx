import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SPACING } from '@/constants/layout';
import { openSubscription } from '@/hooks/use-plan';

function openPlans(): void {
  openSubscription('projects');
}

/** Explains projects to a user whose plan has none. */
export function ProjectsIntroduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="folder-star-outline"
      title={t('projects.upgradeTitle', { plan: t('plans.tier3') })}
      message={t('projects.description')}
      action={{ label: t('subscription.seePlans'), variant: 'primary', onPress: openPlans }}
    />
  );
}

/** Replaces a project screen's main action after a downgrade. */
export function ReadOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Banner icon="lock-outline" message={t('projects.readOnly', { plan: t('plans.tier3') })} />
      <Button variant="tonal" label={t('subscription.seePlans')} onPress={openPlans} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACING.sm } });
