import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { SPACING } from '@/constants/layout';
import { useOffers } from '@/hooks/billing/use-offers';
import { useIsOffline } from '@/hooks/use-is-offline';
import { usePlan } from '@/hooks/use-plan';
import type { Tier } from '@contracts/plans';

import { TierCard } from './TierCard';

interface TierListProps {
  selectedTier: Tier;
  nextTier: Tier | null | undefined;
  onSelect: (tier: Tier) => void;
}

export function TierList({ selectedTier, nextTier, onSelect }: TierListProps): ReactNode {
  const { t } = useTranslation();
  const { plan } = usePlan();
  const isOffline = useIsOffline();
  const { data: offers, isPending, refetch } = useOffers();

  function getBadge(tier: Tier): string | undefined {
    if (tier === plan) return t('subscription.currentBadge');
    return tier === nextTier ? t('subscription.nextBadge') : undefined;
  }

  if (isPending) return <Skeleton rowHeight={108} />;
  if (!offers) {
    return (
      <Card>
        <EmptyState
          icon={isOffline ? 'cloud-off-outline' : 'store-alert-outline'}
          isError={!isOffline}
          title={t('subscription.offersUnavailable')}
          message={t(isOffline ? 'errors.network_unavailable' : 'errors.store_unavailable')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void refetch() }}
        />
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('subscription.plansLabel')} style={styles.list}>
      {offers.map((offer) => (
        <TierCard
          key={offer.tier}
          offer={offer}
          badge={getBadge(offer.tier)}
          isSelected={offer.tier === selectedTier}
          onSelect={() => onSelect(offer.tier)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
